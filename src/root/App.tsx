import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/hooks/useLocalQuery';
import { useResolvedColorScheme, useResolvedLanguage } from '@/hooks/usePreferences';
import { i18n } from '@/i18n';
import { getInitialState } from '@/navigation/getInitialState';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Session } from '@/services/session/session';
import { AppThemeProvider, fontAssets } from '@/theme';

import { ErrorBoundary, RecoveryScreen } from './ErrorBoundary';
import { SessionProviders } from './SessionProviders';

interface AppProps {
  startSession: () => Promise<Session>;
}

/** Reads the initial state when it mounts, which is also on the error boundary's Retry. */
function SessionNavigator({ session }: { session: Session }) {
  return (
    <SessionProviders session={session} initialState={getInitialState()}>
      <RootNavigator />
    </SessionProviders>
  );
}

function Launcher({ startSession }: AppProps) {
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: async () => {
      await loadFonts(fontAssets);
      return startSession();
    },
    staleTime: 'static',
    structuralSharing: false,
  });

  useEffect(() => {
    if (!launch.isPending) SplashScreen.hide();
  }, [launch.isPending]);

  if (launch.isPending) return null;
  if (launch.isError) return <RecoveryScreen onRetry={launch.refetch} />;
  return (
    <ErrorBoundary>
      <SessionNavigator session={launch.data} />
    </ErrorBoundary>
  );
}

export function App({ startSession }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const scheme = useResolvedColorScheme();
  const language = useResolvedLanguage();

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppThemeProvider scheme={scheme}>
          <QueryClientProvider client={queryClient}>
            {/* Every header is dark, in both schemes. */}
            <StatusBar style="light" />
            <Launcher startSession={startSession} />
          </QueryClientProvider>
        </AppThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
