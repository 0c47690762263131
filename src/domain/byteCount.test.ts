import { formatByteCount } from './byteCount';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [1_048_000, '1 MB'],
  [2_600_000, '2.5 MB'],
  [195_000_000, '186 MB'],
  [5 * 1024 ** 3, '5 GB'],
])('%d bytes are shown as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
