import { createTestPhoto, getColor, TILTED_PAGE } from '@testing/photos';

import { getImageSize } from './canvas';
import { FULL_FRAME } from './quad';
import { encodePage, straightenPage, type PageGeometry } from './straightenPage';

const GEOMETRY: PageGeometry = { corners: TILTED_PAGE, rotation: 0, focalLength: null };

test('crops the desk away', () => {
  const page = straightenPage(createTestPhoto(), GEOMETRY);

  expect(getColor(page, { x: 0.02, y: 0.02 })).toEqual([240, 240, 236]);
  expect(getColor(page, { x: 0.98, y: 0.98 })).toEqual([240, 240, 236]);
});

test.each([
  [0, { x: 0.15, y: 0.12 }],
  [90, { x: 0.88, y: 0.15 }],
  [180, { x: 0.85, y: 0.88 }],
  [270, { x: 0.12, y: 0.85 }],
] as const)('rotation by %i degrees puts the red square at %j', (rotation, position) => {
  const page = straightenPage(createTestPhoto(), { ...GEOMETRY, rotation });

  expect(getColor(page, position)).toEqual([255, 0, 0]);
});

test('the full photo keeps its size', () => {
  const page = straightenPage(createTestPhoto(), { ...GEOMETRY, corners: FULL_FRAME });

  expect(getImageSize(page)).toEqual({ width: 240, height: 320 });
});

test('limits the long edge', () => {
  expect(straightenPage(createTestPhoto(), GEOMETRY, 100).height()).toBe(100);
});

test('lowers the JPEG quality until the page fits the byte limit', () => {
  const page = createTestPhoto();

  expect(encodePage(page).length).toBeGreaterThan(9000);
  expect(encodePage(page, 9000).length).toBeLessThanOrEqual(9000);
});
