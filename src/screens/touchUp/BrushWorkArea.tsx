import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createViewportFrame } from '@/components/page/MeasuredArea';
import { useZoom } from '@/components/page/useZoom';
import { Column, HeaderPill, IconButton, Row } from '@/components/ui';
import type { Rectangle, Size } from '@/domain/geometry';
import { startStroke, type Brush, type Stroke } from '@/domain/touchUp';
import {
  constrainViewport,
  focusViewport,
  getFittedViewport,
  zoomViewport,
} from '@/domain/viewport';
import type { BrushImages } from '@/hooks/useBrushImages';
import { getImageSize } from '@/imaging/canvas';
import { spacing } from '@/theme';

import { BrushCanvas } from './BrushCanvas';
import { Minimap } from './Minimap';
import { SpotStepper } from './SpotStepper';
import { useDrawingGesture } from './useDrawingGesture';
import type { SpotReview } from './useSpotReview';

/** The whole page fits between the two rows of floating controls. */
const CONTROL_ROW_HEIGHT = 60;
const BUTTON_ZOOM_FACTOR = 3;
const FLOATING_CONTROL_PROPS = {
  variant: 'neutral',
  background: 'surface',
  borderColor: 'border',
  shadow: 'card',
} as const;
/** How the page shifts when a screen reader moves the view in each direction. */
const MOVE_OFFSETS = { left: [1, 0], right: [-1, 0], up: [0, 1], down: [0, -1] } as const;
const DIRECTIONS = ['left', 'right', 'up', 'down'] as const;

interface BrushWorkAreaProps {
  container: Size;
  images: BrushImages;
  previewHash: string;
  brush: Brush;
  strokes: Stroke[];
  onStroke: (stroke: Stroke) => void;
  spotReview: SpotReview;
}

/** The zoomable canvas and the controls that float over it. */
export function BrushWorkArea({
  container,
  images,
  previewHash,
  brush,
  strokes,
  onStroke,
  spotReview,
}: BrushWorkAreaProps) {
  const { t } = useTranslation('result');
  const frame = createViewportFrame(container, getImageSize(images.processed), CONTROL_ROW_HEIGHT);
  const zoom = useZoom(frame, 2);
  const { viewport } = zoom;
  const drawing = useDrawingGesture(zoom, brush, strokes, onStroke);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const center = { x: container.width / 2, y: container.height / 2 };
  const spot = spotReview.index === null ? undefined : spotReview.spots[spotReview.index];

  const showRegion = useEffectEvent((region: Rectangle | undefined) =>
    zoom.animateTo(region ? focusViewport(region, frame) : getFittedViewport(frame)),
  );
  useEffect(() => showRegion(spot), [spot]);

  function handleAccessibilityAction(actionName: string): void {
    const direction = DIRECTIONS.find((name) => name === actionName);
    const { scale, x, y } = viewport.get();
    if (!direction) return onStroke(startStroke(brush, center, viewport.get(), frame.page));
    const [stepX, stepY] = MOVE_OFFSETS[direction];
    const moved = { scale, x: x + stepX * brush.size, y: y + stepY * brush.size };
    viewport.set(constrainViewport(moved, frame));
  }

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(drawing.gesture, zoom.gesture)}>
        <Column
          accessible
          role="img"
          aria-label={t('touchUp.canvas')}
          accessibilityActions={[
            { name: 'draw', label: t('touchUp.brushCenter') },
            ...DIRECTIONS.map((name) => ({ name, label: t(`touchUp.move.${name}`) })),
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            handleAccessibilityAction(nativeEvent.actionName)
          }
        >
          <BrushCanvas
            zoom={zoom}
            drawing={drawing}
            images={images}
            strokes={strokes}
            brushSize={brush.size}
            spot={spot}
            showsOriginal={showsOriginal}
          />
        </Column>
      </GestureDetector>
      <Row align="flex-start" justify="space-between" style={[styles.overlay, { top: 10 }]}>
        {zoom.isZoomed ? (
          <Minimap zoom={zoom} imageHash={previewHash} />
        ) : (
          <IconButton
            {...FLOATING_CONTROL_PROPS}
            icon="zoom-in"
            label={t('touchUp.zoomIn')}
            onPress={() =>
              zoom.animateTo(zoomViewport(viewport.get(), center, BUTTON_ZOOM_FACTOR, frame))
            }
          />
        )}
        <HeaderPill
          {...FLOATING_CONTROL_PROPS}
          icon="eye"
          label={t('touchUp.holdForOriginal')}
          onPressIn={() => setShowsOriginal(true)}
          onPressOut={() => setShowsOriginal(false)}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => setShowsOriginal(!showsOriginal)}
        />
      </Row>
      <Row justify="center" style={[styles.overlay, { bottom: 8 }]}>
        <SpotStepper review={spotReview} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'box-none',
  },
});
