import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomPanel,
  Column,
  FieldError,
  GradientHeader,
  HeaderPill,
  IconButton,
  ProgressBar,
  Screen,
} from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { recordAttempt, undoAttempt, type AttemptResult } from '@/services/mistakes/practice';
import { spacing, useScreenMargin } from '@/theme';

import { AttemptButtons } from '../shared/AttemptButtons';
import { PracticeQuestion } from './PracticeQuestion';
import { PracticeSummary } from './PracticeSummary';

const MAX_PROGRESS_SEGMENTS = 20;

interface PracticeRoundProps {
  mistakeIds: string[];
  onRepeat: (mistakeIds: string[]) => void;
  onDone: () => void;
}

/** Steps through `mistakeIds` and ends with a summary. Each attempt is saved as it is made. */
export function PracticeRound({ mistakeIds, onRepeat, onDone }: PracticeRoundProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const screenMargin = useScreenMargin();
  /** The result of each finished step, or null if it was skipped. */
  const [steps, setSteps] = useState<(AttemptResult | null)[]>([]);
  const [hasEndedEarly, setHasEndedEarly] = useState(false);
  const results = steps.filter((step) => step !== null);
  const total = mistakeIds.length;
  const mistakeId = hasEndedEarly ? undefined : mistakeIds[steps.length];

  const action = useLocalMutation(async (storage, choice: 'right' | 'wrong' | 'skip' | 'undo') => {
    if (choice === 'undo') {
      const lastStep = steps.at(-1);
      if (lastStep) await undoAttempt(storage, lastStep.attemptId);
      setSteps(steps.slice(0, -1));
      setHasEndedEarly(false);
    } else if (mistakeId) {
      const step =
        choice === 'skip' ? null : await recordAttempt(storage, mistakeId, choice === 'right');
      setSteps([...steps, step]);
    }
  });

  function applyChoice(choice: Parameters<typeof action.mutate>[0]): void {
    if (!action.isPending) action.mutate(choice);
  }

  return (
    <Screen>
      <GradientHeader
        title={t('practice.title')}
        subtitle={
          mistakeId
            ? t('practice.position', { number: steps.length + 1, total })
            : t('summary.subtitle')
        }
        onClose={mistakeId && results.length > 0 ? () => setHasEndedEarly(true) : onDone}
        actions={
          <>
            {steps.length > 0 && (
              <IconButton
                icon="corner-up-left"
                variant="header"
                label={t('common:undo')}
                onPress={() => applyChoice('undo')}
              />
            )}
            {mistakeId && (
              <HeaderPill label={t('practice.skip')} onPress={() => applyChoice('skip')} />
            )}
          </>
        }
      />
      {action.isError && (
        <Column paddingX={screenMargin} paddingTop={12}>
          <FieldError message={t('common:saveFailed')} />
        </Column>
      )}
      {mistakeId ? (
        <>
          <Column paddingX={screenMargin} paddingTop={spacing.card}>
            <ProgressBar
              label={t('practice.title')}
              value={steps.length / total}
              segmentCount={total <= MAX_PROGRESS_SEGMENTS ? total : 1}
            />
          </Column>
          <PracticeQuestion key={mistakeId} mistakeId={mistakeId} />
          <BottomPanel>
            <AttemptButtons onAttempt={(correct) => applyChoice(correct ? 'right' : 'wrong')} />
          </BottomPanel>
        </>
      ) : (
        <PracticeSummary
          results={results}
          remainingCount={total - results.length}
          onRepeat={onRepeat}
          onDone={onDone}
        />
      )}
    </Screen>
  );
}
