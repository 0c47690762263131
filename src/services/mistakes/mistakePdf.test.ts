import { encodeToBase64, PDFDocument } from 'pdf-lib/cjs';

import { saveStrokes } from '@/database/touchUpRepository';
import { getBlankLayers } from '@/domain/mistake';
import type { Workspace } from '@/services/workspace';

import { copyMistakes, listMistakes, seedMistakes } from '@dev/controls/mistakeControls';
import {
  createMarkedPage,
  getMistake,
  seedMistake,
  seedNotebook,
  seedPendingMistake,
} from '@testing/mistakes';
import { openTestSession } from '@testing/session';
import { readFinalImage } from '../pages/finalImage';
import { getPrintedWidth } from './mistakeHtml';
import { buildMistakePdf } from './mistakePdf';

// e2e/mistakes.spec.ts prints the HTML with a browser and checks the pages.
let workspace: Workspace;
let printedHtml: string[];

beforeEach(async () => {
  const session = await openTestSession();
  workspace = session.workspace;
  printedHtml = [];
  session.platform.htmlToPdf.print = async (html) => {
    printedHtml.push(html);
    return (await PDFDocument.create()).save();
  };
});

function buildPdf(
  mistakeIds: string[],
  hasAnswerKey = true,
  signal = new AbortController().signal,
): Promise<Uint8Array> {
  return buildMistakePdf(
    workspace,
    { mistakeIds, title: 'Practice', hasAnswerKey },
    { signal, onProgress: jest.fn() },
  );
}

function listImages(html = ''): string[] {
  return [...html.matchAll(/base64,([^"]+)"/g)].map((match) => match[1]!);
}

test('questions are printed in batches of 20', async () => {
  await seedMistake(workspace);
  await copyMistakes({ workspace }, 45);
  await buildPdf(
    (await listMistakes({ workspace })).map(({ id }) => id),
    false,
  );
  expect(printedHtml.map((html) => listImages(html).length)).toEqual([20, 20, 5]);
});

test('a question is printed from its blank with its touch-ups', async () => {
  const id = (await seedMistakes({ workspace }, createMarkedPage(), [{}])).mistakeIds[0]!;
  const { originalHash } = await getMistake(workspace, id);
  const stroke = { tool: 'erase' as const, width: 0.5, points: [{ x: 0.1, y: 0.1 }] };
  await workspace.database.write((transaction) =>
    saveStrokes(transaction, id, originalHash, [stroke]),
  );
  await buildPdf([id]);
  const blank = await readFinalImage(workspace, getBlankLayers(await getMistake(workspace, id))!);
  expect(listImages(printedHtml[0])).toEqual([encodeToBase64(blank)]);
});

test('a mistake whose blank is pending is left out of the questions and the key', async () => {
  const readyId = await seedMistake(workspace, { answerText: 'Ready answer' });
  const pendingId = await seedPendingMistake(workspace, { answerText: 'Pending answer' });
  await buildPdf([pendingId, readyId]);
  const [questions, key] = printedHtml;
  expect(listImages(questions)).toHaveLength(1);
  expect(key?.match(/\d+\.<\/span><div><p>[^<]+/g)).toEqual(['1.</span><div><p>Ready answer']);
});

test('answers and notes appear nowhere without a key', async () => {
  await buildPdf(await seedNotebook(workspace, [{ answerText: 'Secret', note: 'Secret' }]), false);
  expect(printedHtml.join()).not.toContain('Secret');
});

test('markup in an answer, a note or a tag is escaped', async () => {
  await buildPdf(
    await seedNotebook(workspace, [{ answerText: '<u>', note: '<u>', tagNames: ['<u>'] }]),
  );
  expect(printedHtml.join().match(/<u>|&#60;u&#62;/g)).toEqual(Array(3).fill('&#60;u&#62;'));
});

test('101 mistakes are refused with the limit', async () => {
  const ids = Array.from({ length: 101 }, (_, index) => String(index));
  await expect(buildPdf(ids)).rejects.toThrow('mistakeIds has 101 items; the limit is 100');
});

test('a selection without any blank is refused', async () => {
  await expect(buildPdf([await seedPendingMistake(workspace)])).rejects.toThrow('has a blank');
});

test('a cancelled build prints nothing', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(buildPdf([await seedMistake(workspace)], true, controller.signal)).rejects.toThrow(
    'cancelled',
  );
  expect(printedHtml).toEqual([]);
});

test.each([
  ['half a page wide keeps its size on paper', { width: 0.5, height: 0.1 }, 57],
  ['a full page wide fits the margins', { width: 1, height: 0.1 }, 100],
  ['a full page high leaves space to answer', { width: 1, height: 1 }, 33],
])('a crop that is %s', (_, cropRect, expectedPercentage) => {
  const size = { width: 2100 * cropRect.width, height: 2970 * cropRect.height };
  expect(Math.round(getPrintedWidth({ ...size, cropRect }))).toBe(expectedPercentage);
});
