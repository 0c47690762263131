import type { SkImage } from '@shopify/react-native-skia';

import { limitLongEdge, type Quad } from '@/domain/geometry';
import type { PhotoDefect } from '@/domain/scan';

import { getImageSize } from './canvas';
import { readPixels, renderShader, withDisposal } from './drawing';
import { straightenPage } from './straightenPage';

const ANALYSIS_LONG_EDGE = 1024;
const SAMPLE_LONG_EDGE = 160;
const PAPER_PERCENTILE = 0.8;
const MIN_PAPER_LUMA = 70;
const MIN_STROKE_CONTRAST = 20;
const MIN_STROKE_SAMPLE_COUNT = 40;
const MIN_SHARPNESS = 0.38;

// Red is the brightness. Green and blue are its range over a near and a far neighbourhood: a sharp
// stroke reaches its full contrast within the near one.
const CONTRAST_SHADER = `
uniform shader page;
uniform float pixelSize;

half measureRange(float2 position, float radius) {
  half4 luma = half4(
    page.eval(position + float2(radius, 0)).g,
    page.eval(position - float2(radius, 0)).g,
    page.eval(position + float2(0, radius)).g,
    page.eval(position - float2(0, radius)).g);
  half center = page.eval(position).g;
  half2 high = max(luma.xy, luma.zw);
  half2 low = min(luma.xy, luma.zw);
  return max(center, max(high.x, high.y)) - min(center, min(low.x, low.y));
}

half4 main(float2 position) {
  return half4(
    page.eval(position).g,
    measureRange(position, pixelSize),
    measureRange(position, 4 * pixelSize),
    1);
}`;

function sampleContrast(photo: SkImage, corners: Quad): Uint8Array {
  return withDisposal((track) => {
    const geometry = { corners, rotation: 0, focalLength: null } as const;
    const page = track(straightenPage(photo, geometry, ANALYSIS_LONG_EDGE));
    const size = limitLongEdge(getImageSize(page), SAMPLE_LONG_EDGE);
    const pixelSize = size.width / page.width();
    return readPixels(track(renderShader(size, CONTRAST_SHADER, [page], [pixelSize])));
  });
}

/** Returns the reason to retake the page at `corners`, or null if it is good enough. */
export function findPhotoDefect(photo: SkImage, corners: Quad): PhotoDefect | null {
  const samples = sampleContrast(photo, corners);
  let darkCount = 0;
  let strokeCount = 0;
  let nearContrastSum = 0;
  let farContrastSum = 0;
  for (let offset = 0; offset < samples.length; offset += 4) {
    if (samples[offset]! < MIN_PAPER_LUMA) darkCount++;
    if (samples[offset + 2]! < MIN_STROKE_CONTRAST) continue;
    strokeCount++;
    nearContrastSum += samples[offset + 1]!;
    farContrastSum += samples[offset + 2]!;
  }
  if (darkCount > (PAPER_PERCENTILE * samples.length) / 4) return 'dark';
  const hasStrokes = strokeCount >= MIN_STROKE_SAMPLE_COUNT;
  return hasStrokes && nearContrastSum < MIN_SHARPNESS * farContrastSum ? 'blurred' : null;
}
