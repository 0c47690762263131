import type { ReactNode } from 'react';
import { ThemeProvider } from 'styled-components/native';

import { themes, type ColorScheme } from './themes';

interface AppThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Provides the theme. Nest it to force a scheme on one screen. */
export function AppThemeProvider({ scheme, children }: AppThemeProviderProps) {
  return <ThemeProvider theme={themes[scheme]}>{children}</ThemeProvider>;
}
