import { signInWithTestCode } from '@dev/controls/accountControls';
import { seedSubscription } from '@dev/controls/vipControls';
import { failRequests } from '@testing/requests';
import { startTestServer } from '@testing/server';
import { createTestPlatform, openTestSession, type TestSession } from '@testing/session';

import { NetworkError } from '@/api/apiError';
import { getVipStatus, type VipStatus } from '@/domain/vip';

import { refreshEntitlement } from './entitlement';
import { purchasePlan, restorePurchases } from './purchases';

const server = startTestServer();
let device: TestSession;

beforeEach(async () => {
  device = await openTestSession(createTestPlatform(server.apiUrl));
  await signInWithTestCode(device);
});

afterEach(() => jest.restoreAllMocks());

function getStatus({ session }: TestSession = device): VipStatus {
  return getVipStatus(session.store.getState().account);
}

describe('purchasePlan', () => {
  test('a first purchase starts the trial of its plan', async () => {
    await purchasePlan(device.session, 'quarter');

    expect(device.session.store.getState().account).toMatchObject({
      vipPlan: 'quarter',
      inTrial: true,
    });
  });

  test('a recorded purchase is finished in the store', async () => {
    await purchasePlan(device.session, 'month');

    expect(await device.platform.billing.listUnfinishedPurchases()).toEqual([]);
  });

  test.each([
    ['cancel', 'cancelled'],
    ['pend', 'pending'],
  ] as const)('the store behaviour %s grants nothing', async (behavior, expectedOutcome) => {
    device.platform.billing.behavior = behavior;

    expect(await purchasePlan(device.session, 'month')).toBe(expectedOutcome);
    expect(getStatus()).toBe('free');
  });

  test('the store is not asked for a payment while the server is unreachable', async () => {
    const purchase = jest.spyOn(device.platform.billing, 'purchase');
    failRequests(/./);

    await expect(purchasePlan(device.session, 'month')).rejects.toMatchObject({
      failure: 'serverUnreachable',
    });
    expect(purchase).not.toHaveBeenCalled();
  });

  test('a second attempt after an interrupted verification does not pay again', async () => {
    const purchase = jest.spyOn(device.platform.billing, 'purchase');
    const reconnect = failRequests(/billing\/purchases/);
    await expect(purchasePlan(device.session, 'month')).rejects.toMatchObject({
      failure: 'unconfirmed',
    });
    reconnect();

    expect(await purchasePlan(device.session, 'month')).toBe('granted');
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a receipt that the server refuses grants nothing', async () => {
    jest.spyOn(device.platform.billing, 'purchase').mockResolvedValue({
      status: 'purchased',
      purchase: { store: 'apple', id: '1', receipt: 'forged' },
    });

    await expect(purchasePlan(device.session, 'month')).rejects.toMatchObject({
      failure: 'invalidReceipt',
    });
  });
});

describe('restorePurchases', () => {
  test('an expired subscription is nothing to restore', async () => {
    await seedSubscription(device, { remainingDayCount: -1 });

    expect(await restorePurchases(device.session)).toBe('nothingToRestore');
  });

  test('the subscription of another account is refused', async () => {
    await purchasePlan(device.session, 'month');
    await device.session.signOut();
    await signInWithTestCode(device);

    await expect(restorePurchases(device.session)).rejects.toMatchObject({
      failure: 'otherAccount',
    });
  });

  test('the subscription of a deleted account is restored', async () => {
    await purchasePlan(device.session, 'month');
    await device.session.deleteAccount();
    await signInWithTestCode(device);

    expect(await restorePurchases(device.session)).toBe('granted');
  });
});

describe('refreshEntitlement', () => {
  test('sends a purchase that a restart interrupted', async () => {
    await device.platform.billing.purchase('year', device.session.store.getState().account!.id);

    await refreshEntitlement(device.session);

    expect(getStatus()).toBe('trial');
  });

  test('keeps the last known entitlement after an offline restart', async () => {
    await seedSubscription(device);
    await device.session.close();
    failRequests(/./);
    const restarted = await openTestSession(device.platform);

    await expect(refreshEntitlement(restarted.session)).rejects.toBeInstanceOf(NetworkError);
    expect(getStatus(restarted)).toBe('active');
  });

  test('loads the subscription of another device where there is no store', async () => {
    const otherDevice = await openTestSession(createTestPlatform(server.apiUrl));
    await signInWithTestCode(otherDevice, device.session.store.getState().account!.email!);
    await seedSubscription(otherDevice);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(device.platform.billing, 'listUnfinishedPurchases').mockRejectedValue(new Error());

    await refreshEntitlement(device.session);

    expect(getStatus()).toBe('active');
  });
});
