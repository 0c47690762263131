import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

interface AnimatedEntranceProps {
  /** The section's position in the staggered sequence. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades and raises its children on first mount. With Reduce Motion it only fades. */
export function AnimatedEntrance({ index = 0, style, children }: AnimatedEntranceProps) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const distance = isMotionReduced ? 0 : motion.entranceDistance;

  useEffect(() => {
    const timing = withTiming(1, {
      duration: isMotionReduced ? motion.fadeDuration : motion.entranceDuration,
      easing: Easing.out(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(withDelay(index * motion.entranceStagger, timing));
  }, [index, isMotionReduced, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
