import type { Stroke } from '@/domain/touchUp';

import { drawStroke } from './brush';
import { decodeImage, encodeJpeg, getImageSize, renderImage } from './canvas';
import { withDisposal } from './drawing';
import { whitenPaper } from './whitenPaper';

const FINAL_IMAGE_QUALITY = 92;

/** Applies `strokes` to the processed image at full resolution and returns a JPEG. */
export function composeFinalImage(
  originalBytes: Uint8Array,
  processedBytes: Uint8Array,
  strokes: Stroke[],
): Uint8Array {
  return withDisposal((track) => {
    const processed = track(decodeImage(processedBytes));
    const restoreSource = strokes.some((stroke) => stroke.tool === 'restore')
      ? track(whitenPaper(track(decodeImage(originalBytes))))
      : null;
    const size = getImageSize(processed);
    const final = renderImage(size, (canvas) => {
      canvas.drawImage(processed, 0, 0);
      strokes.forEach((stroke) => drawStroke(canvas, stroke, size, restoreSource));
    });
    return encodeJpeg(track(final), FINAL_IMAGE_QUALITY);
  });
}
