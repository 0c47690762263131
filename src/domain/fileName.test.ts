import fc from 'fast-check';

import { toFileStem, toUnusedFileName } from './fileName';

describe('toFileStem', () => {
  test.each([
    ['七年级数学（上）', '七年级数学（上）'],
    ['Unit 2: Motion/Speed?', 'Unit 2 Motion Speed'],
    ['../../secret', 'secret'],
    ['100% #1', '100 1'],
    ['report\u202efdp.exe', 'report fdp.exe'],
    ['CON', '_CON'],
    ['???', 'Reblank'],
  ])('converts %j to %j', (title, expected) => {
    expect(toFileStem(title)).toBe(expected);
  });

  test('truncates a long title between characters', () => {
    expect(toFileStem('𠮷'.repeat(80))).toBe('𠮷'.repeat(45));
  });

  test('returns one visible path segment for any title', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 120 }), (title) => {
        expect(toFileStem(title)).toMatch(/^[^./\\][^/\\]*$/);
      }),
      { seed: 1 },
    );
  });
});

describe('toUnusedFileName', () => {
  test('keeps a name that is not taken', () => {
    expect(toUnusedFileName('Quiz.pdf', ['Quiz.jpg'])).toBe('Quiz.pdf');
  });

  test('inserts the first unused number before the extension', () => {
    expect(toUnusedFileName('Quiz.pdf', ['quiz.pdf', 'Quiz (2).pdf'])).toBe('Quiz (3).pdf');
  });
});
