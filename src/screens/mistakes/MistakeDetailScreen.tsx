import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AnimatedEntrance,
  BottomPanel,
  Button,
  GradientHeader,
  PageThumbnail,
  Screen,
  ScrollBody,
  useToast,
} from '@/components/ui';
import { useImageUri } from '@/hooks/useImageUri';
import { useLocalMutation, useLocalQuery } from '@/hooks/useLocalQuery';
import { formatDate } from '@/i18n/formatDate';
import type { ScreenProps } from '@/navigation/routes';
import { findSourcePaper, type Mistake } from '@/services/mistakes/mistakes';
import { listAttempts, recordAttempt, undoAttempt } from '@/services/mistakes/practice';

import { HistoryCard } from './detail/HistoryCard';
import { MistakeMenu } from './detail/MistakeMenu';
import { AnswerCard } from './shared/AnswerCard';
import { AttemptButtons } from './shared/AttemptButtons';
import { BlankStatus } from './shared/BlankStatus';
import { useCropVersion } from './shared/CropImage';
import { MistakeLoader } from './shared/MistakeLoader';
import { QuestionCard } from './shared/QuestionCard';
import { VersionSwitch } from './shared/VersionSwitch';

function RestorableQuestion({ mistake }: { mistake: Mistake }) {
  const { t } = useTranslation('mistakes');
  const [isRestored, setIsRestored] = useState(false);
  const isBlank = isRestored && mistake.blankHash !== null;
  const otherVersionUri = useImageUri(
    useCropVersion(mistake, isBlank ? 'answered' : 'blank').source,
  ).data;
  return (
    <QuestionCard mistake={mistake} version={isBlank ? 'blank' : 'answered'}>
      {mistake.blankHash ? (
        <VersionSwitch
          label={t('blank.restore')}
          hint={t(isBlank ? 'blank.turnOff' : 'blank.turnOn')}
          value={isBlank}
          onChange={setIsRestored}
        >
          <PageThumbnail uri={otherVersionUri} width={68} height={44} contentFit="contain" />
        </VersionSwitch>
      ) : (
        <BlankStatus mistake={mistake} />
      )}
    </QuestionCard>
  );
}

function MistakeDetail({ mistake }: { mistake: Mistake }) {
  const { t } = useTranslation(['mistakes', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { id, answerText, note } = mistake;
  const sourcePaper = useLocalQuery(['sourcePaper', id], (storage) =>
    findSourcePaper(storage, id),
  ).data;
  const attempts = useLocalQuery(['attempts', id], (storage) => listAttempts(storage, id)).data;
  const recording = useLocalMutation((storage, correct: boolean) =>
    recordAttempt(storage, id, correct),
  );
  const undoing = useLocalMutation(undoAttempt);

  const showFailure = () => showToast({ tone: 'error', message: t('common:saveFailed') });

  // The toast's Undo may be pressed after this screen is gone, when only the promise reports back.
  function revertAttempt(attemptId: string): void {
    undoing
      .mutateAsync(attemptId)
      .then(() => showToast({ message: t('attempt.undone') }), showFailure);
  }

  function logAttempt(correct: boolean): void {
    recording.mutateAsync(correct).then(({ attemptId, isNewlyMastered }) => {
      const message = t(correct ? 'attempt.loggedRight' : 'attempt.loggedWrong');
      showToast({
        message: isNewlyMastered ? t('attempt.loggedMastered') : message,
        action: { label: t('common:undo'), onPress: () => revertAttempt(attemptId) },
      });
    }, showFailure);
  }

  return (
    <Screen>
      <GradientHeader
        title={t('detail.title', { subject: t(`common:subjects.${mistake.subject}`) })}
        subtitle={
          sourcePaper
            ? t('detail.source', { title: sourcePaper.title })
            : t('detail.savedOn', { date: formatDate(mistake.createdAt) })
        }
        onBack={navigation.goBack}
        actions={<MistakeMenu mistake={mistake} sourcePaper={sourcePaper} />}
      />
      <ScrollBody>
        <AnimatedEntrance>
          <RestorableQuestion mistake={mistake} />
        </AnimatedEntrance>
        <AnimatedEntrance index={1}>
          {answerText || note ? (
            <AnswerCard answerText={answerText} note={note} />
          ) : (
            <Button
              variant="plain"
              icon="plus"
              dashed
              borderColor="borderStrong"
              radius="card"
              label={t('answer.add')}
              onPress={() => navigation.navigate('EditMistake', { mistakeId: id })}
            />
          )}
        </AnimatedEntrance>
        <AnimatedEntrance index={2}>
          <HistoryCard state={mistake} attempts={attempts ?? []} onUndo={revertAttempt} />
        </AnimatedEntrance>
      </ScrollBody>
      <BottomPanel>
        <AttemptButtons onAttempt={logAttempt} />
      </BottomPanel>
    </Screen>
  );
}

export function MistakeDetailScreen({ route }: ScreenProps<'MistakeDetail'>) {
  return (
    <MistakeLoader mistakeId={route.params.mistakeId}>
      {(mistake) => <MistakeDetail mistake={mistake} />}
    </MistakeLoader>
  );
}
