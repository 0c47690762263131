import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { JobPauseBanner, PageStatusCard } from '@/components/page/JobStatus';
import { SweepingPage } from '@/components/page/SweepingPage';
import {
  BottomPanel,
  Button,
  ErrorState,
  GradientHeader,
  HeaderPill,
  Screen,
  ScrollBody,
} from '@/components/ui';
import { useJobPauseReason, usePages } from '@/hooks/usePages';
import { usePaper } from '@/hooks/usePapers';
import type { ScreenProps } from '@/navigation/routes';

import { PageProgressList } from './PageProgressList';

export function ProcessingScreen({ navigation, route }: ScreenProps<'Processing'>) {
  const { t } = useTranslation('result');
  const { paperId } = route.params;
  const paper = usePaper(paperId).data;
  const { data: pages, isError, refetch } = usePages(paperId);
  const isPaused = useJobPauseReason() !== null;
  const isFocused = useIsFocused();
  const currentPage = pages?.find((page) => page.status !== 'done');
  const isComplete = pages !== undefined && !currentPage;

  useEffect(() => {
    if (isComplete && isFocused) navigation.replace('Result', { paperId });
  }, [isComplete, isFocused, navigation, paperId]);

  const showPapers = () => navigation.popTo('Tabs', { screen: 'Papers' });
  const saveNowButton = (
    <HeaderPill
      label={t('processing.saveNow')}
      onPress={() => navigation.replace('Result', { paperId })}
    />
  );

  if (!pages || !currentPage) {
    return (
      <Screen>
        <GradientHeader title={t('processing.title')} onClose={showPapers} />
        {isError && <ErrorState onRetry={refetch} />}
      </Screen>
    );
  }

  const readyCount = pages.filter((page) => page.status === 'done').length;
  const progressText = t('processing.progress', { ready: readyCount, count: pages.length });

  if (isPaused || pages.some((page) => page.status === 'failed')) {
    return (
      <Screen>
        <GradientHeader
          title={paper?.title}
          subtitle={progressText}
          onBack={showPapers}
          actions={saveNowButton}
        />
        <ScrollBody>
          <JobPauseBanner />
          {pages.map((page) => (
            <PageStatusCard key={page.id} page={page} />
          ))}
        </ScrollBody>
        <BottomPanel>
          <Button variant="tonal" label={t('processing.backToPapers')} onPress={showPapers} />
        </BottomPanel>
      </Screen>
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('processing.title')}
        subtitle={t('processing.position', { number: currentPage.index + 1, total: pages.length })}
        onClose={showPapers}
        actions={saveNowButton}
      />
      <SweepingPage page={currentPage} />
      <BottomPanel>
        <PageProgressList pages={pages} currentIndex={currentPage.index} title={progressText} />
        <Button variant="tonal" label={t('processing.background')} onPress={showPapers} />
      </BottomPanel>
    </Screen>
  );
}
