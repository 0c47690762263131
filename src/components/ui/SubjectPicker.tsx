import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SUBJECTS, type Subject } from '@/domain/subject';
import { subjectIcons } from '@/theme';

import { SubjectIcon } from './Badge';
import { OptionGridSheet, type GridOption } from './OptionGridSheet';
import { SelectField } from './SelectField';

export function useSubjectOptions(): GridOption<Subject>[] {
  const { t } = useTranslation('common');
  return SUBJECTS.map((subject) => ({
    value: subject,
    label: t(`subjects.${subject}`),
    leading: <SubjectIcon subject={subject} size={32} />,
  }));
}

interface SubjectPickerProps {
  value: Subject;
  onChange: (subject: Subject) => void;
  flex?: number;
}

/** A field in the subject's colours that opens a grid of the subjects. */
export function SubjectPicker({ value, onChange, flex }: SubjectPickerProps) {
  const { t } = useTranslation('common');
  const options = useSubjectOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        shrink
        label={t('subject')}
        value={t(`subjects.${value}`)}
        icon={subjectIcons[value]}
        tone={value}
        flex={flex}
        onPress={() => setIsOpen(true)}
      />
      <OptionGridSheet
        visible={isOpen}
        title={t('subject')}
        options={options}
        columnCount={2}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
