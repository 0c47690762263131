import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Quad, Size } from '@/domain/geometry';
import { mapQuad } from '@/imaging/quad';
import { useTheme } from '@/theme';

import { createBracketPath, createQuadPath } from '../outlinePaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BRACKET_ARM_LENGTH = 26;
const FOLLOW_DURATION_MS = 260;

interface LiveOutlineProps {
  /** Fractions of `frame`. */
  corners: Quad;
  frame: Size;
  /** The preview, which the frame covers. */
  view: Size;
}

export function LiveOutline({ corners, frame, view }: LiveOutlineProps) {
  const { colors } = useTheme();
  const coordinates = useSharedValue(corners.flatMap(({ x, y }) => [x, y]));
  useEffect(() => {
    const target = corners.flatMap(({ x, y }) => [x, y]);
    coordinates.set(withTiming(target, { duration: FOLLOW_DURATION_MS }));
  }, [corners, coordinates]);

  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  function projectCorners(values: number[]): Quad {
    'worklet';
    return mapQuad(corners, (_, index) => ({
      x: view.width / 2 + (values[2 * index]! - 0.5) * frame.width * scale,
      y: view.height / 2 + (values[2 * index + 1]! - 0.5) * frame.height * scale,
    }));
  }
  const outlineProps = useAnimatedProps(() => ({
    d: createQuadPath(projectCorners(coordinates.get())),
  }));
  const bracketProps = useAnimatedProps(() => ({
    d: createBracketPath(projectCorners(coordinates.get()), BRACKET_ARM_LENGTH),
  }));

  return (
    <Svg width={view.width} height={view.height} style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={outlineProps}
        fill={colors.primary}
        fillOpacity={0.08}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <AnimatedPath
        animatedProps={bracketProps}
        fill="none"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
