import { getToneColors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, type ToneColors } from '@/theme';

import { Column } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  plain: { foreground: 'text', background: 'transparent' },
  header: { foreground: 'onHeader', background: 'headerControl' },
  overlay: getToneColors('overlay'),
  primary: getToneColors('solid'),
  tonal: getToneColors('primary'),
  destructive: getToneColors('danger'),
} satisfies Record<string, ToneColors>;

type Variant = keyof typeof VARIANT_COLORS;

interface LabelledControlProps extends Omit<TouchableProps, 'children'> {
  label: string;
}

interface IconButtonProps extends LabelledControlProps {
  icon: IconName;
  variant?: Variant;
  size?: number;
  /** Makes the button a toggle, shown in the tonal variant while true. */
  selected?: boolean;
}

/** A round button whose `label` is read only by screen readers. */
export function IconButton({
  icon,
  label,
  variant = 'neutral',
  size = MIN_TOUCH_SIZE,
  selected,
  ...props
}: IconButtonProps) {
  const { foreground, background } = VARIANT_COLORS[selected ? 'tonal' : variant];
  return (
    <Touchable
      center
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      width={size}
      height={size}
      radius="round"
      background={background}
      {...props}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

interface HeaderPillProps extends LabelledControlProps {
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: Variant;
}

/** A round-ended text button, by default for a gradient header. */
export function HeaderPill({
  label,
  icon,
  trailingIcon,
  variant = 'header',
  ...props
}: HeaderPillProps) {
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      center
      aria-label={label}
      direction="row"
      gap={6}
      minHeight={MIN_TOUCH_SIZE}
      paddingX={15}
      radius="round"
      background={background}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

interface ToolButtonProps extends LabelledControlProps {
  icon: IconName;
  destructive?: boolean;
}

/** An icon over a label. Tool buttons share the width of their `Row` equally. */
export function ToolButton({ icon, label, destructive = false, ...props }: ToolButtonProps) {
  return (
    <Touchable center aria-label={label} flex={1} gap={5} minHeight={52} radius="field" {...props}>
      <Icon name={icon} size={21} color={destructive ? 'danger' : 'text'} />
      <Column>
        <Text variant="tool" color={destructive ? 'danger' : 'textSecondary'} align="center">
          {label}
        </Text>
      </Column>
    </Touchable>
  );
}
