import type { Point } from '@/domain/geometry';

import { expect, SAMPLE_PAGE, test, type App } from './support/app';
import { countInkPixels } from './support/pixels';
import { moveFingers } from './support/touch';

// Regions of the sample page, as fractions of it.
const FIRST_ANSWER = { x: 0.79, y: 0.226, width: 0.024, height: 0.022 };
const SECOND_ANSWER = { x: 0.79, y: 0.288, width: 0.024, height: 0.022 };
const FIRST_ANSWER_CENTER = { x: 0.802, y: 0.237 };
const PAGE_ASPECT_RATIO = 1240 / 1754;
const PAGE_MARGIN = 60;

const UNERASED_PAGE = { original: SAMPLE_PAGE.original, processed: SAMPLE_PAGE.original };

async function openPaper(app: App, page: Parameters<typeof app.control<'seedPaper'>>[2][number]) {
  await app.launch();
  await app.control('seedPaper', { title: 'Mid-term' }, [page]);
  await app.page.getByRole('button', { name: /Mid-term/ }).click();
}

async function getDrawingArea(app: App) {
  return (await app.page.getByRole('img', { name: 'Drawing area' }).boundingBox())!;
}

/** Returns where `point` of the page is on the screen, before any zoom. */
async function locatePagePoint(app: App, point: Point): Promise<Point> {
  const area = await getDrawingArea(app);
  const height = area.height - 2 * PAGE_MARGIN;
  const width = height * PAGE_ASPECT_RATIO;
  return {
    x: area.x + (area.width - width) / 2 + point.x * width,
    y: area.y + PAGE_MARGIN + point.y * height,
  };
}

/** Covers a square of 60 points around `center` with the default brush. */
async function paintAround(app: App, { x, y }: Point) {
  for (const offset of [-18, 0, 18]) {
    const start = { x: x - 20, y: y + offset };
    await moveFingers(app.page, [[start, { ...start, x: x + 20 }]]);
  }
}

async function saveAndReadPage(app: App): Promise<Uint8Array> {
  await app.getButton('Done').click();
  await expect(app.getButton('Done')).toBeHidden();
  await app.restart();
  const [page] = await app.control('listNewestPaperPages');
  return app.control('readFinalPage', page!);
}

test('after a pinch, the erase brush removes the ink under the finger only', async ({ app }) => {
  await openPaper(app, UNERASED_PAGE);
  await app.getButton('Touch up').click();
  const { x, y } = await locatePagePoint(app, FIRST_ANSWER_CENTER);
  await moveFingers(app.page, [
    [
      { x, y: y - 20 },
      { x, y: y - 100 },
    ],
    [
      { x, y: y + 20 },
      { x, y: y + 100 },
    ],
  ]);
  await expect(app.getButton('Show the whole page')).toBeVisible();
  await paintAround(app, { x, y });

  const saved = await saveAndReadPage(app);
  expect(await countInkPixels(SAMPLE_PAGE.original, [FIRST_ANSWER])).toBeGreaterThan(80);
  expect(await countInkPixels(saved, [FIRST_ANSWER])).toBe(0);
  expect(await countInkPixels(saved, [SECOND_ANSWER])).toBeGreaterThan(50);
});

test('the restore brush puts back the ink under the finger only', async ({ app }) => {
  await openPaper(app, SAMPLE_PAGE);
  await app.getButton('Touch up').click();
  await app.page.getByRole('radio', { name: 'Restore' }).click();
  const { x, y } = await locatePagePoint(app, FIRST_ANSWER_CENTER);
  await app.page.touchscreen.tap(x, y);

  const saved = await saveAndReadPage(app);
  expect(await countInkPixels(saved, [FIRST_ANSWER])).toBeGreaterThan(60);
  expect(await countInkPixels(saved, [SECOND_ANSWER])).toBe(0);
});

test('erasing at a spot to check changes the saved page there', async ({ app }) => {
  await openPaper(app, { ...UNERASED_PAGE, spots: [FIRST_ANSWER, SECOND_ANSWER] });
  await app.getButton('2 spots to check').click();
  await app.getButton('Next spot').click();
  await expect(app.getText('Spot 2 of 2')).toBeVisible();
  await expect(app.getText('400%')).toBeVisible();
  const area = await getDrawingArea(app);
  await paintAround(app, { x: area.x + area.width / 2, y: area.y + area.height / 2 });

  const saved = await saveAndReadPage(app);
  expect(await countInkPixels(saved, [SECOND_ANSWER])).toBe(0);
  expect(await countInkPixels(saved, [FIRST_ANSWER])).toBeGreaterThan(80);
});

test('a mistake’s blank can be touched up from its menu', async ({ app }) => {
  await app.launch();
  const { mistakeIds } = await app.control('seedMistakes', SAMPLE_PAGE, [{}]);
  await app.control('openScreen', 'MistakeDetail', { mistakeId: mistakeIds[0] });
  await app.getButton('More').click();
  await app.getButton(/^Touch up the blank/).click();
  const area = await getDrawingArea(app);
  await app.page.touchscreen.tap(area.x + area.width / 2, area.y + area.height / 2);
  await app.getButton('Done').click();

  await expect
    .poll(async () => (await app.control('listMistakes'))[0]?.strokes)
    .toMatchObject([
      { tool: 'erase', points: [{ x: expect.closeTo(0.5, 1), y: expect.closeTo(0.5, 1) }] },
    ]);
});
