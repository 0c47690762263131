import type { Quad, Rotation, Size } from './geometry';
import { MAX_PAGES_PER_SCAN } from './page';

export const MAX_PHOTO_MEGAPIXELS = 120;

export type PhotoDefect = 'dark' | 'blurred';

/** What the user can change in Adjust. */
export interface SheetEdits {
  corners: Quad;
  rotation: Rotation;
  /** Where the sheet is split into pages, as ascending fractions of its upright width. */
  dividers: number[];
}

/** One stored photo of a sheet of paper, which becomes one page or, when split, two or three. */
export interface Sheet extends Size, SheetEdits {
  sourceHash: string;
  /** In units of the photo's long edge, or null if the photo does not record it. */
  focalLength: number | null;
  /** Null if the photo shows no page outline. */
  detectedCorners: Quad | null;
  defect: PhotoDefect | null;
}

/** True for the formats that cameras write. Any other photo may be transparent. */
export function isOpaqueFormat(mimeType: string | undefined): boolean {
  return ['image/jpeg', 'image/heic', 'image/heif'].includes(mimeType ?? '');
}

export function countPages(sheets: SheetEdits[]): number {
  return sheets.reduce((count, sheet) => count + sheet.dividers.length + 1, 0);
}

export function countRemainingPages(sheets: SheetEdits[]): number {
  return MAX_PAGES_PER_SCAN - countPages(sheets);
}

/** A photo was refused for a reason that the user can act on. */
export class PhotoRefusedError extends Error {
  constructor(
    readonly reason: 'tooLarge' | 'unreadable' | 'pageLimit',
    options?: ErrorOptions,
  ) {
    super(`Photo refused: reason=${reason}`, options);
  }
}
