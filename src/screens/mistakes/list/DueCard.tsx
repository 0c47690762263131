import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Icon, ProgressRing, Skeleton, Text } from '@/components/ui';
import { useDueSummary } from '@/hooks/usePractice';

const RING_SIZE = 56;

export function DueCard() {
  const { t } = useTranslation('mistakes');
  const navigation = useNavigation();
  const summary = useDueSummary().data;
  if (!summary) {
    return (
      <Card padding={14}>
        <Skeleton height={RING_SIZE} />
      </Card>
    );
  }

  const { dueCount, doneCount } = summary;
  const total = dueCount + doneCount;
  const isCaughtUp = dueCount === 0;
  const caption = total === 0 ? t('due.nothing') : t('due.done', { doneCount, total });
  return (
    <Card direction="row" align="center" gap={12} padding={14}>
      <ProgressRing
        label={t('due.count', { count: dueCount })}
        value={isCaughtUp ? 1 : doneCount / total}
        size={RING_SIZE}
      >
        {isCaughtUp ? (
          <Icon name="check" size={24} color="primaryText" />
        ) : (
          <Text variant={dueCount > 99 ? 'control' : 'title'} allowFontScaling={false}>
            {dueCount}
          </Text>
        )}
      </ProgressRing>
      <Column flex={1}>
        <Text variant="heading">{t(isCaughtUp ? 'due.caughtUp' : 'due.title')}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
      {!isCaughtUp && (
        <Button
          size="small"
          icon="play"
          label={t('due.practise')}
          onPress={() => navigation.navigate('Practice')}
        />
      )}
    </Card>
  );
}
