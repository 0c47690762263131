import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TagBadge } from '@/components/mistakes/TagBadge';
import { JobStatusBadge } from '@/components/page/JobStatus';
import { Badge, Divider, Row, SelectionMark, Text, Touchable } from '@/components/ui';
import { getMastery } from '@/domain/mastery';
import { resolveTags, type Tag } from '@/domain/mistake';
import { formatMonthDay } from '@/i18n/formatDate';
import type { Mistake } from '@/services/mistakes/mistakes';
import { useIsCompactWidth } from '@/theme';

import { CropImage } from '../shared/CropImage';
import { MasteryBadge } from '../shared/MasteryBadge';

interface MistakeCardProps {
  mistake: Mistake;
  allTags: Tag[];
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (mistakeId: string) => void;
  onLongPress: (mistakeId: string) => void;
}

export const MistakeCard = memo(function MistakeCard({
  mistake,
  allTags,
  isSelected,
  onPress,
  onLongPress,
}: MistakeCardProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const tags = resolveTags(mistake.tagIds, allTags);
  const date = formatMonthDay(mistake.createdAt);
  const isCompact = useIsCompactWidth();
  const label = [
    t('detail.title', { subject: t(`common:subjects.${mistake.subject}`) }),
    ...tags.map(({ name }) => name),
    date,
    t(`mastery.${getMastery(mistake)}`),
    ...(mistake.blankHash ? [] : [t('blank.notReady')]),
  ].join(', ');
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress(mistake.id)}
      onLongPress={() => onLongPress(mistake.id)}
      gap={9}
      padding={9}
      radius="card"
      background="surface"
      shadow="card"
      borderColor={isSelected ? 'primary' : 'surface'}
      borderWidth={2}
    >
      <CropImage mistake={mistake} version="answered" minAspectRatio={1.8} />
      <Divider />
      {mistake.status !== 'done' && (
        <Row gap={8} paddingX={2}>
          <JobStatusBadge status={mistake.status} />
          <Text variant="caption" color="textMuted">
            {t('blank.notReady')}
          </Text>
        </Row>
      )}
      <Row gap={8} paddingX={2}>
        {isSelected !== undefined && <SelectionMark selected={isSelected} />}
        <Row flex={1} gap={6}>
          {tags[0] && <TagBadge tag={tags[0]} />}
          {tags.length > 1 && <Badge label={`+${tags.length - 1}`} paddingX={6} />}
          {!(isCompact && tags.length > 0) && (
            <Text variant="caption" color="textMuted" style={{ flexShrink: 0 }}>
              {date}
            </Text>
          )}
        </Row>
        <MasteryBadge state={mistake} />
      </Row>
    </Touchable>
  );
});
