import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, useScreenMargin } from '@/theme';

import { AnimatedEntrance } from './AnimatedEntrance';
import { Column, Row } from './Box';
import { Icon } from './Icon';
import { SetSheetCountContext } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 6000;
/** Clears the tab bar and a panel with two rows of buttons. */
const TOAST_BOTTOM_OFFSET = 140;

interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a stable function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast requires an OverlayProvider ancestor');
  return showToast;
}

/** Hosts sheets and toasts. Mount it inside every provider that a sheet's content reads. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <SetSheetCountContext value={setSheetCount}>
        <BottomSheetModalProvider>
          {/* A sheet is not a native modal, so screen readers would still reach the screen under it. */}
          <Column
            flex={1}
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          >
            {children}
          </Column>
        </BottomSheetModalProvider>
      </SetSheetCountContext>
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const screenMargin = useScreenMargin();
  const insets = useSafeAreaInsets();
  const { message, tone, action } = toast;
  return (
    <AnimatedEntrance
      style={{
        position: 'absolute',
        left: screenMargin,
        right: screenMargin,
        bottom: insets.bottom + TOAST_BOTTOM_OFFSET,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Row
        role="status"
        gap={10}
        minHeight={52}
        paddingX={16}
        paddingY={4}
        radius="button"
        background="text"
        shadow="page"
      >
        <Icon name={tone === 'error' ? 'alert-circle' : 'check-circle'} color="background" />
        <Text variant="control" color="background" flex={1}>
          {message}
        </Text>
        {action && (
          <Touchable
            center
            minHeight={MIN_TOUCH_SIZE}
            minWidth={MIN_TOUCH_SIZE}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text underline variant="control" color="primarySoft">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </AnimatedEntrance>
  );
}
