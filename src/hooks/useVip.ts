import { useStore } from 'zustand';

import { isVip } from '@/domain/vip';
import type { SessionState } from '@/services/session/session';

import { useGate } from './useGate';
import { useSession } from './useSession';

function hasVipAccount({ account }: SessionState): boolean {
  return isVip(account);
}

/** Uses the last known entitlement, so it also holds offline. */
export function useIsVip(): boolean {
  return useStore(useSession().store, hasVipAccount);
}

/**
 * Returns a function that runs `action`, after the Paywall unless the user is VIP. If the user
 * leaves the Paywall without VIP, the action is dropped.
 */
export function useVipGate<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => unknown,
): (...parameters: Arguments) => void {
  return useGate('Paywall', hasVipAccount, action);
}
