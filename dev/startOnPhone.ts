import Constants from 'expo-constants';

import { createPhonePlatform } from '@/platform/phonePlatform';
import { registerApp } from '@/root/registerApp';
import { startSession } from '@/services/startSession';

import { createFakeBilling } from './fakes/fakeBilling';
import { getApiUrl } from './getApiUrl';

export function startOnPhone(): void {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const platform = createPhonePlatform(getApiUrl(hostname));
  registerApp(() => startSession({ ...platform, billing: createFakeBilling(platform) }));
}
