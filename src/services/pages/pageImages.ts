import type { Size } from '@/domain/geometry';
import type { PageImages } from '@/domain/page';
import { createThumbnail } from '@/imaging/thumbnail';

import { renderInForeground } from '../renderInForeground';
import type { Storage } from '../storage';

/** Stores a thumbnail of `jpeg` and returns its hash. Throws if `jpeg` is not an image. */
export async function storeThumbnail({ images }: Storage, jpeg: Uint8Array): Promise<string> {
  return images.put(await renderInForeground(() => createThumbnail(jpeg)));
}

/** Stores a page's JPEGs and a thumbnail. Pass `processed` unless the page needs the eraser. */
export async function storePageImages(
  storage: Storage,
  size: Size,
  original: Uint8Array,
  processed?: Uint8Array,
): Promise<PageImages> {
  return {
    width: size.width,
    height: size.height,
    originalHash: await storage.images.put(original),
    processedHash: processed ? await storage.images.put(processed) : null,
    thumbnailHash: await storeThumbnail(storage, processed ?? original),
  };
}
