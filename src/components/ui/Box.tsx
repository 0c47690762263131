import type { Ref } from 'react';
import { View, type FlexStyle, type ViewProps, type ViewStyle } from 'react-native';

import { radii, useTheme, type ColorName, type RadiusName, type ShadowName } from '@/theme';

/** Layout and surface props. Lengths are in points; colours, radii and shadows are tokens. */
export interface BoxStyleProps {
  direction?: 'row' | 'column';
  flex?: number;
  shrink?: boolean;
  wrap?: boolean;
  align?: FlexStyle['alignItems'];
  alignSelf?: FlexStyle['alignSelf'];
  justify?: FlexStyle['justifyContent'];
  /** Centres the children on both axes. */
  center?: boolean;
  gap?: number;
  padding?: number;
  paddingX?: number;
  paddingY?: number;
  paddingTop?: number;
  paddingBottom?: number;
  width?: FlexStyle['width'];
  height?: FlexStyle['height'];
  minWidth?: number;
  minHeight?: number;
  background?: ColorName;
  borderColor?: ColorName;
  borderWidth?: number;
  dashed?: boolean;
  radius?: RadiusName;
  shadow?: ShadowName;
  /** Clips the children to the box. */
  clip?: boolean;
}

/** Splits `props` into the style that its box props describe and the remaining props. */
export function useBoxStyle<Props extends BoxStyleProps>(
  props: Props,
): [ViewStyle, Omit<Props, keyof BoxStyleProps>] {
  const { colors, shadows } = useTheme();
  const {
    direction,
    flex,
    shrink,
    wrap,
    align,
    alignSelf,
    justify,
    center,
    gap,
    padding,
    paddingX,
    paddingY,
    paddingTop,
    paddingBottom,
    width,
    height,
    minWidth,
    minHeight,
    background,
    borderColor,
    borderWidth,
    dashed,
    radius,
    shadow,
    clip,
    ...remainingProps
  } = props;
  const style: ViewStyle = {
    flexDirection: direction,
    flex,
    flexShrink: shrink ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
    alignItems: center ? 'center' : align,
    alignSelf,
    justifyContent: center ? 'center' : justify,
    gap,
    paddingLeft: paddingX ?? padding,
    paddingRight: paddingX ?? padding,
    paddingTop: paddingTop ?? paddingY ?? padding,
    paddingBottom: paddingBottom ?? paddingY ?? padding,
    width,
    height,
    minWidth,
    minHeight,
    backgroundColor: background && colors[background],
    borderColor: borderColor && colors[borderColor],
    borderWidth: borderColor && (borderWidth ?? 1),
    borderStyle: dashed ? 'dashed' : undefined,
    borderRadius: radius && radii[radius],
    overflow: clip ? 'hidden' : undefined,
    ...(shadow && shadows[shadow]),
  };
  return [style, remainingProps];
}

export interface BoxProps extends BoxStyleProps, ViewProps {
  ref?: Ref<View>;
}

/** A view that stacks its children vertically. */
export function Column({ style, ...props }: BoxProps) {
  const [boxStyle, viewProps] = useBoxStyle(props);
  return <View {...viewProps} style={[boxStyle, style]} />;
}

/** A view that lays its children out horizontally, centred on the vertical axis. */
export function Row(props: BoxProps) {
  return <Column direction="row" align="center" {...props} />;
}

export function Spacer() {
  return <Column flex={1} />;
}

export function Divider({ vertical = false }: { vertical?: boolean }) {
  return vertical ? (
    <Column width={1} alignSelf="stretch" background="border" />
  ) : (
    <Column height={1} background="border" />
  );
}
