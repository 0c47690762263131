import type { Output } from '@/platform/output';
import type { FakeDependencies } from './fakePlatform';

export function createFakeOutput(_dependencies: FakeDependencies): Output {
  return {};
}
