import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, GradientHeader, Screen } from '@/components/ui';
import { useSnapshotQuery } from '@/hooks/useSnapshotQuery';
import type { ScreenProps } from '@/navigation/routes';
import { listDueMistakeIds } from '@/services/mistakes/practice';

import { PracticeRound } from './practice/PracticeRound';

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { t } = useTranslation('mistakes');
  const dueIds = useSnapshotQuery(['dueMistakeIds', route.key], (storage) =>
    listDueMistakeIds(storage, new Date()),
  );
  /** The mistakes of each round after the first. */
  const [repeatRounds, setRepeatRounds] = useState<string[][]>([]);
  const mistakeIds = repeatRounds.at(-1) ?? dueIds.data;

  if (!mistakeIds) {
    return (
      <Screen>
        <GradientHeader title={t('practice.title')} onClose={navigation.goBack} />
        {dueIds.isError && <ErrorState onRetry={dueIds.refetch} />}
      </Screen>
    );
  }
  return (
    <PracticeRound
      key={repeatRounds.length}
      mistakeIds={mistakeIds}
      onRepeat={(wrongIds) => setRepeatRounds([...repeatRounds, wrongIds])}
      onDone={navigation.goBack}
    />
  );
}
