// Typesets each sample paper, server/dev/library/*.txt, into the PDF beside it.
// docs/library.md describes the format of the sources.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const LIBRARY_DIRECTORY = path.join(__dirname, '../server/dev/library');
const CANDIDATE_FIELDS = { en: ['Name', 'Class', 'Score'], zh: ['姓名', '班级', '得分'] };

const STYLE = `
  body { margin: 0; font: 13pt/1.5 'Liberation Serif', 'Noto Serif CJK SC', serif; }
  section { box-sizing: border-box; height: 296mm; padding: 17mm 19mm 11mm; break-after: page;
    display: flex; flex-direction: column; gap: 2.2mm; }
  h1 { margin: 0; font-size: 20pt; text-align: center; }
  h2 { margin: 2mm 0 0; font-size: 13.5pt; }
  p { margin: 0; }
  u { display: inline-block; width: 20mm; border-bottom: 0.8pt solid; }
  svg { flex: none; width: 56mm; }
  footer, .subtitle { text-align: center; font-size: 11pt; }
  footer { margin-top: auto; }
  .row { display: flex; justify-content: space-between; gap: 6mm; }
  .fields { padding: 2mm 0 3mm; border-bottom: 1pt solid; }
  .fields u { width: 32mm; }
  .choices { padding: 0 8mm 0 6mm; }
  .space { flex: 1; }`;

function formatText(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('___', '<u></u>')
    .replace(/\*(\w+)\*/g, '<i>$1</i>');
}

function formatBlock(block: string): string {
  if (block === '~') return '<div class="space"></div>';
  if (block.startsWith('## ')) return `<h2>${formatText(block.slice(3))}</h2>`;
  if (block.startsWith('* ')) {
    const choices = block.slice(2).split(' | ');
    const cells = choices.map((choice, index) => `<p>${'ABCD'[index]}. ${formatText(choice)}</p>`);
    return `<div class="row choices">${cells.join('')}</div>`;
  }
  const figureName = / @(\w+)/.exec(block)?.[1];
  const text = `<p>${formatText(block.replace(/ @\w+/, '')).replaceAll('\n', '<br>')}</p>`;
  if (!figureName) return text;
  const figure = readFileSync(path.join(LIBRARY_DIRECTORY, `figures/${figureName}.svg`), 'utf8');
  return `<div class="row">${text}${figure}</div>`;
}

function formatPaper(source: string): string {
  const [, titleLine = '', subtitle = '', ...lines] = source.trim().split('\n');
  const language = /\p{Script=Han}/u.test(titleLine) ? 'zh' : 'en';
  const fields = CANDIDATE_FIELDS[language].map((field) => `<p>${field} <u></u></p>`);
  const header = `<h1>${formatText(titleLine.slice(2))}</h1><p class="subtitle">${subtitle}</p>
    <div class="row fields">${fields.join('')}</div>`;
  const pages = lines.join('\n').split('\n---\n');
  const sections = pages.map((page, index) => {
    // A line such as "(a) ..." continues the question above it.
    const blocks = page.split(/\n(?!\(\w\))/).map(formatBlock);
    const footer = `<footer>${index + 1} / ${pages.length}</footer>`;
    return `<section>${index === 0 ? header : ''}${blocks.join('')}${footer}</section>`;
  });
  return `<html lang="${language}"><style>${STYLE}</style>${sections.join('')}</html>`;
}

async function buildPdfs(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const fileName of readdirSync(LIBRARY_DIRECTORY).filter((name) => name.endsWith('.txt'))) {
      const sourcePath = path.join(LIBRARY_DIRECTORY, fileName);
      await page.setContent(formatPaper(readFileSync(sourcePath, 'utf8')));
      await page.pdf({ path: sourcePath.replace(/\.txt$/, '.pdf'), format: 'A4' });
    }
  } finally {
    await browser.close();
  }
}

void buildPdfs();
