import type { Platform } from '@/platform/platform';
import type { Sqlite } from '@/platform/sqlite';

import { createFakeBilling } from './fakeBilling';
import { FakeFileStore } from './fakeFileStore';
import { createFakeHtmlToPdf } from './fakeHtmlToPdf';
import { createFakeOutput } from './fakeOutput';
import type { KeyValueStore } from './keyValueStore';

export type FakeDependencies = Pick<Platform, 'apiUrl' | 'cache' | 'readUri' | 'secureStore'>;

export interface FakePlatform extends Platform {
  documents: FakeFileStore;
  cache: FakeFileStore;
  output: ReturnType<typeof createFakeOutput>;
  htmlToPdf: ReturnType<typeof createFakeHtmlToPdf>;
  billing: ReturnType<typeof createFakeBilling>;
  openSettingsCallCount: number;
}

export function createFakePlatform(
  apiUrl: string,
  store: KeyValueStore,
  sqlite: Sqlite,
): FakePlatform {
  const dependencies = {
    apiUrl,
    cache: new FakeFileStore(store, 'cache'),
    readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    secureStore: {
      get: async (key) => (await store.get<string>(`secure/${key}`)) ?? null,
      set: (key, value) => store.set(`secure/${key}`, value),
      delete: (key) => store.del(`secure/${key}`),
    },
  } satisfies FakeDependencies;
  const platform: FakePlatform = {
    ...dependencies,
    documents: new FakeFileStore(store, 'documents'),
    deleteUri: async (uri) => URL.revokeObjectURL(uri),
    clearImageCache: async () => undefined,
    sqlite,
    output: createFakeOutput(dependencies),
    htmlToPdf: createFakeHtmlToPdf(dependencies),
    billing: createFakeBilling(dependencies),
    openSettingsCallCount: 0,
    async openSettings() {
      platform.openSettingsCallCount += 1;
    },
  };
  return platform;
}
