import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui';
import { AppThemeProvider } from '@/theme';

/** The root of a screen that is dark in both colour schemes. */
export function DarkScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <AppThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </AppThemeProvider>
  );
}
