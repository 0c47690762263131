import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { fitSize, limitLongEdge, type Rectangle, type Size } from '@/domain/geometry';

import { decodeImage, encodeJpeg, getImageSize, renderImage } from './canvas';
import { withDisposal } from './drawing';

/** 150 dpi on A4. */
const STANDARD_LONG_EDGE = 1754;
/** 400 KB, less the bytes that a PDF adds to a page. */
const MAX_STANDARD_IMAGE_BYTES = 398_000;
const JPEG_QUALITIES = [82, 70, 55, 40, 25];
const LOWEST_JPEG_QUALITY = 10;

// Fractions of the long edge. On A4 the watermark is 6.5 mm high and 5 mm from the edge of the
// sheet, which is inside the printable area of home printers.
const WATERMARK_HEIGHT = 0.022;
const WATERMARK_INSET = 0.018;
const WATERMARK_MARGIN = 0.045;

function drawScaled(canvas: SkCanvas, image: SkImage, { x, y, width, height }: Rectangle): void {
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(x, y, width, height),
    FilterMode.Linear,
    MipmapMode.Nearest,
  );
}

/** Shrinks the page to free a bottom margin, so that the watermark covers no content. */
function drawWatermarked(canvas: SkCanvas, size: Size, page: SkImage, watermark: SkImage): void {
  // The second term keeps the margin of a narrow strip from exceeding its height.
  const unit = Math.min(Math.max(size.width, size.height), size.height * 4);
  const pageSize = fitSize(size, { ...size, height: size.height - unit * WATERMARK_MARGIN });
  drawScaled(canvas, page, { x: (size.width - pageSize.width) / 2, y: 0, ...pageSize });

  const inset = unit * WATERMARK_INSET;
  const markSize = fitSize(getImageSize(watermark), {
    width: size.width / 2,
    height: unit * WATERMARK_HEIGHT,
  });
  drawScaled(canvas, watermark, {
    x: size.width - inset - markSize.width,
    y: size.height - inset - markSize.height,
    ...markSize,
  });
}

function encodeWithinLimit(image: SkImage): Uint8Array {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = encodeJpeg(image, quality);
    if (jpeg.length <= MAX_STANDARD_IMAGE_BYTES) return jpeg;
  }
  return encodeJpeg(image, LOWEST_JPEG_QUALITY);
}

/** Returns the page as a Standard quality JPEG, with `watermarkBytes` in its corner if given. */
export function renderStandardImage(
  pageBytes: Uint8Array,
  watermarkBytes: Uint8Array | null,
): Uint8Array {
  return withDisposal((track) => {
    const page = track(decodeImage(pageBytes));
    const watermark = watermarkBytes && track(decodeImage(watermarkBytes));
    const size = limitLongEdge(getImageSize(page), STANDARD_LONG_EDGE);
    const result = renderImage(size, (canvas) => {
      if (watermark) drawWatermarked(canvas, size, page, watermark);
      else drawScaled(canvas, page, { x: 0, y: 0, ...size });
    });
    return encodeWithinLimit(track(result));
  });
}
