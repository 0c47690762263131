import { Image } from 'expo-image';
import * as ExpoSecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { createStoreBilling } from './billing';
import { createCacheStore, createDocumentStore, deleteUri, readUri } from './fileStore';
import { expoHtmlToPdf } from './htmlToPdf';
import { phoneOutput } from './output';
import type { Platform } from './platform';
import { expoSqlite } from './sqlite';

// By default, iOS refuses to read a token while the screen is locked, as it may be during a job.
const KEYCHAIN_OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK };

export function createPhonePlatform(apiUrl: string): Platform {
  return {
    apiUrl,
    documents: createDocumentStore(),
    cache: createCacheStore(),
    readUri,
    deleteUri,
    clearImageCache: () => Image.clearDiskCache(),
    sqlite: expoSqlite,
    secureStore: {
      get: ExpoSecureStore.getItemAsync,
      set: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      delete: ExpoSecureStore.deleteItemAsync,
    },
    output: phoneOutput,
    htmlToPdf: expoHtmlToPdf,
    billing: createStoreBilling(),
    openSettings: () => Linking.openSettings(),
  };
}
