import type { Size } from './geometry';

export const MAX_PAGES_PER_SCAN = 20;
export const MAX_PAGE_LONG_EDGE = 3000;
export const MAX_PAGE_BYTES = 4_000_000;

export const PAGE_STATUSES = ['pending', 'processing', 'done', 'failed'] as const;
export type PageStatus = (typeof PAGE_STATUSES)[number];

export const PAPER_MODES = ['erase', 'notes', 'download', 'word'] as const;
export type PaperMode = (typeof PAPER_MODES)[number];

export const SCAN_MODES = ['erase', 'notes', 'mistake', 'word'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

export interface PageImages extends Size {
  originalHash: string;
  /** Null if the page still has to be erased. */
  processedHash: string | null;
  thumbnailHash: string;
}
