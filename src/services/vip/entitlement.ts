import { NetworkError } from '@/api/apiError';
import { refreshSubscriptions, submitReceipt } from '@/api/billing';
import type { Purchase } from '@/platform/billing';

import type { Session } from '../session/session';
import type { Storage } from '../storage';

/** The store keeps a purchase unfinished until the server has it, so an interruption loses none. */
async function recordPurchase({ api, platform }: Storage, purchase: Purchase): Promise<void> {
  await submitReceipt(api, purchase);
  await platform.billing.finishPurchase(purchase);
}

/** Tries every purchase, and returns the errors of those that were not recorded. */
export async function recordPurchases(storage: Storage, purchases: Purchase[]): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    await recordPurchase(storage, purchase).catch((error: unknown) => errors.push(error));
  }
  return errors;
}

async function recordUnfinishedPurchases(storage: Storage): Promise<void> {
  try {
    const purchases = await storage.platform.billing.listUnfinishedPurchases();
    for (const error of await recordPurchases(storage, purchases)) {
      console.warn('An unfinished purchase will be sent again at the next refresh', error);
    }
  } catch (error) {
    // A subscription from another device must also work where there is no store.
    console.warn('The store did not list its unfinished purchases', error);
  }
}

/**
 * Sends the unfinished purchases and loads the entitlement. Does nothing for a guest. Rejects if
 * the server is unreachable, which leaves the last known entitlement in place.
 */
export async function refreshEntitlement(session: Session): Promise<void> {
  const { account, workspace } = session.store.getState();
  if (!account) return;
  await recordUnfinishedPurchases(workspace);
  await refreshSubscriptions(workspace.api);
  await session.refreshAccount();
}

export function refreshEntitlementInBackground(session: Session): void {
  refreshEntitlement(session).catch((error: unknown) => {
    // Being offline is expected: the refresh runs again when the connection returns.
    if (!(error instanceof NetworkError)) console.warn('The entitlement refresh failed', error);
  });
}
