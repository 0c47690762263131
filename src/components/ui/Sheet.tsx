import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppThemeProvider, motion, radii, spacing, useScreenMargin, useTheme } from '@/theme';

import { Column, Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAndroidBackButton } from './useAndroidBackButton';

const ANIMATION = { duration: motion.sheetDuration, easing: Easing.out(Easing.cubic) };

export const IsInSheetContext = createContext(false);

/** Lets `OverlayProvider` count the open sheets. */
export const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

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

/** Replaces the library's handle, which screen readers announce in English. */
function SheetHandle() {
  return (
    <Column align="center" paddingTop={8} paddingBottom={6}>
      <Column
        width={38}
        height={4}
        radius="round"
        background="borderStrong"
        style={{ opacity: 0.45 }}
      />
    </Column>
  );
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
  const screenMargin = useScreenMargin();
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
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);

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
      style={{ marginHorizontal: screenMargin - spacing.screen }}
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
      handleComponent={SheetHandle}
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
