import type { Size } from '@/domain/geometry';
import type { PageImages } from '@/domain/page';
import { createThumbnail } from '@/imaging/thumbnail';

import type { Storage } from '../storage';

/** Stores a page's JPEGs and a thumbnail. Pass `processed` unless the page needs the eraser. */
export async function storePageImages(
  { images }: Storage,
  size: Size,
  original: Uint8Array,
  processed?: Uint8Array,
): Promise<PageImages> {
  return {
    width: size.width,
    height: size.height,
    originalHash: await images.put(original),
    processedHash: processed ? await images.put(processed) : null,
    thumbnailHash: await images.put(createThumbnail(processed ?? original)),
  };
}
