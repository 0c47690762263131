import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getToneColors, MIN_TOUCH_SIZE, useIsCompactWidth, type ToneColors } from '@/theme';

import { Column, Row } from './Box';
import { Icon, Spinner, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_HEIGHT = 54;

const VARIANT_COLORS = {
  primary: getToneColors('solid'),
  tonal: getToneColors('primary'),
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  destructive: getToneColors('danger'),
  plain: { foreground: 'primaryText', background: 'transparent' },
  vip: getToneColors('vip'),
} satisfies Record<string, ToneColors>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Content after the label, such as a `VipBadge`. */
  trailing?: ReactNode;
  /** Shows a spinner and ignores presses. The button keeps its size. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailing,
  busy = false,
  disabled,
  ...props
}: ButtonProps) {
  const { foreground, background } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  // Beside another control in a compact row, the label needs the icon's space.
  const isIconHidden = useIsCompactWidth() && (isSmall || props.flex !== undefined);
  return (
    <Touchable
      center
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      background={background}
      radius={isSmall ? 'field' : 'button'}
      shadow={variant === 'primary' && !disabled ? 'button' : undefined}
      minHeight={isSmall ? MIN_TOUCH_SIZE : BUTTON_HEIGHT}
      minWidth={MIN_TOUCH_SIZE}
      paddingX={14}
      paddingY={6}
      {...props}
    >
      <Row gap={isSmall ? 6 : 8} style={{ opacity: busy ? 0 : 1, maxWidth: '100%' }}>
        {icon && !isIconHidden && <Icon name={icon} size={isSmall ? 17 : 20} color={foreground} />}
        <Text variant={isSmall ? 'control' : 'button'} color={foreground} align="center">
          {label}
        </Text>
        {trailing}
      </Row>
      {busy && (
        <Column center style={StyleSheet.absoluteFill}>
          <Spinner color={foreground} />
        </Column>
      )}
    </Touchable>
  );
}
