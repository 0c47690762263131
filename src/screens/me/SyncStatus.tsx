import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconTile, Row, Text, type IconName } from '@/components/ui';
import { formatByteCount } from '@/domain/byteCount';
import {
  useAccount,
  useIsSessionExpired,
  useIsSignedIn,
  useSyncEngine,
  useSyncProgress,
  useSyncState,
} from '@/hooks/useAccount';
import { formatSyncTime } from '@/i18n/formatSyncTime';
import { useIsCompactWidth, type Tone } from '@/theme';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** What the user can do about a failure. */
  advice?: string;
}

function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('me');
  const account = useAccount();
  const isExpired = useIsSessionExpired();
  const syncState = useSyncState();
  const { failure, lastSyncedAt, uploadCount, downloadCount } = useSyncProgress((all) => all);

  if (!account) {
    return {
      icon: 'smartphone',
      tone: 'info',
      title: t('sync.local'),
      detail: t('sync.localDetail'),
    };
  }
  const lastSuccess = lastSyncedAt
    ? t('sync.last', { time: formatSyncTime(lastSyncedAt) })
    : t('sync.never');

  const shownFailure = isExpired ? 'unauthorized' : syncState === 'error' && failure;
  if (shownFailure) {
    const isPause = shownFailure === 'offline' || shownFailure === 'unauthorized';
    const limit = formatByteCount(
      shownFailure === 'rowLimit' ? account.rowLimitBytes : account.storageLimitBytes,
    );
    return {
      icon: isPause ? 'cloud-off' : 'alert-circle',
      tone: isPause ? 'warning' : 'danger',
      title: t(`sync.failures.${shownFailure}.title`),
      detail: lastSuccess,
      advice: t(`sync.failures.${shownFailure}.advice`, { limit }),
    };
  }
  if (syncState === 'uploading') {
    const detail = uploadCount > 0 ? t('sync.picturesLeft', { count: uploadCount }) : lastSuccess;
    return { icon: 'upload-cloud', tone: 'info', title: t('sync.syncing'), detail };
  }
  if (downloadCount > 0) {
    const detail = t('sync.picturesLeft', { count: downloadCount });
    return { icon: 'download-cloud', tone: 'info', title: t('sync.downloading'), detail };
  }
  return { icon: 'cloud', tone: 'primary', title: t('sync.synced'), detail: lastSuccess };
}

function SyncButton() {
  const { t } = useTranslation(['me', 'account']);
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { syncNow } = useSyncEngine();
  const isSyncing = useSyncProgress((progress) => progress.isSyncing);
  if (!isSignedIn) {
    return (
      <Button
        size="small"
        icon="log-in"
        label={t('account:signIn.action')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <Button
      variant="tonal"
      size="small"
      icon="refresh-cw"
      label={t('sync.action')}
      busy={isSyncing}
      onPress={() => syncNow()}
    />
  );
}

export function SyncStatus() {
  const { icon, tone, title, detail, advice } = useSyncSummary();
  const isCompact = useIsCompactWidth();
  return (
    <Column gap={10}>
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} />
        <Column accessible flex={1} role="status">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Column>
        {!isCompact && <SyncButton />}
      </Row>
      {advice && (
        <Text variant="caption" color={tone === 'danger' ? 'danger' : 'warning'}>
          {advice}
        </Text>
      )}
      {isCompact && <SyncButton />}
    </Column>
  );
}
