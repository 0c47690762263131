import { useTranslation } from 'react-i18next';

import { Icon, Row, SelectionMark, Spacer, SubjectIcon, Text, Touchable } from '@/components/ui';
import type { NotebookSection } from '@/services/mistakes/mistakes';
import { MIN_TOUCH_SIZE } from '@/theme';

import type { SelectionGroup } from './useSelection';

interface SubjectHeaderProps {
  section: NotebookSection;
  /** Null outside selection mode. */
  group: SelectionGroup | null;
  onToggleCollapsed: () => void;
}

export function SubjectHeader({ section, group, onToggleCollapsed }: SubjectHeaderProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const { subject, count, isCollapsed } = section;
  const name = t(`common:subjects.${subject}`);
  return (
    <Row gap={8}>
      <Touchable
        aria-label={`${name}, ${t('count', { count })}`}
        aria-expanded={!isCollapsed}
        onPress={onToggleCollapsed}
        direction="row"
        align="center"
        flex={1}
        gap={9}
        minHeight={MIN_TOUCH_SIZE}
      >
        <SubjectIcon subject={subject} size={28} />
        <Text variant="heading">{name}</Text>
        <Text variant="control" color="textMuted">
          {count}
        </Text>
        {!group && <Spacer />}
        <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} color="textMuted" />
      </Touchable>
      {group && (
        <Touchable
          role="checkbox"
          aria-label={t('selection.subject', { subject: name })}
          aria-checked={group.isComplete}
          onPress={group.toggle}
          direction="row"
          align="center"
          justify="flex-end"
          gap={8}
          minWidth={MIN_TOUCH_SIZE}
          minHeight={MIN_TOUCH_SIZE}
        >
          <Text variant="label" color={group.selectedCount > 0 ? 'primaryText' : 'textMuted'}>
            {group.selectedCount > 0
              ? t('selection.count', { count: group.selectedCount })
              : t('common:all')}
          </Text>
          <SelectionMark selected={group.isComplete} />
        </Touchable>
      )}
    </Row>
  );
}
