import type { ReactNode } from 'react';

import { Column, Row, Switch, Text } from '@/components/ui';

interface VersionSwitchProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A preview at the leading edge. */
  children?: ReactNode;
}

/** A row that switches a question between its blank and its answered crop. */
export function VersionSwitch({ label, hint, value, onChange, children }: VersionSwitchProps) {
  return (
    <Row gap={12}>
      {children}
      <Column flex={1}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </Column>
      <Switch label={label} value={value} onChange={onChange} />
    </Row>
  );
}
