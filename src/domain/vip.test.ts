import {
  getSavingPercent,
  getVipStatus,
  parseTrialPeriod,
  type Product,
  type VipPlan,
} from './vip';

const NOW = new Date('2026-03-01T08:00:00.000Z');

function createProduct(plan: VipPlan, price: number): Product {
  return { plan, price, currencyCode: 'CNY', displayPrice: `¥${price}`, trial: null };
}

test.each([
  [null, 'free'],
  [{ vipUntil: null, inTrial: false }, 'free'],
  [{ vipUntil: '2026-03-01T08:00:00.001Z', inTrial: false }, 'active'],
  [{ vipUntil: '2026-03-01T08:00:00.001Z', inTrial: true }, 'trial'],
  [{ vipUntil: '2026-03-01T08:00:00.000Z', inTrial: true }, 'expired'],
])('the entitlement %j has the status %s', (entitlement, expectedStatus) => {
  expect(getVipStatus(entitlement, NOW)).toBe(expectedStatus);
});

test.each([
  ['P3D', { count: 3, unit: 'day' }],
  ['P1W', { count: 7, unit: 'day' }],
  ['P1W3D', { count: 10, unit: 'day' }],
  ['P2M', { count: 2, unit: 'month' }],
  ['P1Y', { count: 12, unit: 'month' }],
  ['P0D', null],
  ['one week', null],
])('the trial period %s is %j', (period, expectedTrial) => {
  expect(parseTrialPeriod(period)).toEqual(expectedTrial);
});

describe('getSavingPercent', () => {
  const monthly = createProduct('month', 18);

  test('rounds the saving down', () => {
    expect(getSavingPercent(createProduct('year', 128), [monthly])).toBe(40);
  });

  test('is 0 for a plan that costs more than paying monthly', () => {
    expect(getSavingPercent(createProduct('quarter', 60), [monthly])).toBe(0);
  });

  test('is 0 if the store has no monthly plan', () => {
    expect(getSavingPercent(createProduct('year', 128), [])).toBe(0);
  });
});
