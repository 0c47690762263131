import { getToneColors, type Tone, type ToneColors } from '@/theme';

import { Column } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const HEADER_COLORS: ToneColors = { foreground: 'onHeader', background: 'headerControl' };

interface SelectFieldProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** The text of the current choice. */
  value: string;
  icon?: IconName;
  tone?: Tone;
  /** The header variant sits on a gradient and shows its label above the value. */
  variant?: 'filled' | 'header';
}

/** Shows the current choice and opens a picker. Its accessible name is "label: value". */
export function SelectField({
  label,
  value,
  icon,
  tone = 'neutral',
  variant = 'filled',
  ...props
}: SelectFieldProps) {
  const isOnHeader = variant === 'header';
  const { foreground, background } = isOnHeader ? HEADER_COLORS : getToneColors(tone);
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      direction="row"
      align="center"
      gap={8}
      minHeight={48}
      paddingX={13}
      paddingY={6}
      radius="field"
      background={background}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={foreground} />}
      <Column shrink style={{ flexGrow: 1 }}>
        {isOnHeader && (
          <Text variant="tool" color={foreground} numberOfLines={1}>
            {label}
          </Text>
        )}
        <Text
          variant="strong"
          color={tone === 'neutral' && !isOnHeader ? 'text' : foreground}
          numberOfLines={1}
        >
          {value}
        </Text>
      </Column>
      <Icon name="chevron-down" size={17} color={foreground} />
    </Touchable>
  );
}
