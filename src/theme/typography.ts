import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import { Platform, type TextStyle } from 'react-native';

/** The fonts that the app loads at launch. */
export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Feather.font,
};

/** Each weight is its own family: Android drops a runtime-loaded font that has a `fontWeight`. */
export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
  /** The system's serif, for text that represents a printed page. */
  serif: Platform.select({ ios: 'Georgia', default: 'serif' }),
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  row: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  tool: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits the system's text scale: large type and the labels of packed controls grow less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.25,
  title: 1.4,
  heading: 1.6,
  button: 1.5,
  strong: 1.8,
  row: 1.8,
  body: 2,
  control: 1.5,
  label: 1.6,
  caption: 1.8,
  tool: 1.3,
  micro: 1.6,
};

/** The limit in headers and the tab bar, which do not scroll and leave the rest to the content. */
export const MAX_BAR_FONT_SCALE = 1.25;
