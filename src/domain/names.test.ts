import { createNameMatcher, findNameProblem, normalizeName, validateName } from './names';

describe('normalizeName', () => {
  test.each([
    ['case', 'Unit TESTS', 'unit tests'],
    ['full-width forms', 'Ｕｎｉｔ　１（上）', 'unit 1(上)'],
    ['repeated spaces', ' Unit   1 ', 'unit 1'],
  ])('ignores %s', (_, name, expected) => {
    expect(normalizeName(name)).toBe(expected);
  });
});

describe('findNameProblem', () => {
  test.each(['', '   ', '\u3000', '\n\t', '\u200b'])('reports %j as empty', (name) => {
    expect(findNameProblem(name, 5)).toBe('empty');
  });

  test('reports a name that exceeds the limit', () => {
    expect(findNameProblem('abcdef', 5)).toBe('tooLong');
  });

  test('counts a character outside the basic plane once', () => {
    expect(findNameProblem('𠮷𠮷𠮷𠮷𠮷', 5)).toBeNull();
  });

  test('reports a full-width form of a taken name as a duplicate', () => {
    expect(findNameProblem('ＭＡＴＨ', 5, ['math'])).toBe('duplicate');
  });
});

describe('validateName', () => {
  test('returns the trimmed name', () => {
    expect(validateName('  期中 考试\n', 40)).toBe('期中 考试');
  });

  test('throws an error that carries the problem and the limit', () => {
    expect(() => validateName('abcdef', 5)).toThrow('problem=tooLong, maxLength=5');
  });
});

describe('createNameMatcher', () => {
  test.each([
    ['MID', 'Math mid-term', true],
    ['期中', '七年级数学期中试卷', true],
    ['term math', 'Math mid-term', true],
    ['élève', 'ÉLÈVE', true],
    ['%', 'Math mid-term', false],
    ['math final', 'Math mid-term', false],
  ])('query %j on %j returns %j', (query, name, expected) => {
    expect(createNameMatcher(query)(name)).toBe(expected);
  });
});
