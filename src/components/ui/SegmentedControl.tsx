import { useIsCompactWidth } from '@/theme';

import { Row, type BoxProps } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> extends BoxProps {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...props
}: SegmentedControlProps<Value>) {
  const isCompact = useIsCompactWidth();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      paddingX={4}
      radius="field"
      background="track"
      {...props}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            flex={1}
            minHeight={48}
            paddingY={4}
          >
            <Row
              center
              gap={7}
              paddingX={6}
              radius="segment"
              background={isSelected ? 'surfaceRaised' : 'transparent'}
              style={{ flexGrow: 1 }}
            >
              {option.icon && !isCompact && <Icon name={option.icon} size={16} color={color} />}
              <Text variant="control" color={color} align="center">
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
