import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './locales/account';
import { common } from './locales/common';
import { exporting } from './locales/exporting';
import { library } from './locales/library';
import { me } from './locales/me';
import { mistakes } from './locales/mistakes';
import { papers } from './locales/papers';
import { recovery } from './locales/recovery';
import { result } from './locales/result';
import { scan } from './locales/scan';
import { vip } from './locales/vip';
import { word } from './locales/word';

export const namespaces = {
  account,
  common,
  exporting,
  library,
  me,
  mistakes,
  papers,
  recovery,
  result,
  scan,
  vip,
  word,
};

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function getResources(language: 'en' | 'zh'): Record<string, object> {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, translations]) => [name, translations[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: getResources('en'), zh: getResources('zh') },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text as text, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});
