import type { SkImage } from '@shopify/react-native-skia';

import { limitLongEdge } from '@/domain/geometry';

import { getImageSize } from './canvas';
import { closeImage, renderShader, resizeImage, withDisposal } from './drawing';

const ESTIMATE_LONG_EDGE = 512;
const STROKE_RADIUS = 5;
const COARSE_ESTIMATE_LONG_EDGE = 128;
const FIGURE_RADIUS = 7;
/** Paper grain lies a little below the estimate, which follows the brightest pixels. */
const WHITE_POINT = 0.92;

// A dark figure is wider than a stroke, so the fine estimate takes it for paper in shadow. The
// coarse estimate bounds how dark paper can be.
const PAPER_SHADER = `
uniform shader fineEstimate;
uniform shader coarseEstimate;

half4 main(float2 position) {
  half3 darkestPaper = max(0.78 * coarseEstimate.eval(position).rgb, 0.08);
  return half4(max(fineEstimate.eval(position).rgb, darkestPaper), 1);
}`;

const DIVISION_SHADER = `
uniform shader page;
uniform shader paper;
uniform float whitePoint;

half4 main(float2 position) {
  return half4(saturate(page.eval(position).rgb / (paper.eval(position).rgb * whitePoint)), 1);
}`;

/** Returns a small image of the page's bare paper, with its tint and shadows. */
export function estimatePaper(page: SkImage): SkImage {
  return withDisposal((track) => {
    const size = limitLongEdge(getImageSize(page), ESTIMATE_LONG_EDGE);
    const fine = track(resizeImage(page, size));
    const fineEstimate = track(closeImage(fine, STROKE_RADIUS));
    const coarse = track(resizeImage(fineEstimate, limitLongEdge(size, COARSE_ESTIMATE_LONG_EDGE)));
    const coarseEstimate = track(closeImage(coarse, FIGURE_RADIUS));
    return renderShader(size, PAPER_SHADER, [fineEstimate, coarseEstimate]);
  });
}

/** Returns `image` with white paper and no shadows. Ink keeps its colour. The caller disposes it. */
export function whitenPaper(image: SkImage): SkImage {
  return withDisposal((track) =>
    renderShader(
      getImageSize(image),
      DIVISION_SHADER,
      [image, track(estimatePaper(image))],
      [WHITE_POINT],
    ),
  );
}
