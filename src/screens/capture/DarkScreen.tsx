import type { ReactNode } from 'react';

import { Screen } from '@/components/ui';
import { AppThemeProvider } from '@/theme';

/** The root of a screen that is dark in both colour schemes. */
export function DarkScreen({ children }: { children: ReactNode }) {
  return (
    <AppThemeProvider scheme="dark">
      <Screen>{children}</Screen>
    </AppThemeProvider>
  );
}
