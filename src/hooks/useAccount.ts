import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Account } from '@/api/account';
import type { IconName } from '@/components/ui';
import type { SessionState } from '@/services/session/session';

import { useGate } from './useGate';
import { useSession } from './useSession';

/** The last known account, or null for a guest. */
export function useAccount(): Account | null {
  return useStore(useSession().store, (state) => state.account);
}

export function useIsSessionExpired(): boolean {
  return useStore(useSession().store, (state) => state.isExpired);
}

function isSignedIn({ account, isExpired }: SessionState): boolean {
  return account !== null && !isExpired;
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
  return { icon: 'smartphone', text: t('subtitle.local') };
}
