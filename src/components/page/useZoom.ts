import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  constrainViewport,
  getFittedViewport,
  zoomViewport,
  type Viewport,
  type ViewportFrame,
} from '@/domain/viewport';

const DOUBLE_TAP_ZOOM = 2.5;
const ZOOM_DURATION_MS = 280;

export interface Zoom {
  frame: ViewportFrame;
  viewport: SharedValue<Viewport>;
  isZoomed: boolean;
  /** Pinch and pan. Attach gestures to the container, which does not move. */
  gesture: ComposedGesture;
  doubleTapGesture: TapGesture;
  animateTo(viewport: Viewport): void;
}

/** Zooms and pans a page. `panPointerCount` is 2 where one finger draws. */
export function useZoom(frame: ViewportFrame, panPointerCount: 1 | 2 = 1): Zoom {
  const fittedViewport = getFittedViewport(frame);
  const viewport = useSharedValue(fittedViewport);
  const [isZoomed, setIsZoomed] = useState(false);

  const { x: fittedX, y: fittedY } = fittedViewport;
  useEffect(() => viewport.set({ scale: 1, x: fittedX, y: fittedY }), [viewport, fittedX, fittedY]);

  useAnimatedReaction(
    () => viewport.get().scale > 1.01,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  function animateTo({ scale, x, y }: Viewport): void {
    'worklet';
    viewport.set(withTiming({ scale, x, y }, { duration: ZOOM_DURATION_MS }));
  }

  // The pinch event's own focal point jumps to the remaining finger when the other one lifts.
  const pinchCenter = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      pinchCenter.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      viewport.set(zoomViewport(viewport.get(), pinchCenter.get(), scaleChange, frame));
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed || panPointerCount === 2)
    .minPointers(panPointerCount)
    .averageTouches(true)
    .onChange((event) => {
      const { scale, x, y } = viewport.get();
      viewport.set(constrainViewport({ scale, x: x + event.changeX, y: y + event.changeY }, frame));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const zoomedViewport = zoomViewport(viewport.get(), { x, y }, DOUBLE_TAP_ZOOM, frame);
      animateTo(isZoomed ? fittedViewport : zoomedViewport);
    });

  const gesture = Gesture.Simultaneous(pinch, pan);
  return { frame, viewport, isZoomed, gesture, doubleTapGesture, animateTo };
}
