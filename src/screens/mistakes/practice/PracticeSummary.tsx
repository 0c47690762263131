import { useTranslation } from 'react-i18next';

import {
  BottomPanel,
  Button,
  EmptyState,
  ProgressRing,
  ScrollBody,
  StatRow,
  Text,
} from '@/components/ui';
import type { AttemptResult } from '@/services/mistakes/practice';

interface PracticeSummaryProps {
  results: AttemptResult[];
  /** The mistakes that were skipped or not reached. */
  remainingCount: number;
  onRepeat: (mistakeIds: string[]) => void;
  onDone: () => void;
}

export function PracticeSummary({
  results,
  remainingCount,
  onRepeat,
  onDone,
}: PracticeSummaryProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const wrongIds = results.filter(({ correct }) => !correct).map(({ mistakeId }) => mistakeId);
  const rightCount = results.length - wrongIds.length;
  const masteredCount = results.filter(({ isNewlyMastered }) => isNewlyMastered).length;
  const outcome = wrongIds.length === 0 ? 'allRight' : 'someWrong';
  const score = `${rightCount}/${results.length}`;
  return (
    <>
      <ScrollBody>
        {results.length === 0 ? (
          <EmptyState
            icon="check"
            title={t(remainingCount === 0 ? 'due.caughtUp' : 'summary.allSkipped')}
            message={
              remainingCount === 0
                ? t('due.nothing')
                : t('summary.remaining', { count: remainingCount })
            }
          />
        ) : (
          <EmptyState
            title={t(`summary.${outcome}.title`)}
            message={t(`summary.${outcome}.message`)}
            illustration={
              <ProgressRing
                label={t('summary.score', { rightCount, total: results.length })}
                value={rightCount / results.length}
                size={172}
                strokeWidth={14}
              >
                <Text variant="display" allowFontScaling={false}>
                  {score}
                </Text>
                <Text variant="caption" color="textMuted" allowFontScaling={false}>
                  {t('attempt.right')}
                </Text>
              </ProgressRing>
            }
          >
            <StatRow
              stats={[
                { label: t('attempt.right'), value: rightCount },
                { label: t('attempt.wrong'), value: wrongIds.length },
                { label: t('mastery.mastered'), value: `+${masteredCount}`, color: 'primaryText' },
              ]}
            />
            {remainingCount > 0 && (
              <Text variant="caption" color="textMuted" align="center">
                {t('summary.remaining', { count: remainingCount })}
              </Text>
            )}
          </EmptyState>
        )}
      </ScrollBody>
      <BottomPanel>
        {wrongIds.length > 0 && (
          <Button
            variant="tonal"
            icon="repeat"
            label={t('summary.repeat', { count: wrongIds.length })}
            onPress={() => onRepeat(wrongIds)}
          />
        )}
        <Button label={t('common:done')} onPress={() => onDone()} />
      </BottomPanel>
    </>
  );
}
