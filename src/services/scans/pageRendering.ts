import type { SkImage } from '@shopify/react-native-skia';

import type { PageImages, PaperMode } from '@/domain/page';
import type { Sheet } from '@/domain/scan';
import { decodeImage, getImageSize } from '@/imaging/canvas';
import { withDisposal } from '@/imaging/drawing';
import { applyNotesFilter } from '@/imaging/notesFilter';
import { splitSheet } from '@/imaging/splitSheet';
import { encodePage, straightenPage } from '@/imaging/straightenPage';

import { storePageImages } from '../pages/pageImages';
import { renderInForeground } from '../renderInForeground';
import type { Storage } from '../storage';

interface RenderedPage {
  images: PageImages;
  /** The part of the sheet that the page shows. */
  source: Sheet;
}

/** Returns the JPEG that the paper shows, or undefined if the server has to erase the page first. */
function createProcessed(
  page: SkImage,
  original: Uint8Array,
  mode: PaperMode,
): Uint8Array | undefined {
  if (mode === 'erase') return undefined;
  if (mode === 'notes') return withDisposal((track) => encodePage(track(applyNotesFilter(page))));
  return original;
}

/** Straightens an unsplit sheet and stores the page's images. */
export async function renderPage(
  storage: Storage,
  sheet: Sheet,
  mode: PaperMode,
): Promise<PageImages> {
  const photoBytes = await storage.images.read(sheet.sourceHash);
  const { size, original, processed } = await renderInForeground(() =>
    withDisposal((track) => {
      const page = track(straightenPage(track(decodeImage(photoBytes)), sheet));
      const jpeg = encodePage(page);
      return {
        size: getImageSize(page),
        original: jpeg,
        processed: createProcessed(page, jpeg, mode),
      };
    }),
  );
  return storePageImages(storage, size, original, processed);
}

/** Renders one page at a time, so that memory does not grow with the number of pages. */
export async function renderPages(
  storage: Storage,
  sheets: Sheet[],
  mode: PaperMode,
  onProgress?: (pageCount: number) => void,
): Promise<RenderedPage[]> {
  const pages: RenderedPage[] = [];
  for (const sheet of sheets) {
    for (const corners of splitSheet(sheet.corners, sheet.rotation, sheet.dividers)) {
      const source = { ...sheet, corners, dividers: [] };
      pages.push({ source, images: await renderPage(storage, source, mode) });
      onProgress?.(pages.length);
    }
  }
  return pages;
}
