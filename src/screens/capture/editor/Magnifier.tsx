import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Column, Icon } from '@/components/ui';
import type { Rectangle, Size } from '@/domain/geometry';
import type { Sheet } from '@/domain/scan';
import { useTheme } from '@/theme';

import { SheetPhoto } from '../SheetPhoto';
import {
  getHandlePoint,
  getMagnifierCenter,
  MAGNIFIER_SIZE,
  toViewPoint,
  type Handle,
  type Outline,
} from './editorGeometry';
import { OutlineOverlay } from './OutlineOverlay';

const ZOOM = 2;
const RADIUS = MAGNIFIER_SIZE / 2;

interface MagnifierProps {
  sheet: Sheet;
  outline: SharedValue<Outline>;
  activeHandle: SharedValue<Handle | null>;
  bounds: Rectangle;
  container: Size;
}

/** Shows what the finger covers while it drags a handle. */
export function Magnifier({ sheet, outline, activeHandle, bounds, container }: MagnifierProps) {
  const { colors } = useTheme();
  const zoomedSize = { width: bounds.width * ZOOM, height: bounds.height * ZOOM };
  const zoomedBounds = { x: 0, y: 0, ...zoomedSize };
  const focus = useDerivedValue(() => {
    const handle = activeHandle.get();
    return handle ? getHandlePoint(outline.get(), handle) : { x: 0, y: 0 };
  });
  const lensStyle = useAnimatedStyle(() => {
    const { x, y } = getMagnifierCenter(toViewPoint(focus.get(), bounds), container);
    return {
      opacity: activeHandle.get() ? 1 : 0,
      transform: [{ translateX: x - RADIUS }, { translateY: y - RADIUS }],
    };
  });
  const contentStyle = useAnimatedStyle(() => {
    const { x, y } = toViewPoint(focus.get(), zoomedBounds);
    return { transform: [{ translateX: RADIUS - x }, { translateY: RADIUS - y }] };
  });

  return (
    <Animated.View
      aria-hidden
      testID="magnifier"
      style={[styles.lens, { backgroundColor: colors.background }, lensStyle]}
    >
      <Animated.View style={[zoomedSize, contentStyle]}>
        <SheetPhoto sheet={sheet} bounds={zoomedBounds} />
        <OutlineOverlay outline={outline} bounds={zoomedBounds} size={zoomedSize} />
      </Animated.View>
      <Column
        center
        radius="round"
        borderColor="onOverlay"
        borderWidth={3}
        style={StyleSheet.absoluteFill}
      >
        <Icon name="plus" size={30} color="onOverlay" />
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    borderRadius: RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
