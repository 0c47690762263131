import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppThemeProvider, motion, radii, spacing, useTheme } from '@/theme';

import { Column, Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAndroidBackButton } from './useAndroidBackButton';

const ANIMATION = { duration: motion.sheetDuration, easing: Easing.out(Easing.cubic) };

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  visible: boolean;
  /** Called when the user closes the sheet, and not when `visible` becomes false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Content before the title, such as a thumbnail. */
  leading?: ReactNode;
  /** When false, a swipe or a press outside does not close the sheet. The close button does. */
  dismissible?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet that fits its content and scrolls when it must. The children mount when it
 * opens, under `OverlayProvider`, so they cannot read a screen's own contexts.
 */
export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <PresentedSheet {...props} /> : null;
}

/** Replaces the library's background, which screen readers announce as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, { pointerEvents: 'none' }]} />;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  leading,
  dismissible = true,
  children,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation('common');
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  // Unmounting the modal runs its closing animation and then calls `onDismiss`.
  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  useAndroidBackButton(onClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={dismissible ? 'close' : 'none'}
        style={[props.style, { backgroundColor: colors.scrim }]}
      />
    ),
    [colors.scrim, dismissible],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 12}
      animationConfigs={ANIMATION}
      enablePanDownToClose={dismissible}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: radii.panel,
        borderTopRightRadius: radii.panel,
      }}
      handleStyle={{ paddingTop: 8, paddingBottom: 6 }}
      handleIndicatorStyle={{ width: 38, backgroundColor: colors.borderStrong, opacity: 0.45 }}
      onDismiss={() => {
        if (isMountedRef.current) onClose();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <AppThemeProvider scheme={scheme}>
          <IsInSheetContext value>
            <Column
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              gap={14}
              paddingX={spacing.screen}
              paddingTop={4}
              paddingBottom={Math.max(insets.bottom + 4, spacing.screen)}
            >
              <Row gap={12}>
                {leading}
                <Column flex={1}>
                  <Text role="heading" variant="title" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="textMuted" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  ) : null}
                </Column>
                <IconButton icon="x" label={t('close')} onPress={() => onClose()} />
              </Row>
              {children}
            </Column>
          </IsInSheetContext>
        </AppThemeProvider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
