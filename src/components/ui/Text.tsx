import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { maxFontScales, typography, useTheme, type ColorName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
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
      maxFontSizeMultiplier={maxFontScales[variant]}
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
