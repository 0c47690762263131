import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { MAX_BAR_FONT_SCALE, spacing, useIsCompactWidth, type ColorName } from '@/theme';

import { Column, Divider, Row, type BoxProps } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card(props: BoxProps) {
  return (
    <Column background="surface" radius="card" shadow="card" padding={spacing.card} {...props} />
  );
}

/** A card of `ListRow`s with dividers between them. */
export function ListGroup({ children, ...props }: BoxProps) {
  return (
    <Card paddingY={0} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the trailing edge. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  /** Makes a pressable row a radio button. */
  selected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  destructive = false,
  disabled,
  selected,
  onPress,
}: ListRowProps) {
  // A compact row has no room for a value beside its title.
  const isValueBelow = useIsCompactWidth() && subtitle === undefined;
  const detail = isValueBelow ? value : subtitle;
  const hasChevron = onPress && !destructive && trailing === undefined;
  const content = (
    <Row gap={12} minHeight={54} paddingY={8}>
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'textSecondary'} />}
      {leading}
      <Column flex={1}>
        <Text variant="row" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {value && !isValueBelow ? (
        <Text variant="caption" color="textMuted">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

/** A summary card of figures side by side. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <Card direction="row" paddingX={4}>
      {stats.map(({ label, value, color }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider vertical />}
          <Column accessible aria-label={`${label}: ${value}`} flex={1} align="center" paddingX={4}>
            <Text variant="title" color={color}>
              {value}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

/** A section's heading, with optional content at the trailing edge. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row wrap justify="space-between" style={{ columnGap: 8 }}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}
