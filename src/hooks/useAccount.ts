import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Account } from '@/api/account';
import type { IconName } from '@/components/ui';
import type { SessionState } from '@/services/session/session';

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
  const { store } = useSession();
  const navigation = useNavigation();
  const deferredParameters = useRef<Arguments | null>(null);
  const latestAction = useRef(action);

  useEffect(() => {
    latestAction.current = action;
  });
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const parameters = deferredParameters.current;
        deferredParameters.current = null;
        if (parameters && isSignedIn(store.getState())) latestAction.current(...parameters);
      }),
    [navigation, store],
  );

  return (...parameters) => {
    if (isSignedIn(store.getState())) {
      latestAction.current(...parameters);
      return;
    }
    deferredParameters.current = parameters;
    navigation.navigate('SignIn');
  };
}

/** A short sync status for a header. */
export function useSyncSubtitle(): { icon: IconName; text: string } {
  const { t } = useTranslation('account');
  return { icon: 'smartphone', text: t('subtitle.local') };
}
