import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, ScrollBody, SkeletonList } from '@/components/ui';
import { hasPulledRows } from '@/domain/syncState';
import { useSyncEngine, useSyncProgress, useSyncState } from '@/hooks/useAccount';

/** Withholds an empty state until the device has pulled once: the account may not be empty. */
export function FirstSyncFallback({ children }: { children: ReactNode }) {
  const { t } = useTranslation('account');
  const { syncNow } = useSyncEngine();
  const syncState = useSyncState();
  const hasPulled = useSyncProgress(hasPulledRows);

  if (hasPulled || syncState === 'local') return children;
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
