import type { InitialState } from '@react-navigation/native';

import { preferencesStore } from '@/services/preferences';

export function getInitialState(): InitialState {
  const { hasCompletedOnboarding } = preferencesStore.getState();
  return { routes: [{ name: hasCompletedOnboarding ? 'Tabs' : 'Welcome' }] };
}
