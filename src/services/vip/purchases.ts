import { ApiError } from '@/api/apiError';
import { isVip, type VipPlan } from '@/domain/vip';
import type { Purchase } from '@/platform/billing';

import type { Session } from '../session/session';
import { recordPurchases, refreshEntitlement } from './entitlement';

export type PurchaseOutcome = 'granted' | 'cancelled' | 'pending' | 'nothingToRestore';

export type PurchaseFailure =
  /** The server failed before the store was asked, so nothing was charged. */
  | 'serverUnreachable'
  | 'paymentFailed'
  | 'restoreFailed'
  /** The store has the purchase, and the server has not confirmed it yet. */
  | 'unconfirmed'
  | 'otherAccount'
  | 'invalidReceipt';

export class PurchaseError extends Error {
  constructor(
    readonly failure: PurchaseFailure,
    cause?: unknown,
  ) {
    super(`The purchase ended with the failure ${failure}`, { cause });
    this.name = 'PurchaseError';
  }
}

async function tagFailure<Result>(
  failure: PurchaseFailure,
  step: Promise<Result>,
): Promise<Result> {
  try {
    return await step;
  } catch (cause) {
    throw new PurchaseError(failure, cause);
  }
}

function getVerificationFailure(error: unknown): PurchaseFailure {
  const code = error instanceof ApiError ? error.code : null;
  if (code === 'purchase_of_other_account') return 'otherAccount';
  return code === 'invalid_receipt' ? 'invalidReceipt' : 'unconfirmed';
}

/** Prevents a second payment by a user who is VIP already, and any payment while offline. */
async function isVipOnServer(session: Session): Promise<boolean> {
  await tagFailure('serverUnreachable', refreshEntitlement(session));
  return isVip(session.store.getState().account);
}

/** Returns whether the purchases made the account VIP. */
async function verifyPurchases(session: Session, purchases: Purchase[]): Promise<boolean> {
  const [error] = await recordPurchases(session.store.getState().workspace, purchases);
  await tagFailure('unconfirmed', session.refreshAccount());
  if (isVip(session.store.getState().account)) return true;
  if (error) throw new PurchaseError(getVerificationFailure(error), error);
  return false;
}

/** Requires a signed-in account. Rejects with `PurchaseError`. */
export async function purchasePlan(session: Session, plan: VipPlan): Promise<PurchaseOutcome> {
  const { account, workspace } = session.store.getState();
  if (!account) throw new Error('purchasePlan requires a signed-in account');
  if (await isVipOnServer(session)) return 'granted';
  const { billing } = workspace.platform;
  const result = await tagFailure('paymentFailed', billing.purchase(plan, account.id));
  if (result.status !== 'purchased') return result.status;
  if (await verifyPurchases(session, [result.purchase])) return 'granted';
  throw new PurchaseError('invalidReceipt');
}

/** Requires a signed-in account. Rejects with `PurchaseError`. */
export async function restorePurchases(session: Session): Promise<PurchaseOutcome> {
  if (await isVipOnServer(session)) return 'granted';
  const { billing } = session.store.getState().workspace.platform;
  const purchases = await tagFailure('restoreFailed', billing.restore());
  return (await verifyPurchases(session, purchases)) ? 'granted' : 'nothingToRestore';
}
