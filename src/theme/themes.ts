import type { ViewStyle } from 'react-native';

import { darkColors, lightColors, type ColorName } from './colors';

export type ColorScheme = 'light' | 'dark';

export type ShadowName = 'card' | 'panel' | 'page' | 'button' | 'floating';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  shadows: Record<ShadowName, ViewStyle>;
}

export const themes: Record<ColorScheme, AppTheme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    shadows: {
      card: { boxShadow: '0 4px 14px #47556917' },
      panel: { boxShadow: '0 -6px 20px #4755691a' },
      page: { boxShadow: '0 8px 22px #33415529' },
      button: { boxShadow: '0 6px 14px #0082563d' },
      floating: { boxShadow: '0 2px 8px #33415533' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    // A shadow is invisible on a dark background, so surfaces get a 1 pt outline instead.
    shadows: {
      card: { boxShadow: `0 0 0 1px ${darkColors.border}` },
      panel: { boxShadow: `0 -1px 0 0 ${darkColors.border}` },
      page: { boxShadow: '0 4px 14px #00000047' },
      button: {},
      floating: { boxShadow: '0 2px 8px #00000059' },
    },
  },
};
