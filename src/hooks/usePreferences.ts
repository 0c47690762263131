import { useLocales } from 'expo-localization';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { preferencesStore, type Preferences } from '@/services/preferences';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(preferencesStore, (preferences) => preferences[key]);
}

export function useResolvedLanguage(): 'en' | 'zh' {
  const language = usePreference('language');
  const [systemLocale] = useLocales();
  if (language !== 'system') return language;
  return systemLocale.languageCode === 'zh' ? 'zh' : 'en';
}

export function useResolvedColorScheme(): 'light' | 'dark' {
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme();
  if (appearance !== 'system') return appearance;
  return systemScheme === 'dark' ? 'dark' : 'light';
}
