// Hermes has no Intl.PluralRules. Without it, i18next looks up `_one` keys, which Chinese lacks.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Session } from '@/services/session/session';

import { App } from './App';

export function registerApp(startSession: () => Promise<Session>): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App startSession={startSession} />);
}
