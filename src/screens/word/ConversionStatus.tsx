import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MeasuredArea } from '@/components/page/MeasuredArea';
import { StoredThumbnail } from '@/components/page/PageImage';
import { SweepingPage } from '@/components/page/SweepingPage';
import { ZoomablePage } from '@/components/page/ZoomablePage';
import {
  BottomPanel,
  Button,
  Column,
  EmptyState,
  FieldError,
  IconTile,
  Row,
  ScrollBody,
  Spinner,
  StatusBanner,
  Text,
} from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { useJobPauseReason } from '@/hooks/usePages';
import { useVipGate } from '@/hooks/useVip';
import type { Page } from '@/services/pages/pages';
import { cancelConversion, retryConversion, type WordPage } from '@/services/word/wordPages';

function PagePhoto({ page }: { page: Page }) {
  const { t } = useTranslation('word');
  const label = t('editor.photo', { number: page.index + 1 });
  return (
    <MeasuredArea>
      {(container) => (
        <ZoomablePage
          container={container}
          imageSize={page}
          source={page.originalHash}
          label={label}
        />
      )}
    </MeasuredArea>
  );
}

export function ConversionProgress({ wordPage: { page, status } }: { wordPage: WordPage }) {
  const { t } = useTranslation('word');
  const pauseReason = useJobPauseReason();
  if (pauseReason) {
    const pause = pauseReason === 'offline' ? 'offline' : 'paused';
    return (
      <>
        <PagePhoto page={page} />
        <BottomPanel>
          <StatusBanner
            icon={pause === 'offline' ? 'wifi-off' : 'clock'}
            title={t(`progress.${pause}`)}
            message={t(`progress.${pause}Hint`)}
          />
        </BottomPanel>
      </>
    );
  }
  return (
    <>
      <SweepingPage page={page} />
      <BottomPanel>
        <Row accessible role="status" aria-live="polite" gap={14} paddingY={6}>
          <Spinner large />
          <Column flex={1}>
            <Text variant="heading">
              {t(status === 'processing' ? 'progress.processing' : 'progress.pending')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('progress.hint')}
            </Text>
          </Column>
        </Row>
      </BottomPanel>
    </>
  );
}

function useFailureMessage({ job }: WordPage): string {
  const { t } = useTranslation(['word', 'result']);
  const failure = job?.failure ?? 'server';
  const isWordSpecific = failure === 'timeout' || failure === 'noText';
  return isWordSpecific ? t(`failure.${failure}`) : t(`result:failure.${failure}`);
}

interface ConversionFailureProps {
  wordPage: WordPage;
  onConvertAgain: () => void;
}

/** A page whose job failed, or on which no text was found. */
export function ConversionFailure({ wordPage, onConvertAgain }: ConversionFailureProps) {
  const { t } = useTranslation(['word', 'result', 'common']);
  const navigation = useNavigation();
  const message = useFailureMessage(wordPage);
  const { page, status, hasLayout } = wordPage;
  const retryMutation = useLocalMutation((workspace) => retryConversion(workspace, wordPage));
  const cancelMutation = useLocalMutation((workspace) => cancelConversion(workspace, page.id));
  const retry = useVipGate(() => retryMutation.mutate());
  const hasNoText = status === 'noText';

  return (
    <>
      <ScrollBody>
        <EmptyState
          title={t(hasNoText ? 'failure.noTextTitle' : 'failure.title')}
          message={message}
          illustration={
            <Column radius="page" shadow="page">
              <StoredThumbnail hash={page.originalHash} width={170} />
              <Column style={{ position: 'absolute', right: -22, bottom: -14 }}>
                <IconTile
                  round
                  size={56}
                  icon={hasNoText ? 'search' : 'alert-circle'}
                  tone={hasNoText ? 'warning' : 'danger'}
                />
              </Column>
            </Column>
          }
        />
      </ScrollBody>
      <BottomPanel>
        {(retryMutation.isError || cancelMutation.isError) && (
          <FieldError message={t('common:saveFailed')} />
        )}
        {!hasNoText && (
          <Button
            icon="refresh-cw"
            label={t('common:retry')}
            busy={retryMutation.isPending}
            onPress={() => retry()}
          />
        )}
        <Button
          icon="camera"
          variant={hasNoText ? 'primary' : 'neutral'}
          label={t('result:retake')}
          onPress={() => navigation.navigate('RetakePage', { pageId: page.id })}
        />
        {hasNoText && (
          <Button
            variant="neutral"
            icon="refresh-cw"
            label={t('editor.convertAgain')}
            onPress={onConvertAgain}
          />
        )}
        {hasLayout && (
          <Button
            variant="plain"
            label={t('failure.keepPrevious')}
            onPress={() => cancelMutation.mutate()}
          />
        )}
      </BottomPanel>
    </>
  );
}
