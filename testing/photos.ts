import { Skia, TileMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Point, Quad, Rectangle } from '@/domain/geometry';
import { getImageSize, renderImage } from '@/imaging/canvas';
import { readPixels } from '@/imaging/drawing';
import { createHomography } from '@/imaging/perspective';
import { scaleQuad } from '@/imaging/quad';
import type { PhotoFile } from '@/platform/photos';

const TEST_PHOTO_SIZE = { width: 240, height: 320 };

/** Takes `x, y` for each of the four corners. */
export function createQuad(...values: number[]): Quad {
  return [0, 2, 4, 6].map((index) => ({ x: values[index]!, y: values[index + 1]! })) as Quad;
}

/** Returns `x, y` for each of the four corners, rounded to `digitCount` decimals. */
export function listCoordinates(quad: Quad, digitCount = 2): number[] {
  return quad.flatMap(({ x, y }) => [x, y]).map((value) => Number(value.toFixed(digitCount)) + 0);
}

export const TILTED_PAGE = createQuad(0.2, 0.1, 0.8, 0.1, 0.9, 0.9, 0.1, 0.8);

export function fillRectangle(canvas: SkCanvas, rectangle: Rectangle, color: string): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect(rectangle, paint);
}

interface PhotoOptions {
  corners?: Quad;
  deskColor?: string;
  paperColor?: string;
  blurSigma?: number;
}

/** Draws a page on a desk, with rows of words and a red square in its top left corner. */
export function createTestPhoto(options: PhotoOptions = {}): SkImage {
  const { corners = TILTED_PAGE, deskColor = '#6b4a2f', paperColor = '#f0f0ec' } = options;
  const photo = renderImage(TEST_PHOTO_SIZE, (canvas) => {
    canvas.clear(Skia.Color(deskColor));
    canvas.concat(createHomography(scaleQuad(corners, TEST_PHOTO_SIZE)));
    fillRectangle(canvas, { x: 0, y: 0, width: 1, height: 1 }, paperColor);
    fillRectangle(canvas, { x: 0.1, y: 0.08, width: 0.1, height: 0.08 }, 'red');
    for (let y = 0.25; y < 0.9; y += 0.06) {
      for (let x = 0.1; x < 0.85; x += 0.1) {
        fillRectangle(canvas, { x, y, width: 0.07, height: 0.008 }, '#202020');
      }
    }
  });
  if (!options.blurSigma) return photo;
  const paint = Skia.Paint();
  const sigma = options.blurSigma;
  paint.setImageFilter(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null));
  return renderImage(TEST_PHOTO_SIZE, (canvas) => canvas.drawImage(photo, 0, 0, paint));
}

/** Returns red, green and blue at `point`, which is given in fractions of the image. */
export function getColor(image: SkImage, { x, y }: Point): number[] {
  const index = Math.floor(y * image.height()) * image.width() + Math.floor(x * image.width());
  return Array.from(readPixels(image).slice(4 * index, 4 * index + 3));
}

/** Returns `image` as a PNG from the photo library. */
export function createPhotoFile(image: SkImage): PhotoFile {
  const uri = `data:image/png;base64,${Buffer.from(image.encodeToBytes()).toString('base64')}`;
  return { uri, ...getImageSize(image), mimeType: 'image/png' };
}
