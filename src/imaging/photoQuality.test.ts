import { createTestPhoto, TILTED_PAGE } from '@testing/photos';

import { findPhotoDefect } from './photoQuality';

test('a sharp page on a black desk has no defect', () => {
  expect(findPhotoDefect(createTestPhoto({ deskColor: 'black' }), TILTED_PAGE)).toBeNull();
});

test('reports a blurred page', () => {
  expect(findPhotoDefect(createTestPhoto({ blurSigma: 2.5 }), TILTED_PAGE)).toBe('blurred');
});

test('reports a dark page', () => {
  expect(findPhotoDefect(createTestPhoto({ paperColor: '#383838' }), TILTED_PAGE)).toBe('dark');
});
