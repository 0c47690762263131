import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import type { Stroke } from '@/domain/touchUp';

/**
 * Draws `stroke` on a canvas whose units are the pixels of an image of `imageSize`. The erase brush
 * paints white; the restore brush paints `restoreSource`, the original with its paper whitened.
 */
export function drawStroke(
  canvas: SkCanvas,
  stroke: Stroke,
  imageSize: Size,
  restoreSource: SkImage | null,
): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  stroke.points.forEach((point, index) => {
    const x = point.x * imageSize.width;
    const y = point.y * imageSize.height;
    // The zero-length first segment makes a single tap draw a dot.
    if (index === 0) builder.moveTo(x, y);
    builder.lineTo(x, y);
  });
  const path = builder.build();

  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(stroke.width * imageSize.width);
  paint.setColor(Skia.Color('white'));
  const shader =
    stroke.tool === 'restore' && restoreSource
      ? restoreSource.makeShaderOptions(
          TileMode.Clamp,
          TileMode.Clamp,
          FilterMode.Linear,
          MipmapMode.None,
        )
      : null;
  paint.setShader(shader);

  canvas.drawPath(path, paint);
  [builder, path, paint, shader].forEach((resource) => resource?.dispose());
}
