import { getAxisTicks, countAttemptsByDay } from './practiceChart';

test('attempts on either side of local midnight fall on different days', () => {
  const attempts = [
    { correct: true, at: new Date(2027, 0, 4, 23, 59).toISOString() },
    { correct: false, at: new Date(2027, 0, 5, 0, 0).toISOString() },
  ];
  expect(countAttemptsByDay(attempts, new Date(2027, 0, 4), 3)).toEqual([
    { date: new Date(2027, 0, 4), rightCount: 1, wrongCount: 0 },
    { date: new Date(2027, 0, 5), rightCount: 0, wrongCount: 1 },
    { date: new Date(2027, 0, 6), rightCount: 0, wrongCount: 0 },
  ]);
});

test.each([
  [0, [0, 1, 2, 3]],
  [11, [0, 4, 8, 12]],
  [47, [0, 20, 40, 60]],
])('the axis for a maximum of %i has the ticks %j', (maximum, expectedTicks) => {
  expect(getAxisTicks(maximum)).toEqual(expectedTicks);
});
