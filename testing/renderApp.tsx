import '@/i18n';

import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient } from '@/hooks/useLocalQuery';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { RootStackParamList } from '@/navigation/routes';
import { SessionProviders } from '@/root/SessionProviders';
import type { Session } from '@/services/session/session';
import { AppThemeProvider } from '@/theme';

configure({ asyncUtilTimeout: 15_000 });
// Query results arrive on timers, outside the act scope of any test step.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Renders the app with `name` open, above the tabs unless it is `Tabs`. */
export function renderApp<Name extends keyof RootStackParamList>(
  session: Session,
  name: Name,
  params?: RootStackParamList[Name],
): void {
  const queryClient = createQueryClient();
  // A finite gcTime leaves timers that keep the Jest worker alive.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  render(
    <GestureHandlerRootView>
      <AppThemeProvider scheme="light">
        <QueryClientProvider client={queryClient}>
          <SessionProviders session={session} initialState={{ routes }}>
            <RootNavigator />
          </SessionProviders>
        </QueryClientProvider>
      </AppThemeProvider>
    </GestureHandlerRootView>,
  );
}

/** Gives each `MeasuredArea` a size, because Jest performs no layout. */
export async function layOutMeasuredAreas(): Promise<void> {
  for (const area of await screen.findAllByTestId('measured-area')) {
    fireEvent(area, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } });
  }
}
