import { createStoreBilling } from './billing';

const mockModule = { getProducts: jest.fn(), purchase: jest.fn() };
jest.mock('../../modules/store-billing', () => ({ getStoreBillingModule: () => mockModule }));

const PRICE = { price: 1.99, currencyCode: 'USD', displayPrice: '$1.99' };

test('lists the plans that the store has, longest first, with their trials', async () => {
  mockModule.getProducts.mockResolvedValue([
    { id: 'app.reblank.vip.month', ...PRICE },
    { id: 'app.reblank.vip.year', ...PRICE, trialPeriod: 'P2W' },
  ]);

  expect(await createStoreBilling().products()).toEqual([
    { plan: 'year', ...PRICE, trial: { count: 14, unit: 'day' } },
    { plan: 'month', ...PRICE, trial: null },
  ]);
});

test('a purchase names the product and the account', async () => {
  await createStoreBilling().purchase('quarter', 'account-1');

  expect(mockModule.purchase).toHaveBeenCalledWith('app.reblank.vip.quarter', 'account-1');
});
