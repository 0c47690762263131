import type { ApiClient } from './client';
import type { components } from './schema';

export async function submitReceipt(
  api: ApiClient,
  { store, receipt }: components['schemas']['PurchaseReceipt'],
): Promise<void> {
  await api.POST('/billing/purchases', { body: { store, receipt } });
}

/** Has the server check the account's subscriptions with their stores. */
export async function refreshSubscriptions(api: ApiClient): Promise<void> {
  await api.POST('/billing/refresh');
}
