import * as ExpoSecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { createStoreBilling } from './billing';
import { createCacheStore, createDocumentStore, deleteUri, readUri } from './fileStore';
import { expoHtmlToPdf } from './htmlToPdf';
import { phoneOutput } from './output';
import type { Platform } from './platform';
import { expoSqlite } from './sqlite';

export function createPhonePlatform(apiUrl: string): Platform {
  return {
    apiUrl,
    documents: createDocumentStore(),
    cache: createCacheStore(),
    readUri,
    deleteUri,
    sqlite: expoSqlite,
    secureStore: {
      get: ExpoSecureStore.getItemAsync,
      set: ExpoSecureStore.setItemAsync,
      delete: ExpoSecureStore.deleteItemAsync,
    },
    output: phoneOutput,
    htmlToPdf: expoHtmlToPdf,
    billing: createStoreBilling(),
    openSettings: () => Linking.openSettings(),
  };
}
