export type Billing = object;

export function createStoreBilling(): Billing {
  return {};
}
