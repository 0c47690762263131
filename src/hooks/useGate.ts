import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { SessionState } from '@/services/session/session';

import { useSession } from './useSession';

/**
 * Returns a function that runs the latest `action` if `isAllowed`. Otherwise it opens `routeName`,
 * and runs the action when the user returns from there allowed.
 */
export function useGate<Arguments extends unknown[]>(
  routeName: 'Paywall' | 'SignIn',
  isAllowed: (state: SessionState) => boolean,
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
        if (parameters && isAllowed(store.getState())) latestAction.current(...parameters);
      }),
    [isAllowed, navigation, store],
  );

  return (...parameters) => {
    if (isAllowed(store.getState())) {
      latestAction.current(...parameters);
      return;
    }
    deferredParameters.current = parameters;
    navigation.navigate(routeName);
  };
}
