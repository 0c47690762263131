import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  OptionCard,
  Row,
  SelectField,
  Sheet,
  SubjectIcon,
  Text,
} from '@/components/ui';
import { GRADES, TERMS, type LibraryFilter } from '@/domain/library';
import { SUBJECTS } from '@/domain/subject';
import { useEditions } from '@/hooks/useLibrary';

interface FilterOption<Value> {
  value: Value;
  label: string;
  /** Replaces `label` in the closed field. */
  shortLabel?: string;
  leading?: ReactNode;
}

interface FilterFieldProps<Value> {
  label: string;
  options: FilterOption<Value>[];
  columnCount: number;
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
  // Leaves room for the gaps, and too little for another column.
  const columnWidth = `${100 / (columnCount + 0.5)}%` as const;
  return (
    <>
      <SelectField
        variant="header"
        flex={flex}
        gap={2}
        paddingX={11}
        label={label}
        value={current?.shortLabel ?? current?.label ?? String(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Row wrap role="radiogroup" gap={10} align="stretch">
          {choices.map((choice) => (
            <OptionCard
              key={`option-${choice.value}`}
              label={choice.label}
              selected={choice === current}
              justify={choice.leading ? 'flex-start' : 'center'}
              gap={10}
              paddingX={10}
              style={{ flexBasis: choice.value === null ? '100%' : columnWidth, flexGrow: 1 }}
              onPress={() => {
                setIsOpen(false);
                onChange(choice.value);
              }}
            >
              {choice.leading}
              <Text variant="strong">{choice.label}</Text>
            </OptionCard>
          ))}
        </Row>
      </Sheet>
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
  return (
    <Row gap={8} align="stretch">
      <FilterField
        label={t('common:subject')}
        flex={1.3}
        columnCount={2}
        options={SUBJECTS.map((subject) => ({
          value: subject,
          label: t(`common:subjects.${subject}`),
          leading: <SubjectIcon subject={subject} size={32} />,
        }))}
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
