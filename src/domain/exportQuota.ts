import { isSameDay } from 'date-fns/isSameDay';

export const FREE_EXPORTS_PER_DAY = 3;

export type ExportKind = 'pdf' | 'image' | 'word' | 'mistakePdf';

export interface ExportRecord {
  id: string;
  kind: ExportKind;
  hd: boolean;
  watermark: boolean;
  /** ISO 8601 timestamp. */
  at: string;
}

/** Returns the free exports that remain on the local calendar day of `now`. */
export function countRemainingExports(records: readonly ExportRecord[], now: Date): number {
  const usedCount = records.filter((record) => isSameDay(record.at, now)).length;
  return Math.max(0, FREE_EXPORTS_PER_DAY - usedCount);
}
