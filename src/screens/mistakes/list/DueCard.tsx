import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Icon, ProgressRing, Skeleton, Text } from '@/components/ui';
import { useDueSummary } from '@/hooks/usePractice';
import { MAX_BAR_FONT_SCALE, useIsCompactWidth } from '@/theme';

export function DueCard() {
  const { t } = useTranslation('mistakes');
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  const ringSize = isCompact ? 46 : 56;
  const summary = useDueSummary().data;
  if (!summary) {
    return (
      <Card padding={14}>
        <Skeleton height={ringSize} />
      </Card>
    );
  }

  const { dueCount, doneCount } = summary;
  const total = dueCount + doneCount;
  const isCaughtUp = dueCount === 0;
  const caption = total === 0 ? t('due.nothing') : t('due.done', { doneCount, total });
  return (
    <Card direction="row" align="center" gap={isCompact ? 8 : 12} padding={14}>
      <ProgressRing
        label={t('due.count', { count: dueCount })}
        value={isCaughtUp ? 1 : doneCount / total}
        size={ringSize}
      >
        {isCaughtUp ? (
          <Icon name="check" size={24} color="primaryText" />
        ) : (
          <Text variant={dueCount > 99 || isCompact ? 'control' : 'title'} allowFontScaling={false}>
            {dueCount}
          </Text>
        )}
      </ProgressRing>
      <Column flex={1}>
        <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(isCaughtUp ? 'due.caughtUp' : 'due.title')}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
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
