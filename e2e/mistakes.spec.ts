import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { expect, SAMPLE_PAGE, test, type App } from './support/app';
import {
  dragOnPage,
  drawBox,
  getMistakeCards,
  openMistakesTab,
  QUESTION_REGIONS,
  SAMPLE_MISTAKES,
} from './support/mistakes';
import { setFakeProcessor } from './support/processor';
import { confirmAdjust } from './support/scan';
import { moveFingers } from './support/touch';
import { grantVip } from './support/vip';

async function openFirstMistake(app: App): Promise<void> {
  await openMistakesTab(app);
  await getMistakeCards(app).first().click();
}

/** Saves `pdf` among the test's results, and returns the output of a Poppler tool on it. */
function inspectPdf(pdf: Uint8Array, name: string, getCommand: (path: string) => string[]): string {
  const path = test.info().outputPath(`${name}.pdf`);
  writeFileSync(path, pdf);
  const [tool, ...parameters] = getCommand(path);
  return execFileSync(tool!, parameters, { encoding: 'utf8' });
}

function readPageTexts(pdf: Uint8Array, name: string): string[] {
  return inspectPdf(pdf, name, (path) => ['pdftotext', '-layout', path, '-'])
    .split('\f')
    .slice(0, -1);
}

function listItemNumbers(text: string): number[] {
  return [...text.matchAll(/^\s*(\d+)\.\s/gm)].map((match) => Number(match[1]));
}

test('acceptance 03: two boxes marked as Math on a saved paper become two new Math mistakes', async ({
  app,
}) => {
  await app.launch();
  const { paperId } = await app.control('seedPaper', { subject: 'other' }, [SAMPLE_PAGE]);
  await app.control('openScreen', 'PaperDetail', { paperId });
  await app.getButton('Mistakes').click();

  await drawBox(app, QUESTION_REGIONS.simplify, 1);
  await app.getButton('Subject: Other').click();
  await app.page.getByRole('radio', { name: 'Math' }).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await drawBox(app, QUESTION_REGIONS.equation, 2);
  await app.getButton('Save 2 mistakes').click();

  await expect(app.getButton('Math, 2 mistakes')).toBeVisible();
  await expect(app.getButton(/^Math mistake, .*, New$/)).toHaveCount(2);
});

test('acceptance 04: three right attempts master a new mistake', async ({ app }) => {
  await app.launch();
  await app.control('seedMistakes', SAMPLE_PAGE, [{}]);
  await openFirstMistake(app);

  await app.getButton('Got it right').click({ clickCount: 3 });

  await expect(app.getText('3 in a row')).toBeVisible();
  await expect(app.getText('Mastered')).toBeVisible();
  await expect(app.page.getByRole('listitem', { name: /^Right, Today/ })).toHaveCount(3);
});

test('acceptance 05: a wrong attempt resets a streak of two', async ({ app }) => {
  await app.launch();
  await app.control('seedMistakes', SAMPLE_PAGE, [
    { attempts: [{ correct: true }, { correct: true }] },
  ]);
  await openFirstMistake(app);
  await expect(app.getText('2 of 3 in a row')).toBeVisible();

  await app.getButton('Got it wrong').click();

  await expect(app.getText('0 of 3 in a row')).toBeVisible();
  await expect(app.getText('Practising')).toBeVisible();
});

test('a box is saved where it was moved, resized and zoomed to', async ({ app }) => {
  await app.launch();
  const { paperId } = await app.control('seedPaper', {}, [SAMPLE_PAGE]);
  await app.control('openScreen', 'QuestionCrop', { paperId });
  await drawBox(app, { x: 0.2, y: 0.2, width: 0.4, height: 0.2 }, 1);

  await dragOnPage(app, { x: 0.4, y: 0.3 }, { x: 0.5, y: 0.4 });
  await moveFingers(app.page, [
    [
      { x: 150, y: 300 },
      { x: 125, y: 300 },
    ],
    [
      { x: 240, y: 300 },
      { x: 265, y: 300 },
    ],
  ]);
  await dragOnPage(app, { x: 0.7, y: 0.5 }, { x: 0.6, y: 0.45 });
  await app.getButton('Save 1 mistake').click();

  await expect(getMistakeCards(app)).toHaveCount(1);
  const [mistake] = await app.control('listMistakes');
  expect(mistake?.cropRect).toEqual({
    x: expect.closeTo(0.3, 1.7),
    y: expect.closeTo(0.3, 1.7),
    width: expect.closeTo(0.3, 1.7),
    height: expect.closeTo(0.15, 1.7),
  });
});

