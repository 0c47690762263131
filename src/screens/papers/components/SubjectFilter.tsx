import { useTranslation } from 'react-i18next';

import { SubjectChips } from '@/components/papers/SubjectChips';
import { Chip, ChipRow, Column } from '@/components/ui';
import { SUBJECTS, type Subject } from '@/domain/subject';
import { usePaperTotals } from '@/hooks/usePapers';

interface SubjectFilterProps {
  value: Subject | undefined;
  onChange: (subject: Subject | undefined) => void;
}

/** The subjects that have papers come first. */
export function SubjectFilter({ value, onChange }: SubjectFilterProps) {
  const { t } = useTranslation('common');
  const usedSubjects = usePaperTotals().data?.subjects ?? [];
  return (
    <Column paddingTop={10} paddingBottom={8}>
      <ChipRow>
        <Chip label={t('all')} selected={!value} onPress={() => onChange(undefined)} />
        <SubjectChips
          subjects={[...new Set([...usedSubjects, ...SUBJECTS])]}
          value={value ?? null}
          onChange={(subject) => onChange(subject ?? undefined)}
        />
      </ChipRow>
    </Column>
  );
}
