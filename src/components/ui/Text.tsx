import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '@/theme';

const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  flex?: number;
  underline?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  flex,
  underline,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        {
          color: colors[color],
          textAlign: align,
          flex,
          flexShrink: 1,
          textDecorationLine: underline ? 'underline' : undefined,
        },
        style,
      ]}
    />
  );
}
