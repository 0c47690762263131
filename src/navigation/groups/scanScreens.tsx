import type { ScanMode } from '@/domain/page';
import { AdjustScreen } from '@/screens/capture/AdjustScreen';
import { CaptureScreen } from '@/screens/capture/CaptureScreen';
import { RetakeSheetScreen } from '@/screens/capture/RetakeSheetScreen';
import { AdjustPageScreen, RetakePageScreen } from '@/screens/capture/SavedPageScreens';

import { Stack } from '../Stack';

export type ScanParamList = {
  /** Unless `addsToDraft`, an unfinished scan first asks whether to continue it. */
  Capture: { mode?: ScanMode; startWithImport?: boolean; addsToDraft?: boolean } | undefined;
  Adjust: undefined;
  /** Replaces a photo of the unfinished scan. */
  RetakeSheet: { sheetId: string };
  /** Replaces the photo of a saved page. */
  RetakePage: { pageId: string };
  /** Reopens the corners of a saved page. */
  AdjustPage: { pageId: string };
};

const CAMERA_OPTIONS = { animation: 'slide_from_bottom' } as const;

// The back swipe would take over the drag of a handle near the screen's edge.
export const scanScreens = (
  <Stack.Group screenOptions={{ gestureEnabled: false }}>
    <Stack.Screen name="Capture" component={CaptureScreen} options={CAMERA_OPTIONS} />
    <Stack.Screen name="Adjust" component={AdjustScreen} />
    <Stack.Screen name="RetakeSheet" component={RetakeSheetScreen} options={CAMERA_OPTIONS} />
    <Stack.Screen name="RetakePage" component={RetakePageScreen} options={CAMERA_OPTIONS} />
    <Stack.Screen name="AdjustPage" component={AdjustPageScreen} />
  </Stack.Group>
);
