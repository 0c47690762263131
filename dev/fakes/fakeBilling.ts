import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'expo-crypto';

import { VIP_PLANS, type VipPlan } from '@/domain/vip';
import type { Billing, Purchase } from '@/platform/billing';

import type { FakeDependencies } from './fakePlatform';

const STORAGE_KEY = 'fakeBilling';
const TRIAL_DAY_COUNT = 7;
const PLANS: Record<VipPlan, { price: number; dayCount: number }> = {
  year: { price: 128, dayCount: 365 },
  quarter: { price: 45, dayCount: 90 },
  month: { price: 18, dayCount: 30 },
};

/** server/dev/fake_store.py reads this as JSON. */
export interface FakeReceipt {
  plan: VipPlan;
  accountId: string;
  expiresAt: string;
  inTrial: boolean;
}

interface StoredPurchase {
  purchase: Purchase;
  state: 'pending' | 'unfinished' | 'finished';
}

export interface FakeBilling extends Billing {
  /** `unreachable` and `hang` affect every request to the store; the others affect `purchase`. */
  behavior: 'succeed' | 'cancel' | 'pend' | 'fail' | 'unreachable' | 'hang';
  managementPageOpenCount: number;
  /** Adds a paid purchase that the app has not seen, as another device's would be. */
  addPurchase(receipt: FakeReceipt): Promise<void>;
  approvePendingPurchase(): Promise<void>;
}

/** A store account with at most one subscription, which survives a restart. */
export function createFakeBilling({ secureStore }: FakeDependencies): FakeBilling {
  const listeners = new Set<() => void>();

  async function readPurchase(): Promise<StoredPurchase | null> {
    return JSON.parse((await secureStore.get(STORAGE_KEY)) ?? 'null');
  }

  async function savePurchase(purchase: Purchase, state: StoredPurchase['state']): Promise<void> {
    await secureStore.set(STORAGE_KEY, JSON.stringify({ purchase, state }));
  }

  async function connect(): Promise<StoredPurchase | null> {
    if (billing.behavior === 'unreachable') throw new Error('The fake store is unreachable');
    if (billing.behavior === 'hang') await new Promise(() => undefined);
    return readPurchase();
  }

  const billing: FakeBilling = {
    behavior: 'succeed',
    managementPageOpenCount: 0,
    async products() {
      const hasUsedTrial = (await connect()) !== null;
      return VIP_PLANS.map((plan) => ({
        plan,
        price: PLANS[plan].price,
        currencyCode: 'CNY',
        displayPrice: `¥${PLANS[plan].price}`,
        trial: hasUsedTrial ? null : { count: TRIAL_DAY_COUNT, unit: 'day' },
      }));
    },
    async purchase(plan, accountId) {
      const inTrial = (await connect()) === null;
      if (billing.behavior === 'fail') throw new Error('The fake store declined the payment');
      if (billing.behavior === 'cancel') return { status: 'cancelled' };
      const expiresAt = addDays(new Date(), inTrial ? TRIAL_DAY_COUNT : PLANS[plan].dayCount);
      const purchase = createPurchase({
        plan,
        accountId,
        inTrial,
        expiresAt: expiresAt.toISOString(),
      });
      const isPending = billing.behavior === 'pend';
      await savePurchase(purchase, isPending ? 'pending' : 'unfinished');
      return isPending ? { status: 'pending' } : { status: 'purchased', purchase };
    },
    async restore() {
      const stored = await connect();
      return stored && stored.state !== 'pending' ? [stored.purchase] : [];
    },
    async listUnfinishedPurchases() {
      const stored = await readPurchase();
      return stored?.state === 'unfinished' ? [stored.purchase] : [];
    },
    finishPurchase: (purchase) => savePurchase(purchase, 'finished'),
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openManagementPage() {
      billing.managementPageOpenCount += 1;
    },
    addPurchase: (receipt) => savePurchase(createPurchase(receipt), 'finished'),
    async approvePendingPurchase() {
      const stored = await readPurchase();
      if (stored?.state !== 'pending') throw new Error('The fake store has no pending purchase');
      await savePurchase(stored.purchase, 'unfinished');
      listeners.forEach((listener) => listener());
    },
  };
  return billing;
}

function createPurchase(receipt: FakeReceipt): Purchase {
  return { store: 'apple', id: randomUUID(), receipt: JSON.stringify(receipt) };
}
