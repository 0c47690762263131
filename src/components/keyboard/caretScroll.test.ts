import { getRevealOffset } from './caretScroll';

const VIEWPORT = { top: 100, height: 300 };

test('visible text does not scroll', () => {
  expect(getRevealOffset({ top: 200, height: 40 }, 1, VIEWPORT)).toBe(100);
});

test('text under the keyboard scrolls up into view', () => {
  expect(getRevealOffset({ top: 600, height: 40 }, 1, VIEWPORT)).toBe(396);
});

test('text above the viewport scrolls down into view', () => {
  expect(getRevealOffset({ top: 80, height: 40 }, 0, VIEWPORT)).toBe(24);
});

test('text taller than the viewport scrolls to its caret', () => {
  expect(getRevealOffset({ top: 200, height: 1000 }, 0.5, VIEWPORT)).toBe(456);
});
