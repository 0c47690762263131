import { useTranslation } from 'react-i18next';

import { Chip, Column, FieldLabel, Row } from '@/components/ui';
import { SUBJECTS, type Subject } from '@/domain/subject';
import { subjectIcons } from '@/theme';

interface SubjectChipsProps {
  subjects: readonly Subject[];
  value: Subject | null;
  /** Receives null when the selected chip is pressed again. */
  onChange: (subject: Subject | null) => void;
}

export function SubjectChips({ subjects, value, onChange }: SubjectChipsProps) {
  const { t } = useTranslation('common');
  return subjects.map((subject) => (
    <Chip
      key={subject}
      label={t(`subjects.${subject}`)}
      icon={subjectIcons[subject]}
      iconColor={subject}
      selected={subject === value}
      onPress={() => onChange(subject === value ? null : subject)}
    />
  ));
}

interface SubjectChipFieldProps extends Omit<SubjectChipsProps, 'subjects'> {
  label: string;
}

/** Every subject as a chip, for a form. */
export function SubjectChipField({ label, ...props }: SubjectChipFieldProps) {
  return (
    <Column gap={2}>
      <FieldLabel>{label}</FieldLabel>
      <Row wrap style={{ columnGap: 8 }}>
        <SubjectChips subjects={SUBJECTS} {...props} />
      </Row>
    </Column>
  );
}
