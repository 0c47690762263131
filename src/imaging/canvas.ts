import {
  ClipOp,
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

const SURFACE_SIZE_STEP = 1024;

// A GPU surface is expensive to create, so all offscreen drawing shares one that only grows.
let sharedSurface: SkSurface | null = null;

function getSurface(size: Size): SkSurface {
  const edge = Math.ceil(Math.max(size.width, size.height) / SURFACE_SIZE_STEP) * SURFACE_SIZE_STEP;
  if (sharedSurface && sharedSurface.width() >= edge) return sharedSurface;
  sharedSurface?.dispose();
  sharedSurface = Skia.Surface.MakeOffscreen(edge, edge);
  if (!sharedSurface) throw new Error(`Cannot create a ${edge} x ${edge} Skia surface`);
  return sharedSurface;
}

/** Decodes an image file. The caller disposes the result. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error(`Cannot decode an image of ${bytes.length} bytes`);
  return image;
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/**
 * Calls `draw` on a white canvas of `size` whole pixels and returns the result, which the caller
 * disposes. Not reentrant: render the images that `draw` needs before this call.
 */
export function renderImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = getSurface(size);
  const canvas = surface.getCanvas();
  const bounds = Skia.XYWHRect(0, 0, size.width, size.height);
  const saveCount = canvas.save();
  try {
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    canvas.clear(Skia.Color('white'));
    draw(canvas);
  } finally {
    canvas.restoreToCount(saveCount);
  }
  surface.flush();
  const snapshot = surface.makeImageSnapshot(bounds);
  const image = snapshot.makeNonTextureImage();
  snapshot.dispose();
  if (!image) throw new Error(`Cannot read back a ${size.width} x ${size.height} Skia surface`);
  return image;
}

/** Encodes `image` as a JPEG without metadata. `quality` ranges from 1 to 100. */
export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  return image.encodeToBytes(ImageFormat.JPEG, quality);
}
