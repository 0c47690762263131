import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme';

import { useBoxStyle, type BoxStyleProps } from './Box';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends BoxStyleProps, Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a pressable box with pressed and disabled states. */
export function Touchable({ style, disabled, onPressIn, onPressOut, ...props }: TouchableProps) {
  const [boxStyle, pressableProps] = useBoxStyle(props);
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  const isDimmed = disabled && !props['aria-busy'];

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        boxStyle,
        {
          opacity: isDimmed ? DISABLED_OPACITY : enabledOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? motion.pressScale : 1 }],
          transitionProperty: 'transform',
          transitionDuration: motion.pressDuration,
        },
        style,
      ]}
    />
  );
}
