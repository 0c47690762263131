import type { Session } from '@/services/session/session';
import type { Workspace } from '@/services/workspace';

import type { FakePlatform } from '../fakes/fakePlatform';

export interface ControlContext {
  session: Session;
  workspace: Workspace;
  platform: FakePlatform;
}
