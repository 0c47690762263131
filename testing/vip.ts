import type { Session } from '@/services/session/session';

/**
 * Makes the session's last known account VIP, without a server. With a test server, use
 * `seedSubscription` of dev/controls instead.
 */
export function makeVip(session: Session): void {
  session.store.setState(({ account }) => ({
    account: {
      id: '00000000-0000-4000-8000-000000000001',
      phone: null,
      email: 'vip@example.com',
      createdAt: '2026-01-01T00:00:00.000Z',
      storageUsedBytes: 0,
      storageLimitBytes: 5 * 1024 ** 3,
      rowLimitBytes: 1024 ** 3,
      ...account,
      vipUntil: '2999-01-01T00:00:00.000Z',
      vipPlan: 'year',
      inTrial: false,
    },
  }));
}
