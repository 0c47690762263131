/** In the Paywall's order. */
export const VIP_PLANS = ['year', 'quarter', 'month'] as const;
export type VipPlan = (typeof VIP_PLANS)[number];

const MONTH_COUNTS: Record<VipPlan, number> = { year: 12, quarter: 3, month: 1 };

export type VipStatus = 'free' | 'trial' | 'active' | 'expired';

export interface Entitlement {
  vipUntil: string | null;
  inTrial: boolean;
}

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'month';
}

/** A plan as the store offers it to the current customer. */
export interface Product {
  plan: VipPlan;
  /** The price of one billing period, in whole units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** The store's own text for `price`. */
  displayPrice: string;
  /** Null if the plan has no free trial, or the customer has used it. */
  trial: TrialPeriod | null;
}

/** `entitlement` is null for a guest. */
export function getVipStatus(entitlement: Entitlement | null, now = new Date()): VipStatus {
  if (!entitlement?.vipUntil) return 'free';
  if (new Date(entitlement.vipUntil) <= now) return 'expired';
  return entitlement.inTrial ? 'trial' : 'active';
}

export function isVip(entitlement: Entitlement | null, now = new Date()): boolean {
  const status = getVipStatus(entitlement, now);
  return status === 'trial' || status === 'active';
}

export function getMonthlyPrice({ plan, price }: Product): number {
  return price / MONTH_COUNTS[plan];
}

/** The saving against the monthly plan, rounded down so that it is never overstated. */
export function getSavingPercent(product: Product, products: readonly Product[]): number {
  const monthlyProduct = products.find(({ plan }) => plan === 'month');
  if (!monthlyProduct?.price) return 0;
  const fullPrice = monthlyProduct.price * MONTH_COUNTS[product.plan];
  return Math.max(0, Math.floor((100 * (fullPrice - product.price)) / fullPrice));
}

/** Parses a store's ISO 8601 period, such as P1W or P1W3D. Returns null for any other text. */
export function parseTrialPeriod(period: string): TrialPeriod | null {
  const match = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/.exec(period);
  if (!match) return null;
  const [, years = 0, months = 0, weeks = 0, days = 0] = match;
  const monthCount = Number(years) * 12 + Number(months);
  if (monthCount > 0) return { count: monthCount, unit: 'month' };
  const dayCount = Number(weeks) * 7 + Number(days);
  return dayCount > 0 ? { count: dayCount, unit: 'day' } : null;
}
