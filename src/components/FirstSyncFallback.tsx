import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, ScrollBody, SkeletonList } from '@/components/ui';
import { useSyncEngine, useSyncProgress, useSyncState } from '@/hooks/useAccount';

/** Withholds an empty state until the device has synced once: the account may not be empty. */
export function FirstSyncFallback({ children }: { children: ReactNode }) {
  const { t } = useTranslation('account');
  const { syncNow } = useSyncEngine();
  const syncState = useSyncState();
  const hasSynced = useSyncProgress((progress) => progress.lastSyncedAt !== null);

  if (hasSynced || syncState === 'local') return children;
  if (syncState === 'error') {
    return (
      <ErrorState
        icon="cloud-off"
        title={t('firstSync.title')}
        message={t('firstSync.message')}
        onRetry={syncNow}
      />
    );
  }
  return (
    <ScrollBody>
      <SkeletonList />
    </ScrollBody>
  );
}
