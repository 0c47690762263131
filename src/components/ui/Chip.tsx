import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { MIN_TOUCH_SIZE, useScreenMargin, type ColorName } from '@/theme';

import { Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  selected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
}

/** A filter or a tag. `dashed` marks a chip that adds something. */
export function Chip({
  label,
  selected,
  icon,
  iconColor,
  trailingIcon,
  dashed,
  ...props
}: ChipProps) {
  const idleColor = dashed ? 'primaryText' : 'textSecondary';
  const idleBorderColor = dashed ? 'borderStrong' : 'border';
  const color = selected ? 'background' : idleColor;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      justify="center"
      minHeight={MIN_TOUCH_SIZE}
      {...props}
    >
      <Row
        center
        gap={6}
        minHeight={36}
        minWidth={MIN_TOUCH_SIZE}
        paddingX={13}
        radius="round"
        dashed={dashed}
        background={selected ? 'text' : 'surface'}
        borderColor={selected ? 'text' : idleBorderColor}
      >
        {icon && <Icon name={icon} size={15} color={selected ? color : (iconColor ?? color)} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Extends the row over the screen margins of a padded parent. */
  bleed?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A horizontally scrolling row whose first chip aligns with the screen margin. */
export function ChipRow({ bleed = false, ref, children }: ChipRowProps) {
  const screenMargin = useScreenMargin();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: bleed ? -screenMargin : 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: screenMargin }}
    >
      {children}
    </ScrollView>
  );
}
