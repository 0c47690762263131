import type { PictureRef } from 'expo-camera';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { limitLongEdge, type Size } from '@/domain/geometry';
import { isOpaqueFormat } from '@/domain/scan';

/** A temporary file from the camera or the photo library, in any format that the phone decodes. */
export interface PhotoFile extends Size {
  uri: string;
  mimeType?: string;
  exif?: Record<string, unknown> | null;
}

const JPEG_QUALITY = 0.92;

/** Returns the chosen photos in the order of selection, or none if the user cancels. */
export async function pickPhotos(selectionLimit: number): Promise<PhotoFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
    exif: true,
  });
  return assets ?? [];
}

/** The system's picker needs no permission, so this is true only after an explicit refusal. */
export async function isPhotoLibraryDenied(): Promise<boolean> {
  const { status, canAskAgain } = await ImagePicker.getMediaLibraryPermissionsAsync();
  return status === ImagePicker.PermissionStatus.DENIED && !canAskAgain;
}

/** Writes a decoded image to a temporary file, upright and without metadata, and releases it. */
export async function saveDownscaled(
  source: ImageRef | PictureRef,
  maxLongEdge: number,
  format = SaveFormat.JPEG,
): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  try {
    const { width } = limitLongEdge(source, maxLongEdge);
    if (width < source.width) context.resize({ width });
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    return uri;
  } finally {
    context.release();
    // A picture that is backed by a file has no bitmap to release.
    source.release?.();
  }
}

/**
 * Converts `photo` with the phone's decoder, which downsamples while it decodes. Returns the URI of
 * a temporary PNG if the photo may be transparent, and of a JPEG otherwise.
 */
export async function convertPhoto(photo: PhotoFile, maxLongEdge: number): Promise<string> {
  const image = await Image.loadAsync(photo.uri, { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
  const format = isOpaqueFormat(photo.mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  return saveDownscaled(image, maxLongEdge, format);
}
