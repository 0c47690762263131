import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SUBJECTS, type Subject } from '@/domain/subject';
import { subjectIcons } from '@/theme';

import { SubjectIcon } from './Badge';
import { Row } from './Box';
import { OptionCard } from './OptionCard';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface SubjectChoiceProps {
  value: Subject;
  onChange: (subject: Subject) => void;
}

interface SubjectSheetProps extends SubjectChoiceProps {
  visible: boolean;
  onClose: () => void;
}

export function SubjectSheet({ visible, onClose, value, onChange }: SubjectSheetProps) {
  const { t } = useTranslation('common');
  return (
    <Sheet visible={visible} onClose={onClose} title={t('subject')}>
      <Row wrap role="radiogroup" gap={10} align="stretch">
        {SUBJECTS.map((subject) => (
          <OptionCard
            key={subject}
            label={t(`subjects.${subject}`)}
            selected={subject === value}
            onPress={() => {
              onClose();
              onChange(subject);
            }}
            gap={10}
            paddingX={10}
            style={{ flexBasis: '40%', flexGrow: 1 }}
          >
            <SubjectIcon subject={subject} size={32} />
            <Text variant="strong">{t(`subjects.${subject}`)}</Text>
          </OptionCard>
        ))}
      </Row>
    </Sheet>
  );
}

/** A field in the subject's colours that opens a `SubjectSheet`. */
export function SubjectPicker({ value, onChange, flex }: SubjectChoiceProps & { flex?: number }) {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('subject')}
        value={t(`subjects.${value}`)}
        icon={subjectIcons[value]}
        tone={value}
        flex={flex}
        onPress={() => setIsOpen(true)}
      />
      <SubjectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
