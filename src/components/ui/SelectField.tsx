import {
  getToneColors,
  MAX_BAR_FONT_SCALE,
  maxFontScales,
  useIsCompactWidth,
  type Tone,
  type ToneColors,
} from '@/theme';

import { Column, Row } from './Box';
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
  const isCompact = useIsCompactWidth();
  const { foreground, background } = isOnHeader ? HEADER_COLORS : getToneColors(tone);
  const chevron = <Icon name="chevron-down" size={17} color={foreground} />;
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
      {icon && !isCompact && <Icon name={icon} size={17} color={foreground} />}
      <Column shrink style={{ flexGrow: 1 }}>
        {isOnHeader && (
          <Row justify="space-between">
            <Text variant="tool" color={foreground} numberOfLines={1}>
              {label}
            </Text>
            {chevron}
          </Row>
        )}
        <Text
          variant="strong"
          color={tone === 'neutral' && !isOnHeader ? 'text' : foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={isOnHeader ? MAX_BAR_FONT_SCALE : maxFontScales.control}
        >
          {value}
        </Text>
      </Column>
      {!isOnHeader && chevron}
    </Touchable>
  );
}
