import { limitLongEdge } from '@/domain/geometry';

import { decodeImage, encodeJpeg, getImageSize } from './canvas';
import { resizeImage, withDisposal } from './drawing';

const THUMBNAIL_LONG_EDGE = 360;
const THUMBNAIL_QUALITY = 80;

export function createThumbnail(imageBytes: Uint8Array): Uint8Array {
  return withDisposal((track) => {
    const image = track(decodeImage(imageBytes));
    const size = limitLongEdge(getImageSize(image), THUMBNAIL_LONG_EDGE);
    return encodeJpeg(track(resizeImage(image, size)), THUMBNAIL_QUALITY);
  });
}