test('a mistake captured offline gets its blank after a restart and a reconnection', async ({
  app,
}) => {
  await app.launch();
  await setFakeProcessor(app, { behavior: 'succeed' });
  await app.page.route('**/jobs', (route) => route.abort('internetdisconnected'));
  await app.control('seedDraft', [SAMPLE_PAGE.original], { mode: 'mistake' });
  await app.control('openScreen', 'Adjust');
  await confirmAdjust(app);
  await drawBox(app, QUESTION_REGIONS.equation, 1);
  await app.getButton('Save 1 mistake').click();
  await expect(app.getButton(/, No blank yet$/)).toBeVisible();

  await app.restart();
  await openFirstMistake(app);
  await expect(app.getText(/^Waiting for a connection/)).toBeVisible();
  await app.page.unroute('**/jobs');

  await app.page.getByRole('switch', { name: 'Restore blank' }).click();
  await expect(app.page.getByRole('img', { name: 'Blank question' })).toBeVisible();
});

test('Build PDF shares undistorted blanks and a key that prints Chinese and markup as text', async ({
  app,
}) => {
  await app.launch();
  await grantVip(app);
  await app.control('seedMistakes', SAMPLE_PAGE, [
    ...SAMPLE_MISTAKES,
    {
      region: { x: 0.6, y: 0.1, width: 0.35, height: 0.85 },
      subject: 'other',
      tagNames: ['<b>bold</b>'],
      answerText: '<img src=x> & a<b',
      note: '</p><h1>note',
    },
  ]);
  await openMistakesTab(app);
  await app.getButton('Select mistakes').click();
  await app.getButton('Select all').click();
  await app.getButton('Build PDF').click();
  await app.getButton('Share PDF').click();

  await expect
    .poll(async () => (await app.control('listDeliveries')).length, { timeout: 90_000 })
    .toBe(1);
  const pdf = (await app.control('listDeliveries'))[0]!.bytes;
  const [, , lastQuestionPage, key] = readPageTexts(pdf, 'shared');
  expect(lastQuestionPage).toContain('Other · <b>bold</b>');
  expect(key).toMatch(/3\.\s+B\s+去括号时，括号前是负号，各项都要变号。/);
  expect(key).toMatch(/5\.\s+<img src=x> & a<b\s+<\/p><h1>note/);
  const imageRows = inspectPdf(pdf, 'shared', (path) => ['pdfimages', '-list', path])
    .trim()
    .split('\n')
    .slice(2);
  const resolutionRatios = imageRows.map((row) => {
    const [horizontal, vertical] = row.trim().split(/\s+/).slice(12, 14);
    return Number(horizontal) / Number(vertical);
  });
  expect(resolutionRatios).toEqual(Array(5).fill(expect.closeTo(1, 1.3)));
});

test('the mistake PDF has two numbered items a page and a key with the same numbers', async ({
  app,
}) => {
  await app.launch();
  await app.control('seedMistakes', SAMPLE_PAGE, SAMPLE_MISTAKES);
  await app.control('copyMistakes', 100);

  for (const [itemCount, questionPageCount] of [
    [1, 1],
    [2, 1],
    [3, 2],
    [100, 50],
  ] as const) {
    await test.step(`${itemCount} items`, async () => {
      const pages = readPageTexts(
        await app.control('buildNotebookPdf', itemCount, true),
        `${itemCount}-items`,
      );
      const numbers = Array.from({ length: itemCount }, (_, index) => index + 1);
      const questionPages = pages.slice(0, questionPageCount);
      expect(pages.findIndex((text) => text.includes('Answer key'))).toBe(questionPageCount);
      expect(questionPages.map(listItemNumbers)).toEqual(
        questionPages.map((_, index) => numbers.slice(2 * index, 2 * index + 2)),
      );
      expect(pages.slice(questionPageCount).flatMap(listItemNumbers)).toEqual(numbers);
    });
  }
});
