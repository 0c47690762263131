import type { Size } from '@/domain/geometry';

/** A downscaled photo as RGBA bytes, before and after the closing that removes its text. */
export interface DetectionInput extends Size {
  pixels: Uint8Array;
  closedPixels: Uint8Array;
}

export interface Channels extends Size {
  /** Brightness without text, 0 to 255. */
  luma: Uint8Array;
  /** Blue minus red, which separates white paper from an equally bright desk. */
  chroma: Int16Array;
  /** 1 where the closing removed a dark stroke. */
  ink: Uint8Array;
}

const MAX_INK_BRIGHTNESS_RATIO = 0.86;

export function extractChannels(input: DetectionInput): Channels {
  const { width, height, pixels, closedPixels } = input;
  const pixelCount = width * height;
  const luma = new Uint8Array(pixelCount);
  const chroma = new Int16Array(pixelCount);
  const ink = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const red = closedPixels[offset]!;
    const green = closedPixels[offset + 1]!;
    const blue = closedPixels[offset + 2]!;
    luma[index] = (red + 2 * green + blue) >> 2;
    chroma[index] = blue - red;
    if (pixels[offset + 1]! < green * MAX_INK_BRIGHTNESS_RATIO) ink[index] = 1;
  }
  return { width, height, luma, chroma, ink };
}
