import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, type IconName } from '@/components/ui';
import type { WordPage } from '@/services/word/wordPages';
import type { ColorName } from '@/theme';

const STATUS_ICONS: Partial<Record<WordPage['status'], { icon: IconName; iconColor: ColorName }>> =
  {
    pending: { icon: 'clock', iconColor: 'warning' },
    processing: { icon: 'loader', iconColor: 'info' },
    failed: { icon: 'alert-circle', iconColor: 'danger' },
    noText: { icon: 'slash', iconColor: 'warning' },
  };

interface PageChipsProps {
  wordPages: WordPage[];
  selectedId: string;
  onSelect: (pageId: string) => void;
}

export function PageChips({ wordPages, selectedId, onSelect }: PageChipsProps) {
  const { t } = useTranslation('common');
  if (wordPages.length < 2) return null;
  return (
    <Column paddingTop={6}>
      <ChipRow>
        {wordPages.map(({ page, status }) => (
          <Chip
            key={page.id}
            {...STATUS_ICONS[status]}
            label={t('pageNumber', { number: page.index + 1 })}
            selected={page.id === selectedId}
            onPress={() => onSelect(page.id)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
