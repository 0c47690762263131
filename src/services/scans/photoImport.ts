import { isDiskFullError } from '@/domain/diskFull';
import type { Size } from '@/domain/geometry';
import { isOpaqueFormat, MAX_PHOTO_MEGAPIXELS, PhotoRefusedError, type Sheet } from '@/domain/scan';
import { decodeImage, encodeJpeg, getImageSize } from '@/imaging/canvas';
import { detectPage } from '@/imaging/detectPage';
import { resizeImage, withDisposal } from '@/imaging/drawing';
import { findPhotoDefect } from '@/imaging/photoQuality';
import { FULL_FRAME } from '@/imaging/quad';
import { repairWebpExif } from '@/imaging/webpExif';
import { convertPhoto, type PhotoFile } from '@/platform/photos';
import type { Platform } from '@/platform/platform';

import { renderInForeground } from '../renderInForeground';
import type { Storage } from '../storage';

/** Holds a 12-megapixel photo unchanged, and is a texture size that every phone's GPU supports. */
const MAX_SOURCE_LONG_EDGE = 4096;
const SKIA_MIME_TYPES = ['image/png', 'image/webp'];
const FLATTENED_JPEG_QUALITY = 92;
const FULL_FRAME_DIAGONAL_MM = 43.27;
/** The long edge of a 4:3 sensor as a fraction of its diagonal. */
const SENSOR_LONG_EDGE_RATIO = 0.8;

/** Reads a temporary file and deletes it. */
export async function consumeUri(platform: Platform, uri: string): Promise<Uint8Array> {
  const bytes = await platform.readUri(uri);
  await platform.deleteUri(uri);
  return bytes;
}

/** Returns the focal length in units of the photo's long edge. */
function readFocalLength({ exif }: PhotoFile): number | null {
  // iOS and Android name the tag differently.
  const millimeters = Number(exif?.FocalLenIn35mmFilm ?? exif?.FocalLengthIn35mmFilm);
  return millimeters > 0 ? millimeters / (FULL_FRAME_DIAGONAL_MM * SENSOR_LONG_EDGE_RATIO) : null;
}

function flattenOnWhite(bytes: Uint8Array): Promise<Uint8Array> {
  return renderInForeground(() =>
    withDisposal((track) => {
      const image = track(decodeImage(bytes));
      return encodeJpeg(track(resizeImage(image, getImageSize(image))), FLATTENED_JPEG_QUALITY);
    }),
  );
}

async function readAsJpeg(platform: Platform, photo: PhotoFile): Promise<Uint8Array> {
  // These formats need Skia anyway, for their transparency. A large one goes through the phone's
  // decoder first, because Skia cannot downsample while it decodes.
  const longEdge = Math.max(photo.width, photo.height);
  const isSmall = longEdge > 0 && longEdge <= MAX_SOURCE_LONG_EDGE;
  if (isSmall && SKIA_MIME_TYPES.includes(photo.mimeType ?? '')) {
    return flattenOnWhite(repairWebpExif(await platform.readUri(photo.uri)));
  }
  const converted = await consumeUri(platform, await convertPhoto(photo, MAX_SOURCE_LONG_EDGE));
  return isOpaqueFormat(photo.mimeType) ? converted : flattenOnWhite(converted);
}

function analyzePhoto(bytes: Uint8Array): Size & Pick<Sheet, 'detectedCorners' | 'defect'> {
  return withDisposal((track) => {
    const photo = track(decodeImage(bytes));
    const detectedCorners = detectPage(photo);
    const defect = findPhotoDefect(photo, detectedCorners ?? FULL_FRAME);
    return { ...getImageSize(photo), detectedCorners, defect };
  });
}

/** Stores `photo` as an upright JPEG without metadata, and finds the page in it. */
export async function storePhoto({ platform, images }: Storage, photo: PhotoFile): Promise<Sheet> {
  if (photo.width * photo.height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new PhotoRefusedError('tooLarge');
  }
  const bytes = await readAsJpeg(platform, photo).catch((cause: unknown) => {
    throw isDiskFullError(cause) ? cause : new PhotoRefusedError('unreadable', { cause });
  });
  const sourceHash = await images.put(bytes);
  await platform.deleteUri(photo.uri);
  const analysis = await renderInForeground(() => analyzePhoto(bytes));
  return {
    ...analysis,
    sourceHash,
    focalLength: readFocalLength(photo),
    corners: analysis.detectedCorners ?? FULL_FRAME,
    rotation: 0,
    dividers: [],
  };
}
