import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';

import { limitLongEdge, type Quad, type Rotation, type Size } from '@/domain/geometry';
import { MAX_PAGE_BYTES, MAX_PAGE_LONG_EDGE } from '@/domain/page';

import { encodeJpeg, getImageSize, renderImage } from './canvas';
import { createHomography, invertHomography, recoverAspectRatio } from './perspective';
import {
  areQuadsEqual,
  FULL_FRAME,
  getDistance,
  getQuadSides,
  rotateSize,
  scaleQuad,
  shiftCorners,
} from './quad';

export interface PageGeometry {
  corners: Quad;
  rotation: Rotation;
  /** In units of the photo's long edge, or null if the photo does not record it. */
  focalLength: number | null;
}

const JPEG_QUALITIES = [90, 80, 65, 45, 25];

/** Returns the page's size before rotation, at the resolution of its side nearest to the camera. */
function measurePage(photo: Size, { corners, focalLength }: PageGeometry): Size {
  if (areQuadsEqual(corners, FULL_FRAME)) return photo;
  const aspectRatio = recoverAspectRatio(corners, photo, focalLength);
  const heights = getQuadSides(scaleQuad(corners, photo)).map(
    ([start, end], index) => getDistance(start, end) / (index % 2 === 0 ? aspectRatio : 1),
  );
  const height = Math.max(...heights);
  return { width: height * aspectRatio, height };
}

/** Returns the page in `photo` as an upright rectangle. The caller disposes it. */
export function straightenPage(
  photo: SkImage,
  geometry: PageGeometry,
  maxLongEdge = MAX_PAGE_LONG_EDGE,
): SkImage {
  const photoSize = getImageSize(photo);
  const { corners, rotation } = geometry;
  const size = limitLongEdge(rotateSize(measurePage(photoSize, geometry), rotation), maxLongEdge);
  const uprightCorners = shiftCorners(scaleQuad(corners, photoSize), 4 - rotation / 90);
  return renderImage(size, (canvas) => {
    canvas.scale(size.width, size.height);
    canvas.concat(invertHomography(createHomography(uprightCorners)));
    canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
}

/** Encodes `page` as a JPEG at the highest quality that fits in `maxBytes`. */
export function encodePage(page: SkImage, maxBytes = MAX_PAGE_BYTES): Uint8Array {
  for (const quality of JPEG_QUALITIES) {
    const bytes = encodeJpeg(page, quality);
    if (bytes.length <= maxBytes) return bytes;
  }
  throw new Error(`Cannot encode a ${page.width()} x ${page.height()} page in ${maxBytes} bytes`);
}
