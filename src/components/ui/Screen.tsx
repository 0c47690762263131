import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useScreenMargin, useTheme, type ColorName } from '@/theme';

import { Column, type BoxProps } from './Box';

interface ScreenProps {
  background?: ColorName;
  children: ReactNode;
}

/** The root of a screen. It shrinks above the keyboard; headers and panels apply the safe area. */
export function Screen({ background = 'background', children }: ScreenProps) {
  const { colors } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors[background] }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScrollBodyProps extends ScrollViewProps {
  gap?: number;
  ref?: Ref<ScrollView>;
}

/** The scrolling part of a screen, with the screen margins. */
export function ScrollBody({
  gap = spacing.betweenCards,
  contentContainerStyle,
  ...props
}: ScrollBodyProps) {
  const screenMargin = useScreenMargin();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...props}
      contentContainerStyle={[
        {
          flexGrow: 1,
          gap,
          paddingHorizontal: screenMargin,
          paddingTop: spacing.card,
          paddingBottom: spacing.listEnd,
        },
        contentContainerStyle,
      ]}
    />
  );
}

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** Holds a screen's tools and actions above the home indicator or the keyboard. */
export function BottomPanel({ style, ...props }: BoxProps) {
  const screenMargin = useScreenMargin();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <Column
      background="surface"
      shadow="panel"
      gap={spacing.betweenButtons}
      paddingX={screenMargin}
      paddingTop={spacing.card}
      paddingBottom={Math.max(bottomInset + 4, spacing.card)}
      {...props}
      style={[{ borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel }, style]}
    />
  );
}
