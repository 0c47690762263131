import { Linking } from 'react-native';

import { parseTrialPeriod, VIP_PLANS, type Product, type VipPlan } from '@/domain/vip';

import {
  getStoreBillingModule,
  type NativePurchase,
  type NativePurchaseResult,
} from '../../modules/store-billing';

export type Purchase = NativePurchase;
export type PurchaseResult = NativePurchaseResult;

/** The device's app store. A call rejects if the store is unreachable or reports an error. */
export interface Billing {
  /** Lists the plans that the store offers, in the order of `VIP_PLANS`. */
  products(): Promise<Product[]>;
  /** Shows the store's payment sheet. The store records `accountId` with the purchase. */
  purchase(plan: VipPlan, accountId: string): Promise<PurchaseResult>;
  /** Lists the active subscriptions of the store account, which may have to authenticate. */
  restore(): Promise<Purchase[]>;
  /** Lists the paid purchases that the server has not recorded yet. */
  listUnfinishedPurchases(): Promise<Purchase[]>;
  /** Call it once the server has recorded `purchase`. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Reports a change outside `purchase`, such as a parent's approval. Returns the unsubscriber. */
  subscribeToPurchases(listener: () => void): () => void;
  /** Opens the store's page for changing or cancelling a subscription. */
  openManagementPage(): Promise<void>;
}

/** server/reblank/billing/verifier.py has the same product ids. */
function getProductId(plan: VipPlan): string {
  return `app.reblank.vip.${plan}`;
}

async function listProducts(): Promise<Product[]> {
  const storeProducts = await getStoreBillingModule().getProducts(VIP_PLANS.map(getProductId));
  return VIP_PLANS.flatMap((plan) => {
    const product = storeProducts.find(({ id }) => id === getProductId(plan));
    if (!product) return [];
    const { price, currencyCode, displayPrice, trialPeriod } = product;
    const trial = trialPeriod ? parseTrialPeriod(trialPeriod) : null;
    return [{ plan, price, currencyCode, displayPrice, trial }];
  });
}

export function createStoreBilling(): Billing {
  return {
    products: listProducts,
    purchase: (plan, accountId) => getStoreBillingModule().purchase(getProductId(plan), accountId),
    restore: () => getStoreBillingModule().restore(),
    listUnfinishedPurchases: () => getStoreBillingModule().getUnfinishedPurchases(),
    finishPurchase: ({ id }) => getStoreBillingModule().finishPurchase(id),
    subscribeToPurchases(listener) {
      const subscription = getStoreBillingModule().addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
    openManagementPage: () => Linking.openURL(getStoreBillingModule().managementUrl),
  };
}
