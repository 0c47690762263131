import { countRemainingExports, type ExportRecord } from './exportQuota';

function createRecords(count: number, at: Date): ExportRecord[] {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    kind: 'pdf',
    hd: false,
    watermark: true,
    at: at.toISOString(),
  }));
}

const LAST_MINUTE_OF_DAY = new Date(2027, 0, 10, 23, 59);

test.each([
  [0, 3],
  [2, 1],
  [3, 0],
  [5, 0],
])('%i exports today leave %i', (exportCount, expected) => {
  const records = createRecords(exportCount, new Date(2027, 0, 10, 0, 1));
  expect(countRemainingExports(records, LAST_MINUTE_OF_DAY)).toBe(expected);
});

test('the allowance resets at local midnight', () => {
  const records = createRecords(3, LAST_MINUTE_OF_DAY);
  expect(countRemainingExports(records, new Date(2027, 0, 11, 0, 0))).toBe(3);
});
