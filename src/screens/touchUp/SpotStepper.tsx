import { useTranslation } from 'react-i18next';

import { SpotsButton } from '@/components/page/SpotsBanner';
import { IconButton, Row, Text } from '@/components/ui';

import type { SpotReview } from './useSpotReview';

export function SpotStepper({ review }: { review: SpotReview }) {
  const { t } = useTranslation('result');
  const { spots, index, uncheckedSpots, show } = review;

  if (index === null) {
    if (uncheckedSpots.length === 0) return null;
    return (
      <SpotsButton
        count={uncheckedSpots.length}
        onPress={() => show(spots.length - uncheckedSpots.length)}
      />
    );
  }

  const isLast = index === spots.length - 1;
  return (
    <Row gap={8} padding={4} radius="round" background="surface" borderColor="border" shadow="card">
      <IconButton
        icon="chevron-left"
        label={t('touchUp.previousSpot')}
        disabled={index === 0}
        onPress={() => show(index - 1)}
      />
      <Text variant="control" aria-live="polite" style={{ paddingHorizontal: 6 }}>
        {t('touchUp.spotPosition', { number: index + 1, total: spots.length })}
      </Text>
      <IconButton
        variant="tonal"
        icon={isLast ? 'check' : 'chevron-right'}
        label={t(isLast ? 'touchUp.closeSpots' : 'touchUp.nextSpot')}
        onPress={() => show(isLast ? null : index + 1)}
      />
    </Row>
  );
}
