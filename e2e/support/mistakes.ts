import type { Locator } from '@playwright/test';

import type { Point, Rectangle } from '@/domain/geometry';

import type { SeedMistake } from '../../dev/controls/mistakeControls';
import { expect, type App } from './app';
import { moveFingers } from './touch';

/** Questions of the sample page, as fractions of it. */
export const QUESTION_REGIONS = {
  simplify: { x: 0.06, y: 0.342, width: 0.89, height: 0.066 },
  complement: { x: 0.06, y: 0.482, width: 0.74, height: 0.045 },
  equation: { x: 0.06, y: 0.568, width: 0.64, height: 0.14 },
  triangle: { x: 0.06, y: 0.712, width: 0.88, height: 0.215 },
} satisfies Record<string, Rectangle>;

export const SAMPLE_MISTAKES: SeedMistake[] = [
  {
    region: { ...QUESTION_REGIONS.triangle, y: 0.703, height: 0.224 },
    tagNames: ['Geometry', 'Careless'],
    answerText: '75°',
    note: '180° − 70° − 35° = 75°. Use angle C, not angle A.',
    attempts: [
      { correct: false, daysAgo: 6 },
      { correct: true, daysAgo: 5 },
      { correct: true, daysAgo: 4 },
    ],
  },
  { region: QUESTION_REGIONS.equation, tagNames: ['Brackets'], answerText: 'x = 9' },
  {
    region: QUESTION_REGIONS.simplify,
    tagNames: ['Careless'],
    answerText: 'B',
    note: '去括号时，括号前是负号，各项都要变号。',
    attempts: [3, 2, 1].map((daysAgo) => ({ correct: true, daysAgo })),
  },
  { region: QUESTION_REGIONS.complement, subject: 'physics', attempts: [{ correct: false }] },
];

export async function openMistakesTab(app: App): Promise<void> {
  await app.page.getByRole('tab', { name: 'Mistakes' }).click();
}

export function getMistakeCards(app: App): Locator {
  return app.getButton(/^\w+ mistake, /);
}

/** Drags one finger between two points of Question Crop's page, given as fractions of it. */
export async function dragOnPage(app: App, start: Point, end: Point): Promise<void> {
  // In a browser, expo-image keeps the previous element while a new URI loads.
  const image = app.page
    .getByTestId('crop-canvas')
    .getByRole('img', { name: /^Page \d+$/ })
    .last();
  await expect(image).toBeVisible();
  // Waits until the page has stopped sliding.
  await image.hover({ trial: true, position: { x: 4, y: 200 } });
  const bounds = (await image.boundingBox())!;
  const toScreen = ({ x, y }: Point) => ({
    x: bounds.x + x * bounds.width,
    y: bounds.y + y * bounds.height,
  });
  await moveFingers(app.page, [[toScreen(start), toScreen(end)]]);
}

/** Draws `region`, and waits for it to become the selected box with the given `number`. */
export async function drawBox(app: App, region: Rectangle, number: number): Promise<void> {
  await dragOnPage(app, region, { x: region.x + region.width, y: region.y + region.height });
  await expect(app.getText(`Box ${number} of ${number}`)).toBeVisible();
}
