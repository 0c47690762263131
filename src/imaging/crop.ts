import { FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Rectangle, Size } from '@/domain/geometry';

import { encodeJpeg, getImageSize, renderImage } from './canvas';
import { withDisposal } from './drawing';

const CROP_QUALITY = 90;

/** Converts `region`, given as fractions of `size`, to whole pixels inside the image. */
export function getPixelRegion(region: Rectangle, size: Size): Rectangle {
  const x = Math.min(Math.round(region.x * size.width), size.width - 1);
  const y = Math.min(Math.round(region.y * size.height), size.height - 1);
  const right = Math.min(Math.round((region.x + region.width) * size.width), size.width);
  const bottom = Math.min(Math.round((region.y + region.height) * size.height), size.height);
  return { x, y, width: Math.max(1, right - x), height: Math.max(1, bottom - y) };
}

/** Returns `region`, given as fractions of `image`, as a JPEG of `outputSize` pixels. */
export function cropToJpeg(image: SkImage, region: Rectangle, outputSize: Size): Uint8Array {
  const { x, y, width, height } = getPixelRegion(region, getImageSize(image));
  return withDisposal((track) => {
    const crop = renderImage(outputSize, (canvas) =>
      canvas.drawImageRectOptions(
        image,
        Skia.XYWHRect(x, y, width, height),
        Skia.XYWHRect(0, 0, outputSize.width, outputSize.height),
        FilterMode.Linear,
        MipmapMode.None,
      ),
    );
    return encodeJpeg(track(crop), CROP_QUALITY);
  });
}
