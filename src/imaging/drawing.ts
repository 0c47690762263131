import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

import { getImageSize, renderImage } from './canvas';

interface Disposable {
  dispose(): void;
}

/** Calls `run`, then disposes every Skia object that it passed to `track`. */
export function withDisposal<Result>(
  run: (track: <Resource extends Disposable>(resource: Resource) => Resource) => Result,
): Result {
  const resources: Disposable[] = [];
  try {
    return run((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.forEach((resource) => resource.dispose());
  }
}

/** `average` filters the pixels; `nearest` picks single ones, which preserves their histogram. */
export function resizeImage(
  image: SkImage,
  size: Size,
  sampling: 'average' | 'nearest' = 'average',
): SkImage {
  return renderImage(size, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    if (sampling === 'average') {
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
    } else {
      canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
    }
  });
}

/** Morphological closing: removes dark details narrower than twice `radius` pixels. */
export function closeImage(image: SkImage, radius: number): SkImage {
  return withDisposal((track) => {
    const dilation = track(Skia.ImageFilter.MakeDilate(radius, radius, null));
    const paint = track(Skia.Paint());
    paint.setImageFilter(track(Skia.ImageFilter.MakeErode(radius, radius, dilation)));
    return renderImage(getImageSize(image), (canvas) => canvas.drawImage(image, 0, 0, paint));
  });
}

/** Fills `size` with the SkSL `source`. Each of `images` is a child shader stretched to `size`. */
export function renderShader(
  size: Size,
  source: string,
  images: SkImage[],
  uniforms: number[] = [],
): SkImage {
  return withDisposal((track) => {
    const effect = Skia.RuntimeEffect.Make(source);
    if (!effect) throw new Error(`Cannot compile the shader: ${source}`);
    track(effect);
    const children = images.map((image) =>
      track(
        image.makeShaderOptions(
          TileMode.Clamp,
          TileMode.Clamp,
          FilterMode.Linear,
          MipmapMode.None,
          Skia.Matrix().scale(size.width / image.width(), size.height / image.height()),
        ),
      ),
    );
    const paint = track(Skia.Paint());
    paint.setShader(track(effect.makeShaderWithChildren(uniforms, children)));
    return renderImage(size, (canvas) => canvas.drawPaint(paint));
  });
}

/** Returns RGBA bytes. Use it on downscaled images only: JavaScript loops are slow on a phone. */
export function readPixels(image: SkImage): Uint8Array {
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!pixels) throw new Error(`Cannot read the pixels of a ${size.width} x ${size.height} image`);
  return pixels as Uint8Array;
}
