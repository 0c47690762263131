const UNITS = ['KB', 'MB', 'GB'];

/** Formats a size in binary units, with one decimal below 10. */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / 1024);
  let unitIndex = 0;
  while (value >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
