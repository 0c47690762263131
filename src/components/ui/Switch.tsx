import Animated from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, motion, radii, useTheme } from '@/theme';

import { Column } from './Box';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      justify="center"
      minHeight={MIN_TOUCH_SIZE}
    >
      <Column
        width={TRACK_WIDTH}
        padding={TRACK_PADDING}
        radius="round"
        background={value ? 'primary' : 'borderStrong'}
      >
        <Animated.View
          style={{
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: radii.round,
            backgroundColor: colors.page,
            transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: motion.fadeDuration,
          }}
        />
      </Column>
    </Touchable>
  );
}
