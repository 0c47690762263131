import { useTranslation } from 'react-i18next';

import { GradientHeader, HeaderPill } from '@/components/ui';
import { MAX_MISTAKES_PER_PDF, type MistakeFilter } from '@/domain/mistake';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listMistakeReferences, type MistakeReference } from '@/services/mistakes/mistakes';

interface SelectionHeaderProps {
  selectedCount: number;
  filter: MistakeFilter;
  onSelect: (mistakes: MistakeReference[]) => void;
  onClose: () => void;
}

/** "Select all" takes every mistake that matches `filter`, loaded or not. */
export function SelectionHeader({
  selectedCount,
  filter,
  onSelect,
  onClose,
}: SelectionHeaderProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const matches = useLocalQuery(['mistakeReferences', filter], (workspace) =>
    listMistakeReferences(workspace, filter),
  ).data;
  const isComplete = selectedCount > 0 && selectedCount === matches?.length;
  return (
    <GradientHeader
      title={
        selectedCount === 0 ? t('selection.start') : t('selection.count', { count: selectedCount })
      }
      subtitle={t('selection.limit', { limit: MAX_MISTAKES_PER_PDF })}
      onClose={onClose}
      actions={
        <HeaderPill
          label={t(isComplete ? 'common:clear' : 'common:selectAll')}
          disabled={!matches}
          onPress={() => onSelect(matches && !isComplete ? matches : [])}
        />
      }
    />
  );
}
