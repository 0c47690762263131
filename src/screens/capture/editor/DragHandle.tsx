import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Column } from '@/components/ui';
import type { Rectangle } from '@/domain/geometry';
import { MIN_TOUCH_SIZE } from '@/theme';

import {
  dragHandle,
  getHandleSegment,
  toViewPoint,
  type Handle,
  type Outline,
} from './editorGeometry';

/** One screen-reader action moves a handle by this fraction of the photo. */
const STEP = 0.02;
const STEP_OFFSETS = {
  left: { x: -STEP, y: 0 },
  right: { x: STEP, y: 0 },
  up: { x: 0, y: -STEP },
  down: { x: 0, y: STEP },
};
type Direction = keyof typeof STEP_OFFSETS;

const KNOB_SIZES = {
  corner: { width: 26, height: 26 },
  side: { width: 32, height: 11 },
  divider: { width: 44, height: 18 },
};

function listDirections({ kind, index }: Handle): Direction[] {
  if (kind === 'corner') return ['left', 'right', 'up', 'down'];
  return kind === 'side' && index % 2 === 0 ? ['up', 'down'] : ['left', 'right'];
}

function playGrabHaptic(): void {
  void Haptics.selectionAsync();
}

interface DragHandleProps {
  handle: Handle;
  label: string;
  outline: SharedValue<Outline>;
  activeHandle: SharedValue<Handle | null>;
  bounds: Rectangle;
  onChange: (outline: Outline) => void;
}

export function DragHandle({
  handle,
  label,
  outline,
  activeHandle,
  bounds,
  onChange,
}: DragHandleProps) {
  const { t } = useTranslation('scan');
  // Null unless this handle is being dragged. One handle moves at a time.
  const startOutline = useSharedValue<Outline | null>(null);

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      if (activeHandle.get()) return;
      startOutline.set(outline.get());
      activeHandle.set(handle);
      scheduleOnRN(playGrabHaptic);
    })
    .onUpdate(({ translationX, translationY }) => {
      const start = startOutline.get();
      const offset = { x: translationX / bounds.width, y: translationY / bounds.height };
      const dragged = start && dragHandle(start, handle, offset);
      if (dragged) outline.set(dragged);
    })
    .onFinalize(() => {
      const start = startOutline.get();
      if (!start) return;
      startOutline.set(null);
      activeHandle.set(null);
      if (outline.get() !== start) scheduleOnRN(onChange, outline.get());
    });

  const positionStyle = useAnimatedStyle(() => {
    const segment = getHandleSegment(outline.get(), handle);
    const start = toViewPoint(segment[0], bounds);
    const end = toViewPoint(segment[1], bounds);
    return {
      transform: [
        { translateX: (start.x + end.x - MIN_TOUCH_SIZE) / 2 },
        { translateY: (start.y + end.y - MIN_TOUCH_SIZE) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(3)}rad` },
      ],
    };
  });
  const haloStyle = useAnimatedStyle(() => ({ opacity: startOutline.get() ? 0.35 : 0 }));

  function moveByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const moved = dragHandle(
      outline.get(),
      handle,
      STEP_OFFSETS[nativeEvent.actionName as Direction],
    );
    if (moved) onChange(moved);
  }

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={listDirections(handle).map((name) => ({
          name,
          label: t(`move.${name}`),
        }))}
        onAccessibilityAction={moveByStep}
        style={[styles.target, positionStyle]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
          <Column flex={1} radius="round" background="primary" />
        </Animated.View>
        <Column
          {...KNOB_SIZES[handle.kind]}
          radius="round"
          background="onOverlay"
          borderColor="primary"
          borderWidth={handle.kind === 'side' ? 2 : 3}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
