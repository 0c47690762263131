import { Skia } from '@shopify/react-native-skia';

import type { Point, Rectangle, Size } from '@/domain/geometry';
import { decodeImage, encodeJpeg, renderImage } from '@/imaging/canvas';
import { readPixels } from '@/imaging/drawing';

const TEST_PAGE_SIZE = { width: 210, height: 297 };

/** Returns a JPEG of `paperColor` with black `marks`, given in pixels. */
export function createTestImage(
  marks: Rectangle[] = [],
  paperColor = 'white',
  size: Size = TEST_PAGE_SIZE,
): Uint8Array {
  const image = renderImage(size, (canvas) => {
    canvas.clear(Skia.Color(paperColor));
    for (const mark of marks) canvas.drawRect(mark, Skia.Paint());
  });
  return encodeJpeg(image, 95);
}

/** Returns the green channel at `point`, from 0 to 255. */
export function getBrightness(imageBytes: Uint8Array, point: Point): number {
  const image = decodeImage(imageBytes);
  return readPixels(image)[(point.y * image.width() + point.x) * 4 + 1]!;
}
