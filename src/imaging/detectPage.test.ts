import { createQuad, createTestPhoto, listCoordinates } from '@testing/photos';

import { detectPage } from './detectPage';
import { FULL_FRAME } from './quad';

test('finds the corners of a page on a dark desk, clockwise from the top left', () => {
  const corners = detectPage(createTestPhoto());

  expect(listCoordinates(corners!)).toEqual([0.2, 0.1, 0.8, 0.1, 0.9, 0.9, 0.1, 0.8]);
});

test('tells paper from an equally bright desk by its colour', () => {
  const corners = detectPage(createTestPhoto({ deskColor: '#ebdccd', paperColor: '#dcdcdc' }));

  expect(listCoordinates(corners!)).toEqual([0.2, 0.1, 0.8, 0.1, 0.9, 0.9, 0.1, 0.8]);
});

test('uses the frame as the side of a page that the photo cuts off', () => {
  const photo = createTestPhoto({ corners: createQuad(0.2, 0.2, 0.8, 0.2, 0.8, 1.2, 0.2, 1.2) });

  expect(listCoordinates(detectPage(photo)!)).toEqual([0.2, 0.2, 0.8, 0.2, 0.8, 1, 0.2, 1]);
});

test('finds no outline in a photo that the page fills', () => {
  expect(detectPage(createTestPhoto({ corners: FULL_FRAME }))).toBeNull();
});
