import type { Billing } from '@/platform/billing';
import type { FakeDependencies } from './fakePlatform';

export function createFakeBilling(_dependencies: FakeDependencies): Billing {
  return {};
}
