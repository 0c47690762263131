import Constants from 'expo-constants';

import { registerApp } from '@/root/registerApp';
import { createPhonePlatform } from '@/platform/phonePlatform';
import { startSession } from '@/services/startSession';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');

registerApp(() => startSession(createPhonePlatform(apiUrl)));
