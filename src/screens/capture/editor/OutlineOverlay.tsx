import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Rectangle, Size } from '@/domain/geometry';
import { FULL_FRAME, mapQuad } from '@/imaging/quad';
import { getDividerEnds } from '@/imaging/splitSheet';
import { useTheme } from '@/theme';

import { createLinePath, createQuadPath } from '../outlinePaths';
import { toViewPoint, type Outline } from './editorGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface OutlineOverlayProps {
  outline: SharedValue<Outline>;
  /** The photo's position within `size`. */
  bounds: Rectangle;
  size: Size;
}

/** Draws the page's sides and dividers, and dims the rest of the photo. */
export function OutlineOverlay({ outline, bounds, size }: OutlineOverlayProps) {
  const { colors } = useTheme();
  const photoPath = createQuadPath(mapQuad(FULL_FRAME, (corner) => toViewPoint(corner, bounds)));
  const dimmingProps = useAnimatedProps(() => {
    const corners = mapQuad(outline.get().corners, (corner) => toViewPoint(corner, bounds));
    return { d: photoPath + createQuadPath(corners) };
  });
  const lineProps = useAnimatedProps(() => {
    const corners = mapQuad(outline.get().corners, (corner) => toViewPoint(corner, bounds));
    const dividerPaths = outline
      .get()
      .dividers.map((position) => createLinePath(getDividerEnds(corners, position)));
    return { d: createQuadPath(corners) + dividerPaths.join('') };
  });
  return (
    <Svg {...size} style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <AnimatedPath
        animatedProps={dimmingProps}
        fill={colors.scrim}
        fillOpacity={0.5}
        fillRule="evenodd"
      />
      <AnimatedPath
        animatedProps={lineProps}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
