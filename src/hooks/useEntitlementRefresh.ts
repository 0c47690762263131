import { useEffect } from 'react';

import { subscribeToResume } from '@/services/connectivity';
import { refreshEntitlementInBackground } from '@/services/vip/entitlement';

import { useAccount } from './useAccount';
import { useSession } from './useSession';

// A longer delay overflows setTimeout.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
// Allows for a device clock that is ahead of the server's.
const EXPIRY_MARGIN_MS = 2000;

/**
 * Mounted once, at the root. Refreshes the entitlement at launch, at sign-in, on resume, when the
 * store reports a purchase, and at expiry.
 */
export function useEntitlementRefresh(): void {
  const session = useSession();
  const account = useAccount();
  const accountId = account?.id;
  const vipUntil = account?.vipUntil;

  useEffect(() => {
    if (!accountId) return;
    const refresh = () => refreshEntitlementInBackground(session);
    const { billing } = session.store.getState().workspace.platform;
    const unsubscribers = [subscribeToResume(refresh), billing.subscribeToPurchases(refresh)];
    refresh();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [accountId, session]);

  useEffect(() => {
    if (!vipUntil) return;
    const delay = Date.parse(vipUntil) + EXPIRY_MARGIN_MS - Date.now();
    if (delay <= 0 || delay > MAX_TIMER_DELAY_MS) return;
    const timer = setTimeout(() => refreshEntitlementInBackground(session), delay);
    return () => clearTimeout(timer);
  }, [session, vipUntil]);
}
