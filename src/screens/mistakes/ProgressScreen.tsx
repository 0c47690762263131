import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AnimatedEntrance,
  BottomPanel,
  Button,
  ErrorState,
  GradientHeader,
  HeaderPill,
  OptionSheet,
  Screen,
  ScrollBody,
  SkeletonList,
  StatRow,
} from '@/components/ui';
import { useDueSummary, useProgress } from '@/hooks/usePractice';
import { formatMonthDay } from '@/i18n/formatDate';
import type { ScreenProps } from '@/navigation/routes';
import type { Progress } from '@/services/mistakes/practice';
import { spacing } from '@/theme';

import { AttemptChart } from './progress/AttemptChart';
import { SubjectMasteryCard } from './progress/SubjectMasteryCard';

const PERIOD_DAY_COUNTS = [7, 30] as const;

function PeriodStats({ progress: { days, newlyMasteredCount } }: { progress: Progress }) {
  const { t } = useTranslation('mistakes');
  const rightCount = days.reduce((sum, day) => sum + day.rightCount, 0);
  const attemptCount = days.reduce((sum, day) => sum + day.wrongCount, rightCount);
  return (
    <StatRow
      stats={[
        { label: t('progress.attempts'), value: attemptCount },
        {
          label: t('progress.rightRate'),
          value: attemptCount === 0 ? '–' : `${Math.round((100 * rightCount) / attemptCount)}%`,
        },
        { label: t('mastery.mastered'), value: `+${newlyMasteredCount}`, color: 'primaryText' },
      ]}
    />
  );
}

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>) {
  const { t } = useTranslation('mistakes');
  const insets = useSafeAreaInsets();
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const query = useProgress(dayCount);
  const progress = query.data;
  const dueCount = useDueSummary().data?.dueCount ?? 0;
  const firstDay = progress?.days[0];
  const lastDay = progress?.days.at(-1);
  return (
    <Screen>
      <GradientHeader
        title={t('progress.title')}
        subtitle={
          firstDay &&
          lastDay &&
          `${formatMonthDay(firstDay.date)} – ${formatMonthDay(lastDay.date)}`
        }
        onBack={navigation.goBack}
        actions={
          <HeaderPill
            label={t('progress.lastDays', { dayCount })}
            trailingIcon="chevron-down"
            onPress={() => setIsPeriodSheetOpen(true)}
          />
        }
        overlap={progress && <PeriodStats progress={progress} />}
      />
      {query.isError ? (
        <ErrorState onRetry={query.refetch} />
      ) : (
        <ScrollBody
          contentContainerStyle={{
            paddingTop: spacing.betweenCards,
            paddingBottom: spacing.card + (dueCount > 0 ? 0 : insets.bottom),
          }}
        >
          {progress ? (
            <>
              <AnimatedEntrance>
                <AttemptChart days={progress.days} />
              </AnimatedEntrance>
              <AnimatedEntrance index={1}>
                <SubjectMasteryCard subjects={progress.subjects} />
              </AnimatedEntrance>
            </>
          ) : (
            <SkeletonList rowCount={2} rowHeight={230} />
          )}
        </ScrollBody>
      )}
      {dueCount > 0 && (
        <BottomPanel>
          <Button
            icon="play"
            label={t('progress.practise', { count: dueCount })}
            onPress={() => navigation.navigate('Practice')}
          />
        </BottomPanel>
      )}
      <OptionSheet
        visible={isPeriodSheetOpen}
        title={t('progress.period')}
        value={dayCount}
        options={PERIOD_DAY_COUNTS.map((value) => ({
          value,
          label: t('progress.lastDays', { dayCount: value }),
        }))}
        onSelect={setDayCount}
        onClose={() => setIsPeriodSheetOpen(false)}
      />
    </Screen>
  );
}
