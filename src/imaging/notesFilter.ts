import type { SkImage } from '@shopify/react-native-skia';

import { clamp, limitLongEdge } from '@/domain/geometry';

import { getImageSize } from './canvas';
import { readPixels, renderShader, resizeImage, withDisposal } from './drawing';
import { estimatePaper } from './whitenPaper';

const HISTOGRAM_LONG_EDGE = 256;
const OTSU_THRESHOLD_RATIO = 0.97;
const MIN_THRESHOLD = 0.23;
const MAX_THRESHOLD = 0.5;
const RING_RADIUS_RATIO = 1 / 700;
const MIN_RING_RADIUS = 1.5;

// The red channel has a low weight, so that red pen counts as dark.
const DARKNESS_SHADER = `
uniform shader page;
uniform shader paper;

half4 main(float2 position) {
  half3 reflectance = saturate(page.eval(position).rgb / paper.eval(position).rgb);
  return half4(half3(1 - dot(reflectance, half3(0.2, 0.65, 0.15))), 1);
}`;

// Pencil and the print that shows through from the back of a sheet are equally faint, but only
// pencil is sharp: it is a ridge, darker than the pixels on both of its flanks.
const THRESHOLD_SHADER = `
uniform shader darkness;
uniform float threshold;
uniform float ringRadius;

const half FAINT_MARGIN = 0.1;
const half MIN_RIDGE_RATIO = 0.36;

half4 main(float2 position) {
  half center = darkness.eval(position).r;
  half darkestFlank = 0;
  half lightestFlank = 1;
  for (int index = 0; index < 4; index++) {
    float angle = radians(45.0) * float(index);
    float2 offset = ringRadius * float2(cos(angle), sin(angle));
    half flank = max(darkness.eval(position + offset).r, darkness.eval(position - offset).r);
    darkestFlank = max(darkestFlank, flank);
    lightestFlank = min(lightestFlank, flank);
  }
  bool isFaintStroke = center > threshold - FAINT_MARGIN
    && center - lightestFlank > MIN_RIDGE_RATIO * threshold
    && darkestFlank < threshold;
  return half4(half3(center > threshold || isFaintStroke ? 0 : 1), 1);
}`;

/** Otsu's method on the red channel of RGBA `pixels`. Returns a value from 0 to 1. */
function computeOtsuThreshold(pixels: Uint8Array): number {
  const histogram = new Uint32Array(256);
  for (let offset = 0; offset < pixels.length; offset += 4) histogram[pixels[offset]!]!++;
  const totalCount = pixels.length / 4;
  const totalSum = histogram.reduce((sum, count, level) => sum + count * level, 0);

  let lowCount = 0;
  let lowSum = 0;
  let best = { level: 0, variance: 0 };
  histogram.forEach((count, level) => {
    lowCount += count;
    lowSum += count * level;
    const highCount = totalCount - lowCount;
    if (lowCount === 0 || highCount === 0) return;
    const meanDifference = (totalSum - lowSum) / highCount - lowSum / lowCount;
    const variance = lowCount * highCount * meanDifference ** 2;
    if (variance > best.variance) best = { level, variance };
  });
  return best.level / 255;
}

/** Returns `page` in pure black and white, with handwriting and without shadows. */
export function applyNotesFilter(page: SkImage): SkImage {
  return withDisposal((track) => {
    const size = getImageSize(page);
    const darkness = track(renderShader(size, DARKNESS_SHADER, [page, track(estimatePaper(page))]));
    const sample = track(
      resizeImage(darkness, limitLongEdge(size, HISTOGRAM_LONG_EDGE), 'nearest'),
    );
    const otsuThreshold = computeOtsuThreshold(readPixels(sample));
    const threshold = clamp(OTSU_THRESHOLD_RATIO * otsuThreshold, MIN_THRESHOLD, MAX_THRESHOLD);
    const ringRadius = Math.max(
      MIN_RING_RADIUS,
      Math.max(size.width, size.height) * RING_RADIUS_RATIO,
    );
    return renderShader(size, THRESHOLD_SHADER, [darkness], [threshold, ringRadius]);
  });
}
