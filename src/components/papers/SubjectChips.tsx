import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import type { Subject } from '@/domain/subject';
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
