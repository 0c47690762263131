import { addDays } from 'date-fns/addDays';

import type { VipPlan } from '@/domain/vip';
import { restorePurchases } from '@/services/vip/purchases';

import type { FakeBilling } from '../fakes/fakeBilling';
import { signInWithTestCode } from './accountControls';
import type { ControlContext } from './context';

interface SubscriptionOptions {
  plan?: VipPlan;
  /** Negative for a subscription that has expired. */
  remainingDayCount?: number;
  inTrial?: boolean;
}

/** Gives the account a subscription from the fake store. A guest signs in as a new account. */
export async function seedSubscription(
  { session, platform }: Pick<ControlContext, 'session' | 'platform'>,
  { plan = 'year', remainingDayCount = 365, inTrial = false }: SubscriptionOptions = {},
): Promise<void> {
  if (!session.store.getState().account) await signInWithTestCode({ session, platform });
  const accountId = session.store.getState().account?.id;
  if (!accountId) throw new Error('The sign-in left the session without an account');
  const expiresAt = addDays(new Date(), remainingDayCount).toISOString();
  await platform.billing.addPurchase({ plan, accountId, expiresAt, inTrial });
  await restorePurchases(session);
}

export function setBillingBehavior(
  { platform }: ControlContext,
  behavior: FakeBilling['behavior'],
): void {
  platform.billing.behavior = behavior;
}

export function approvePendingPurchase({ platform }: ControlContext): Promise<void> {
  return platform.billing.approvePendingPurchase();
}
