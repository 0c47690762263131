import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Account } from '@/api/account';
import type { IconName } from '@/components/ui';
import { getSyncState, type SyncProgress, type SyncState } from '@/domain/syncState';
import { formatSyncTime } from '@/i18n/formatSyncTime';
import type { SessionState } from '@/services/session/session';
import type { SyncEngine } from '@/services/sync/syncEngine';

import { useIsBefore } from './useCountdown';
import { useGate } from './useGate';
import { useSession } from './useSession';

const RECENT_SYNC_MS = 60_000;

/** The last known account, or null for a guest. */
export function useAccount(): Account | null {
  return useStore(useSession().store, (state) => state.account);
}

export function useIsSessionExpired(): boolean {
  return useStore(useSession().store, (state) => state.isExpired);
}

export function useSyncEngine(): SyncEngine {
  return useStore(useSession().store, (state) => state.sync);
}

export function useSyncProgress<Value>(select: (progress: SyncProgress) => Value): Value {
  return useStore(useSyncEngine().store, select);
}

export function useSyncState(): SyncState {
  const hasAccount = useAccount() !== null;
  return useSyncProgress((progress) => getSyncState(progress, hasAccount));
}

function isSignedIn({ account, isExpired }: SessionState): boolean {
  return account !== null && !isExpired;
}

/** False for a guest and for an expired session. */
export function useIsSignedIn(): boolean {
  return useStore(useSession().store, isSignedIn);
}

/**
 * Returns a function that runs `action`, after SignIn if there is no valid session. If the user
 * leaves SignIn without signing in, the action is dropped.
 */
export function useSignInGate<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => unknown,
): (...parameters: Arguments) => void {
  return useGate('SignIn', isSignedIn, action);
}

/** A short sync status for a header. */
export function useSyncSubtitle(): { icon: IconName; text: string } {
  const { t } = useTranslation('account');
  const syncState = useSyncState();
  const failure = useSyncProgress((progress) => progress.failure);
  const lastSyncedAt = useSyncProgress((progress) => progress.lastSyncedAt);
  const isRecent = useIsBefore(lastSyncedAt ? Date.parse(lastSyncedAt) + RECENT_SYNC_MS : 0);

  if (syncState === 'local') return { icon: 'smartphone', text: t('subtitle.local') };
  if (syncState === 'error') {
    return {
      icon: 'cloud-off',
      text: t(failure === 'offline' ? 'subtitle.offline' : 'subtitle.error'),
    };
  }
  if (syncState === 'uploading' || !lastSyncedAt) {
    return { icon: 'refresh-cw', text: t('subtitle.syncing') };
  }
  if (isRecent) return { icon: 'cloud', text: t('subtitle.syncedJustNow') };
  return { icon: 'cloud', text: t('subtitle.syncedAt', { time: formatSyncTime(lastSyncedAt) }) };
}
