import sharp from 'sharp';

import type { Rectangle } from '@/domain/geometry';

const MAX_INK_LUMINANCE = 170;

export const WATERMARK_CORNER = { x: 0.7, y: 0.958, width: 0.3, height: 0.04 };

/** Counts the dark pixels in `regions`, given as fractions of the image. */
export async function countInkPixels(image: Uint8Array, regions: Rectangle[]): Promise<number> {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  let inkPixelCount = 0;
  for (const { x, y, width, height } of regions) {
    const left = Math.round(x * info.width);
    const right = Math.round((x + width) * info.width);
    for (let row = Math.round(y * info.height); row < (y + height) * info.height; row += 1) {
      const pixels = data.subarray(row * info.width + left, row * info.width + right);
      inkPixelCount += pixels.filter((luminance) => luminance < MAX_INK_LUMINANCE).length;
    }
  }
  return inkPixelCount;
}
