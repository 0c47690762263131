import {
  Canvas,
  Circle,
  createPicture,
  DashPathEffect,
  FilterMode,
  Group,
  MipmapMode,
  Picture,
  Rect,
  RoundedRect,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Zoom } from '@/components/page/useZoom';
import type { Rectangle } from '@/domain/geometry';
import type { Stroke } from '@/domain/touchUp';
import type { BrushImages } from '@/hooks/useBrushImages';
import { drawStroke } from '@/imaging/brush';
import { getImageSize } from '@/imaging/canvas';
import { useTheme } from '@/theme';

import type { Drawing } from './useDrawingGesture';

const SPOT_MARGIN = 6;

interface BrushCanvasProps {
  zoom: Zoom;
  drawing: Drawing;
  images: BrushImages;
  strokes: Stroke[];
  brushSize: number;
  spot: Rectangle | undefined;
  showsOriginal: boolean;
}

/** Skia's `Image` ignores mipmaps, which makes thin print break up when the page is zoomed out. */
function MipmappedImage({ image }: { image: SkImage }) {
  const picture = useMemo(
    () =>
      createPicture((canvas) =>
        canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear),
      ),
    [image],
  );
  return <Picture picture={picture} />;
}

interface SpotOutlineProps {
  zoom: Zoom;
  spot: Rectangle;
  /** Skia's renderer has no access to the theme context. */
  color: string;
}

function SpotOutline({ zoom: { viewport, frame }, spot, color }: SpotOutlineProps) {
  const outline = useDerivedValue(() => {
    const { scale, x, y } = viewport.get();
    const pageWidth = frame.page.width * scale;
    const pageHeight = frame.page.height * scale;
    const rect = {
      x: x + spot.x * pageWidth - SPOT_MARGIN,
      y: y + spot.y * pageHeight - SPOT_MARGIN,
      width: spot.width * pageWidth + 2 * SPOT_MARGIN,
      height: spot.height * pageHeight + 2 * SPOT_MARGIN,
    };
    return { rect, rx: 10, ry: 10 };
  });
  return (
    <RoundedRect rect={outline} style="stroke" strokeWidth={2.5} color={color}>
      <DashPathEffect intervals={[9, 5]} />
    </RoundedRect>
  );
}

/** Draws the page and its strokes with `drawStroke`, the function that also renders the export. */
export function BrushCanvas({
  zoom,
  drawing: { activeStroke, cursor },
  images,
  strokes,
  brushSize,
  spot,
  showsOriginal,
}: BrushCanvasProps) {
  const { colors } = useTheme();
  const { viewport, frame } = zoom;
  const { original, processed, restoreSource } = images;
  const imageSize = useMemo(() => getImageSize(processed), [processed]);
  const bounds = { x: 0, y: 0, ...imageSize };

  const transform = useDerivedValue(() => {
    const { scale, x, y } = viewport.get();
    const pointsPerPixel = (scale * frame.page.width) / imageSize.width;
    return [{ translateX: x }, { translateY: y }, { scale: pointsPerPixel }];
  });
  const strokesPicture = useMemo(
    () =>
      createPicture((canvas) => {
        strokes.forEach((stroke) => drawStroke(canvas, stroke, imageSize, restoreSource));
      }),
    [imageSize, restoreSource, strokes],
  );
  const activePicture = useDerivedValue(() => {
    const stroke = activeStroke.get();
    return createPicture((canvas) => {
      if (stroke) drawStroke(canvas, stroke, imageSize, restoreSource);
    });
  });
  const cursorCenter = useDerivedValue(() => cursor.get() ?? { x: 0, y: 0 });
  const cursorRadius = useDerivedValue(() => (cursor.get() ? brushSize / 2 : 0));

  return (
    <Canvas style={frame.container}>
      <Group transform={transform}>
        <Group clip={bounds}>
          <MipmappedImage image={processed} />
          <Picture picture={strokesPicture} />
          <Picture picture={activePicture} />
          {showsOriginal && <MipmappedImage image={original} />}
          <Rect rect={bounds} color={colors.pageDimming} />
        </Group>
        <Rect rect={bounds} style="stroke" strokeWidth={0} color={colors.border} />
      </Group>
      {spot && <SpotOutline zoom={zoom} spot={spot} color={colors.spotOutline} />}
      <Circle c={cursorCenter} r={cursorRadius} color={colors.brand} opacity={0.2} />
      <Circle
        c={cursorCenter}
        r={cursorRadius}
        color={colors.brand}
        style="stroke"
        strokeWidth={2}
      />
    </Canvas>
  );
}
