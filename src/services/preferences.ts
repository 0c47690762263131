import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  language: 'system' | 'en' | 'zh';
  appearance: 'system' | 'light' | 'dark';
  hasCompletedOnboarding: boolean;
  /** True once the user has been told that pages are sent to the server. */
  hasSeenUploadNotice: boolean;
}

/** Settings of the device, shared by every account on it. `setState` saves them. */
export const preferencesStore = createStore<Preferences>()(
  persist(
    (): Preferences => ({
      language: 'system',
      appearance: 'system',
      hasCompletedOnboarding: false,
      hasSeenUploadNotice: false,
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export async function loadPreferences(): Promise<void> {
  await preferencesStore.persist.rehydrate();
}
