import { useTranslation } from 'react-i18next';

import { StatusBanner } from '@/components/ui';
import { rotateSize } from '@/imaging/quad';
import type { DraftSheet } from '@/services/scans/draft';

/** Suggests splitting a landscape photo, because a whole A3 sheet prints at half size. */
export function SplitHint({ sheet, onSplit }: { sheet: DraftSheet; onSplit: () => void }) {
  const { t } = useTranslation('scan');
  // The photo's proportions, not the outline's: the hint must not come and go with a drag.
  const { width, height } = rotateSize(sheet, sheet.rotation);
  if (width <= height || sheet.dividers.length > 0 || sheet.mode === 'mistake') return null;
  return (
    <StatusBanner
      tone="info"
      icon="columns"
      message={t('splitHint.message')}
      action={{ label: t('splitHint.action'), onPress: onSplit }}
    />
  );
}
