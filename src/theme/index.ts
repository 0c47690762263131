export { useTheme } from 'styled-components/native';

export { AppThemeProvider } from './AppThemeProvider';
export type { ColorName } from './colors';
export { MIN_TOUCH_SIZE, motion, radii, spacing, type RadiusName } from './metrics';
export { themes, type AppTheme, type ColorScheme, type ShadowName } from './themes';
export { getToneColors, subjectIcons, type Tone, type ToneColors } from './tones';
export {
  fontAssets,
  fonts,
  MAX_BAR_FONT_SCALE,
  maxFontScales,
  typography,
  type TextVariant,
} from './typography';
export { useIsCompactHeight, useIsCompactWidth, useScreenMargin } from './windowSize';
