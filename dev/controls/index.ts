import type { Session } from '@/services/session/session';

import type { FakePlatform } from '../fakes/fakePlatform';
import * as accountControls from './accountControls';
import type { ControlContext } from './context';
import * as deviceControls from './deviceControls';
import * as mistakeControls from './mistakeControls';
import * as pageControls from './pageControls';
import * as paperControls from './paperControls';
import * as scanControls from './scanControls';
import * as vipControls from './vipControls';
import * as wordControls from './wordControls';

const controls = {
  ...accountControls,
  ...deviceControls,
  ...mistakeControls,
  ...pageControls,
  ...paperControls,
  ...scanControls,
  ...vipControls,
  ...wordControls,
};

export type Controls = typeof controls;

declare global {
  /** Lets end-to-end tests, screenshots and benchmarks seed and inspect the running preview. */
  var runControl: ((name: keyof Controls, parameters: unknown[]) => unknown) | undefined;
}

export function exposeControls(session: Session): void {
  globalThis.runControl = (name, parameters) => {
    const { workspace } = session.store.getState();
    const platform = workspace.platform as FakePlatform;
    const context: ControlContext = { session, workspace, platform };
    return Reflect.apply(controls[name], undefined, [context, ...parameters]);
  };
}
