import { createParagraph, createRun } from '@testing/word';
import fc from 'fast-check';

import type { Run } from '@/api/word';

import { cycleAlignment, getText, setSegmentText, toggleStyle } from './paragraphEditing';

function createPictureRun(jpegBase64: string): Run {
  return { kind: 'picture', descent: 0, picture: { jpegBase64, width: 10, height: 20 } };
}

test('unchanged text keeps its style', () => {
  const paragraph = createParagraph([createRun('Part', { bold: true }), createRun(' (5 points)')]);
  expect(setSegmentText(paragraph, 0, 'Part A (5 points)').runs).toEqual([
    createRun('Part', { bold: true }),
    createRun(' A (5 points)'),
  ]);
});

test('a replacement takes the style of the text that it replaces', () => {
  const paragraph = createParagraph([createRun('x'), createRun('2', { script: 'superscript' })]);
  expect(setSegmentText(paragraph, 0, 'x3').runs).toEqual([
    createRun('x'),
    createRun('3', { script: 'superscript' }),
  ]);
});

test('editing one option leaves the others and the tabs', () => {
  const paragraph = setSegmentText(createParagraph('A. 1\tB. 2\tC. 3'), 1, 'B. 20');
  expect(getText(paragraph.runs)).toBe('A. 1\tB. 20\tC. 3');
});

test('deleting a placeholder deletes that picture', () => {
  const [first, second] = [createPictureRun('first'), createPictureRun('second')];
  const paragraph = createParagraph([first, createRun(' + '), second]);
  expect(setSegmentText(paragraph, 0, ' + ▣').runs).toEqual([createRun(' + '), second]);
});

test('a change on both sides of a picture keeps the picture', () => {
  const picture = createPictureRun('fraction');
  const paragraph = createParagraph([createRun('a'), picture, createRun('b')]);
  expect(setSegmentText(paragraph, 0, 'c▣d').runs).toEqual([
    createRun('c'),
    picture,
    createRun('d'),
  ]);
});

test('an emptied paragraph keeps its style for the next text', () => {
  const emptied = setSegmentText(createParagraph([createRun('Old', { italic: true })]), 0, '');
  expect(setSegmentText(emptied, 0, 'New').runs).toEqual([createRun('New', { italic: true })]);
});

test('control characters are dropped from pasted text', () => {
  const paragraph = setSegmentText(createParagraph(''), 0, 'a\u0000b\u001b\ud800\n<c>😀');
  expect(getText(paragraph.runs)).toBe('ab\n<c>😀');
});

test('any edit gives exactly the typed text', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '题', '😀', '😁') });
  fc.assert(
    fc.property(text, text, text, (first, second, typed) => {
      const paragraph = createParagraph([createRun(first, { bold: true }), createRun(second)]);
      expect(getText(setSegmentText(paragraph, 0, typed).runs)).toBe(typed);
    }),
    { seed: 1 },
  );
});

test('toggling bold on partly bold text makes all of it bold', () => {
  const paragraph = createParagraph([createRun('Part', { bold: true }), createRun(' one')]);
  expect(toggleStyle(paragraph, 'bold').runs).toEqual([createRun('Part one', { bold: true })]);
});

test('alignment returns to left after justified', () => {
  expect(cycleAlignment({ ...createParagraph('a'), alignment: 'justify' }).alignment).toBe('left');
});
