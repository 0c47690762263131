import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';
import { MASTERY_STATES } from '@/domain/mastery';
import { toggleValue, type MistakeFilter } from '@/domain/mistake';

import { TagSheet } from '../tags/TagSheet';

interface FilterChipsProps {
  filter: MistakeFilter;
  onChange: (filter: MistakeFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation('mistakes');
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const tagCount = filter.tagIds.length;
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          aria-checked={undefined}
          icon="tag"
          trailingIcon="chevron-down"
          selected={tagCount > 0}
          label={tagCount > 0 ? t('tags.count', { count: tagCount }) : t('tags.title')}
          onPress={() => setIsTagSheetOpen(true)}
        />
        {MASTERY_STATES.map((mastery) => (
          <Chip
            key={mastery}
            label={t(`mastery.${mastery}`)}
            selected={filter.mastery === mastery}
            onPress={() =>
              onChange({ ...filter, mastery: filter.mastery === mastery ? null : mastery })
            }
          />
        ))}
      </ChipRow>
      {isTagSheetOpen && (
        <TagSheet
          purpose="filter"
          selectedIds={filter.tagIds}
          onToggle={(tagId) => onChange({ ...filter, tagIds: toggleValue(filter.tagIds, tagId) })}
          onClose={() => setIsTagSheetOpen(false)}
        />
      )}
    </>
  );
}
