import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Column,
  FieldError,
  Row,
  ScrollBody,
  StatusBanner,
  Text,
  type IconName,
} from '@/components/ui';
import type { JobFailure } from '@/domain/job';
import type { PageStatus } from '@/domain/page';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { useJobPauseReason } from '@/hooks/usePages';
import { requestErasure, type Page } from '@/services/pages/pages';
import type { Tone } from '@/theme';

import { StoredThumbnail } from './PageImage';

const BADGES: Record<PageStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock' },
  processing: { tone: 'info', icon: 'loader' },
  done: { tone: 'primary', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

export function JobStatusBadge({ status }: { status: PageStatus }) {
  const { t } = useTranslation('result');
  return <Badge {...BADGES[status]} label={t(`badge.${status}`)} />;
}

/** Explains why the job queue is paused. Renders nothing while it runs. */
export function JobPauseBanner() {
  const { t } = useTranslation('result');
  const pauseReason = useJobPauseReason();
  if (!pauseReason) return null;
  return (
    <StatusBanner
      icon={pauseReason === 'offline' ? 'wifi-off' : 'clock'}
      title={t(`pause.${pauseReason}.title`)}
      message={t(`pause.${pauseReason}.message`)}
    />
  );
}

export interface JobState {
  status: PageStatus;
  failure: JobFailure | null;
  hasLocalJob: boolean;
}

/** Returns one sentence on the state of an erase job. */
export function useJobStatusMessage({ status, failure, hasLocalJob }: JobState): string {
  const { t } = useTranslation('result');
  const pauseReason = useJobPauseReason();
  if (status === 'done') return t('status.done');
  if (!hasLocalJob) return t('status.otherDevice');
  if (status === 'failed') return t(`failure.${failure ?? 'server'}`);
  return pauseReason === 'offline' ? t('status.offline') : t(`status.${status}`);
}

/** A page's thumbnail and erase status, with the actions that can finish the page. */
export function PageStatusCard({ page }: { page: Page }) {
  const { t } = useTranslation(['result', 'common']);
  const navigation = useNavigation();
  const message = useJobStatusMessage(page);
  const erasure = useLocalMutation(requestErasure);
  return (
    <Card direction="row" gap={12} padding={10} testID={`page-status-${page.index + 1}`}>
      <StoredThumbnail hash={page.thumbnailHash} width={92} />
      <Column flex={1} gap={6} justify="center" paddingY={4}>
        <Row gap={8} justify="space-between">
          <Text variant="heading">{t('common:pageNumber', { number: page.index + 1 })}</Text>
          <JobStatusBadge status={page.status} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        {page.status === 'failed' && page.hasLocalJob && (
          <Row wrap gap={8} paddingTop={4}>
            <Button
              size="small"
              icon="refresh-cw"
              label={t('common:retry')}
              busy={erasure.isPending}
              onPress={() => erasure.mutate(page)}
              style={{ flexGrow: 1 }}
            />
            <Button
              size="small"
              variant="neutral"
              icon="camera"
              label={t('retake')}
              onPress={() => navigation.navigate('RetakePage', { pageId: page.id })}
              style={{ flexGrow: 1 }}
            />
          </Row>
        )}
        {page.status !== 'done' && !page.hasLocalJob && (
          <Button
            size="small"
            variant="tonal"
            icon="eraser"
            label={t('eraseHere')}
            busy={erasure.isPending}
            onPress={() => erasure.mutate(page)}
          />
        )}
        {erasure.isError && <FieldError message={t('common:saveFailed')} />}
      </Column>
    </Card>
  );
}

/** Replaces the image of a page that has no blank yet. */
export function UnfinishedPage({ page }: { page: Page }) {
  return (
    <ScrollBody contentContainerStyle={{ justifyContent: 'center' }}>
      <JobPauseBanner />
      <PageStatusCard page={page} />
    </ScrollBody>
  );
}
