import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OverlayProvider } from '@/components/ui';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useLocalQueryInvalidation } from '@/hooks/useLocalQuery';
import { SessionContext } from '@/hooks/useSession';
import { navigationRef } from '@/navigation/navigationRef';
import type { Session } from '@/services/session/session';
import { useTheme } from '@/theme';

function SessionEffects() {
  useLocalQueryInvalidation();
  useEntitlementRefresh();
  return null;
}

interface SessionProvidersProps {
  session: Session;
  initialState: InitialState;
  children: ReactNode;
}

/** The contexts of every screen. Sheets render in `OverlayProvider`, so it is the innermost. */
export function SessionProviders({ session, initialState, children }: SessionProvidersProps) {
  const { colors, scheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <SessionContext value={session}>
      <SessionEffects />
      <NavigationContainer ref={navigationRef} theme={navigationTheme} initialState={initialState}>
        <OverlayProvider>{children}</OverlayProvider>
      </NavigationContainer>
    </SessionContext>
  );
}
