import { useTranslation } from 'react-i18next';

import { GradientHeader, HeaderPill } from '@/components/ui';
import { MAX_MISTAKES_PER_PDF } from '@/domain/mistake';

import type { Selection } from './useSelection';

export function SelectionHeader({ selection }: { selection: Selection }) {
  const { t } = useTranslation(['mistakes', 'common']);
  const count = selection.ids.size;
  const { isComplete, isEmpty, toggle } = selection.getGroup();
  return (
    <GradientHeader
      title={count === 0 ? t('selection.start') : t('selection.count', { count })}
      subtitle={t('selection.limit', { limit: MAX_MISTAKES_PER_PDF })}
      onClose={selection.exit}
      actions={
        <HeaderPill
          label={t(isComplete ? 'common:clear' : 'common:selectAll')}
          disabled={isEmpty}
          onPress={toggle}
        />
      }
    />
  );
}
