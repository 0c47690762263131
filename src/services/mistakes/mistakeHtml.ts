// The pages of the mistake PDF. iOS and Android print a CSS millimetre at different sizes, so
// every length that decides a page break is a percentage of the printable width.
import { splitIntoChunks } from '@/domain/chunks';
import type { Rectangle, Size } from '@/domain/geometry';
import type { Subject } from '@/domain/subject';
import { i18n } from '@/i18n';
import { PRINT_PAGE } from '@/platform/htmlToPdf';
import { lightColors as colors } from '@/theme/colors';

export const QUESTIONS_PER_PAGE = 2;

const PRINTABLE_WIDTH = PRINT_PAGE.width - 2 * PRINT_PAGE.margin;
/** Percentages of the printable width. The printable height is 147. */
const PAGE_HEIGHT = 144;
const MAX_IMAGE_HEIGHT = 46;

export interface PrintedQuestion extends Size {
  number: number;
  subject: Subject;
  tagNames: string[];
  cropRect: Rectangle;
  /** The blank crop as a base64 JPEG. */
  imageBase64: string;
}

export interface PrintedAnswer {
  number: number;
  answerText: string | null;
  note: string | null;
}

export interface PageHeading {
  title: string;
  /** The number of pages of questions in the whole document. */
  pageCount: number;
}

const STYLES = `
@page { size: A4; margin: ${PRINT_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; }
body {
  color: ${colors.text};
  font: 10pt/1.4 -apple-system, Roboto, 'Noto Sans', 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
}
header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
header { padding-bottom: 5pt; border-bottom: 1.5pt solid ${colors.primary}; }
h1 { font-size: 14pt; }
.muted { color: ${colors.textMuted}; font-size: 9pt; }
.number { flex: none; min-width: 32pt; color: ${colors.primaryText}; font-size: 12pt; font-weight: 700; }
.page { position: relative; padding-top: ${PAGE_HEIGHT}%; overflow: hidden; page-break-inside: avoid; }
.page + .page { page-break-before: always; }
.content { position: absolute; top: 0; left: 0; width: 100%; height: 100%; display: flex; flex-direction: column; }
.question { flex: none; height: 47%; display: flex; flex-direction: column; padding-top: 10pt; }
.caption { display: flex; align-items: baseline; margin-bottom: 6pt; white-space: nowrap; }
.caption .muted { overflow: hidden; text-overflow: ellipsis; }
img { flex: none; align-self: flex-start; }
.workspace { flex: 1; margin-top: 8pt; padding: 5pt 8pt; border: 0.75pt dashed ${colors.borderStrong}; border-radius: 6pt; }
footer { margin-top: auto; text-align: center; }
.answer { display: flex; align-items: baseline; gap: 6pt; padding: 6pt 0; page-break-inside: avoid; }
.answer { border-bottom: 0.5pt solid ${colors.border}; }
.answer p { white-space: pre-wrap; overflow-wrap: anywhere; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderDocument(body: string): string {
  const language = i18n.language === 'zh' ? 'zh-Hans' : 'en';
  return `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${STYLES}</style></head><body>${body}</body></html>`;
}

/**
 * Returns a crop's width as a percentage of the printable width: its size on the paper, taken to
 * be A4, unless that leaves too little space to answer.
 */
export function getPrintedWidth({ width, height, cropRect }: Size & { cropRect: Size }): number {
  const paperLongEdge = Math.max(width / cropRect.width, height / cropRect.height);
  const naturalWidth = ((width / paperLongEdge) * PRINT_PAGE.height * 100) / PRINTABLE_WIDTH;
  return Math.min(naturalWidth, 100, (MAX_IMAGE_HEIGHT * width) / height);
}

function renderQuestion(question: PrintedQuestion): string {
  const labels = [i18n.t(`subjects.${question.subject}`), ...question.tagNames].join(' · ');
  return `<section class="question">
<div class="caption"><span class="number">${question.number}.</span><span class="muted">${escapeHtml(labels)}</span></div>
<img alt="" style="width: ${getPrintedWidth(question).toFixed(2)}%" src="data:image/jpeg;base64,${question.imageBase64}">
<div class="workspace muted">${i18n.t('mistakes:pdf.workspace')}</div></section>`;
}

function renderPage(questions: PrintedQuestion[], { title, pageCount }: PageHeading): string {
  const pageNumber = Math.ceil((questions[0]?.number ?? 1) / QUESTIONS_PER_PAGE);
  return `<div class="page"><div class="content">
<header><h1>${escapeHtml(title)}</h1><span class="muted">${i18n.t('mistakes:pdf.nameAndDate')}</span></header>
${questions.map(renderQuestion).join('')}
<footer class="muted">${pageNumber} / ${pageCount}</footer></div></div>`;
}

export function renderQuestionPages(questions: PrintedQuestion[], heading: PageHeading): string {
  const pages = splitIntoChunks(questions, QUESTIONS_PER_PAGE);
  return renderDocument(pages.map((page) => renderPage(page, heading)).join(''));
}

function renderAnswer({ number, answerText, note }: PrintedAnswer): string {
  const answer = answerText
    ? `<p>${escapeHtml(answerText)}</p>`
    : `<p class="muted">${i18n.t('mistakes:pdf.noAnswer')}</p>`;
  const remark = note ? `<p class="muted">${escapeHtml(note)}</p>` : '';
  return `<div class="answer"><span class="number">${number}.</span><div>${answer}${remark}</div></div>`;
}

export function renderAnswerKey(answers: PrintedAnswer[], title: string): string {
  return renderDocument(
    `<header><h1>${i18n.t('mistakes:pdf.answerKey')}</h1><span class="muted">${escapeHtml(title)}</span></header>
${answers.map(renderAnswer).join('')}`,
  );
}
