import { useEffect } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Zoom } from '@/components/page/useZoom';
import type { Point } from '@/domain/geometry';
import { extendStroke, startStroke, type Brush, type Stroke } from '@/domain/touchUp';

export interface Drawing {
  gesture: ManualGesture;
  /** The stroke under the finger. It stays until React has rendered it among `strokes`. */
  activeStroke: SharedValue<Stroke | null>;
  /** The finger's position in the container while it draws. */
  cursor: SharedValue<Point | null>;
}

/** Records one-finger strokes on the UI thread. A second finger cancels the stroke, and zooms. */
export function useDrawingGesture(
  { viewport, frame }: Zoom,
  brush: Brush,
  strokes: Stroke[],
  onStroke: (stroke: Stroke) => void,
): Drawing {
  const activeStroke = useSharedValue<Stroke | null>(null);
  const cursor = useSharedValue<Point | null>(null);

  useEffect(() => {
    if (!cursor.get()) activeStroke.set(null);
  }, [activeStroke, cursor, strokes]);

  function cancelStroke(): void {
    'worklet';
    cursor.set(null);
    activeStroke.set(null);
  }

  const gesture = Gesture.Manual()
    .onTouchesDown(({ allTouches: [touch], numberOfTouches }) => {
      if (!touch || numberOfTouches > 1) return cancelStroke();
      cursor.set({ x: touch.x, y: touch.y });
      activeStroke.set(startStroke(brush, touch, viewport.get(), frame.page));
    })
    .onTouchesMove(({ allTouches: [touch] }) => {
      const stroke = activeStroke.get();
      if (!touch || !stroke || !cursor.get()) return;
      cursor.set({ x: touch.x, y: touch.y });
      activeStroke.set(extendStroke(stroke, touch, viewport.get(), frame.page));
    })
    .onTouchesUp(({ numberOfTouches }, stateManager) => {
      const stroke = activeStroke.get();
      if (stroke && cursor.get()) scheduleOnRN(onStroke, stroke);
      cursor.set(null);
      if (numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled(() => {
      if (cursor.get()) cancelStroke();
    });

  return { gesture, activeStroke, cursor };
}
