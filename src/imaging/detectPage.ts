import type { SkImage } from '@shopify/react-native-skia';

import { limitLongEdge, type Quad } from '@/domain/geometry';

import { getImageSize } from './canvas';
import type { DetectionInput } from './detection/channels';
import { findPageQuad } from './detection/findPageQuad';
import { closeImage, readPixels, resizeImage, withDisposal } from './drawing';

export const DETECTION_LONG_EDGE = 256;
const TEXT_RADIUS = 2;

/** The part of the detection that runs in Skia: downscaling and the removal of text. */
export function createDetectionInput(photo: SkImage): DetectionInput {
  return withDisposal((track) => {
    const size = limitLongEdge(getImageSize(photo), DETECTION_LONG_EDGE);
    const downscaled = track(resizeImage(photo, size));
    const closed = track(closeImage(downscaled, TEXT_RADIUS));
    return { ...size, pixels: readPixels(downscaled), closedPixels: readPixels(closed) };
  });
}

/** Returns the corners of the page in `photo`, or null if it shows no page outline. */
export function detectPage(photo: SkImage): Quad | null {
  return findPageQuad(createDetectionInput(photo));
}
