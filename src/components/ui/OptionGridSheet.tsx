import type { ReactNode } from 'react';

import { useIsCompactWidth } from '@/theme';

import { Row } from './Box';
import { OptionCard } from './OptionCard';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface GridOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface OptionGridSheetProps<Value> extends Omit<SheetProps, 'children'> {
  /** An option whose value is null takes a whole row. */
  options: readonly GridOption<Value>[];
  /** At a compact width, the grid has one column fewer. */
  columnCount: 2 | 3;
  value: Value;
  onSelect: (value: Value) => void;
}

/** Chooses one of many short options. */
export function OptionGridSheet<Value extends string | number | null>({
  options,
  columnCount,
  value,
  onSelect,
  ...sheetProps
}: OptionGridSheetProps<Value>) {
  const shownColumnCount = useIsCompactWidth() ? columnCount - 1 : columnCount;
  // Leaves room for the gaps, and too little for another column.
  const columnWidth = `${100 / (shownColumnCount + 0.5)}%` as const;
  return (
    <Sheet {...sheetProps}>
      <Row wrap role="radiogroup" gap={10} align="stretch">
        {options.map((option) => (
          <OptionCard
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            justify={option.leading ? 'flex-start' : 'center'}
            gap={10}
            paddingX={10}
            style={{ flexBasis: option.value === null ? '100%' : columnWidth, flexGrow: 1 }}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          >
            {option.leading}
            <Text variant="strong">{option.label}</Text>
          </OptionCard>
        ))}
      </Row>
    </Sheet>
  );
}
