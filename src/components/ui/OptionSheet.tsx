import type { ReactNode } from 'react';

import { Column } from './Box';
import { ListRow } from './Card';
import type { IconName } from './Icon';
import { SelectionMark } from './OptionCard';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  /** The current choice, which makes the rows radio buttons. Omit it for a menu of actions. */
  value?: Value;
  /** Called after `onClose`, so that it can open another sheet. */
  onSelect: (value: Value) => void;
  /** Content under the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isPicker = value !== undefined;
  return (
    <Sheet {...sheetProps}>
      <Column role={isPicker ? 'radiogroup' : undefined}>
        {options.map(({ value: optionValue, label, description, trailing, ...rowProps }) => (
          <ListRow
            key={String(optionValue)}
            {...rowProps}
            title={label}
            subtitle={description}
            selected={isPicker ? optionValue === value : undefined}
            trailing={trailing ?? (isPicker && <SelectionMark selected={optionValue === value} />)}
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </Column>
      {children}
    </Sheet>
  );
}
