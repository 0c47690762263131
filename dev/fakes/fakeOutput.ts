import {
  OutputUnavailableError,
  type Output,
  type OutputChannel,
  type OutputFile,
  type OutputOutcome,
} from '@/platform/output';

import type { FakeDependencies } from './fakePlatform';

export interface Delivery {
  channel: OutputChannel;
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type FakeOutputBehavior = OutputOutcome | 'unavailable';

export interface FakeOutput extends Output {
  /** Every file that left the app, oldest first. */
  deliveries: Delivery[];
  behaviors: Record<OutputChannel, FakeOutputBehavior>;
}

/** In the preview, every channel ends in a browser download. */
function downloadFile({ uri, name }: OutputFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export function createFakeOutput({ readUri }: FakeDependencies): FakeOutput {
  async function deliverFile(channel: OutputChannel, file: OutputFile): Promise<OutputOutcome> {
    const behavior = output.behaviors[channel];
    if (behavior === 'unavailable') throw new OutputUnavailableError(channel);
    if (behavior === 'completed') {
      const { name, mimeType, uri } = file;
      output.deliveries.push({ channel, name, mimeType, bytes: await readUri(uri) });
      if (typeof document !== 'undefined') downloadFile(file);
    }
    return behavior;
  }

  const output: FakeOutput = {
    deliveries: [],
    behaviors: { share: 'completed', email: 'completed', print: 'completed', save: 'completed' },
    share: (file) => deliverFile('share', file),
    email: (file) => deliverFile('email', file),
    print: (file) => deliverFile('print', file),
    save: (file) => deliverFile('save', file),
  };
  return output;
}
