import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  OptionGridSheet,
  Row,
  SelectField,
  useSubjectOptions,
  type GridOption,
} from '@/components/ui';
import { GRADES, TERMS, type LibraryFilter } from '@/domain/library';
import { useEditions } from '@/hooks/useLibrary';

interface FilterOption<Value> extends GridOption<Value> {
  /** Replaces `label` in the closed field. */
  shortLabel?: string;
}

interface FilterFieldProps<Value> {
  label: string;
  options: FilterOption<Value>[];
  columnCount: 2 | 3;
  /** The field's share of the header's width. */
  flex?: number;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A header field that opens a grid of its options, after "All". */
function FilterField<Value extends string | number>({
  label,
  options,
  columnCount,
  flex = 1,
  value,
  onChange,
}: FilterFieldProps<Value>) {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const choices: FilterOption<Value | null>[] = [{ value: null, label: t('all') }, ...options];
  const current = choices.find((choice) => choice.value === value);

  return (
    <>
      <SelectField
        variant="header"
        flex={flex}
        paddingX={11}
        label={label}
        value={current?.shortLabel ?? current?.label ?? String(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionGridSheet
        visible={isOpen}
        title={label}
        options={choices}
        columnCount={columnCount}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface FilterProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function FilterFields({ filter, onChange }: FilterProps) {
  const { t } = useTranslation(['library', 'common']);
  const { data: editions = [] } = useEditions();
  const subjectOptions = useSubjectOptions();
  return (
    <Row gap={8} align="stretch">
      <FilterField
        label={t('common:subject')}
        flex={1.3}
        columnCount={2}
        options={subjectOptions}
        value={filter.subject}
        onChange={(subject) => onChange({ ...filter, subject })}
      />
      <FilterField
        label={t('edition')}
        columnCount={2}
        options={editions.map((edition) => ({ value: edition, label: edition }))}
        value={filter.edition}
        onChange={(edition) => onChange({ ...filter, edition })}
      />
      <FilterField
        label={t('grade')}
        columnCount={3}
        options={GRADES.map((grade) => ({
          value: grade,
          label: t(`grades.grade${grade}`),
          shortLabel: t(`shortGrades.grade${grade}`),
        }))}
        value={filter.grade}
        onChange={(grade) => onChange({ ...filter, grade })}
      />
    </Row>
  );
}

export function TermChips({ filter, onChange }: FilterProps) {
  const { t } = useTranslation(['library', 'common']);
  return (
    <ChipRow>
      {[null, ...TERMS].map((term) => (
        <Chip
          key={term ?? 'all'}
          label={term ? t(`terms.${term}`) : t('common:all')}
          selected={term === filter.term}
          onPress={() => onChange({ ...filter, term })}
        />
      ))}
    </ChipRow>
  );
}
