import { useTranslation } from 'react-i18next';

import { Icon, Spacer, SubjectIcon, Text, Touchable } from '@/components/ui';
import type { NotebookSection } from '@/services/mistakes/mistakes';
import { MIN_TOUCH_SIZE } from '@/theme';

interface SubjectHeaderProps {
  section: NotebookSection;
  selectedCount: number;
  onPress: () => void;
}

export function SubjectHeader({ section, selectedCount, onPress }: SubjectHeaderProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const { subject, count, isCollapsed } = section;
  const name = t(`common:subjects.${subject}`);
  return (
    <Touchable
      aria-label={`${name}, ${t('count', { count })}`}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      direction="row"
      align="center"
      gap={9}
      minHeight={MIN_TOUCH_SIZE}
    >
      <SubjectIcon subject={subject} size={28} />
      <Text variant="heading">{name}</Text>
      <Text variant="control" color="textMuted">
        {count}
      </Text>
      <Spacer />
      {selectedCount > 0 && (
        <Text variant="label" color="primaryText">
          {t('selection.count', { count: selectedCount })}
        </Text>
      )}
      <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} color="textMuted" />
    </Touchable>
  );
}
