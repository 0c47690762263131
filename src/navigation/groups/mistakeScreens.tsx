import { EditMistakeScreen } from '@/screens/mistakes/EditMistakeScreen';
import { MistakeDetailScreen } from '@/screens/mistakes/MistakeDetailScreen';
import { MistakeViewerScreen } from '@/screens/mistakes/MistakeViewerScreen';
import { PracticeScreen } from '@/screens/mistakes/PracticeScreen';
import { ProgressScreen } from '@/screens/mistakes/ProgressScreen';
import { QuestionCropScreen } from '@/screens/mistakes/QuestionCropScreen';
import type { CropVersion } from '@/screens/mistakes/shared/CropImage';

import { Stack } from '../Stack';

export type MistakeParamList = {
  /** Without a paperId, the pages come from the scan draft. */
  QuestionCrop: { paperId?: string; pageIndex?: number };
  MistakeDetail: { mistakeId: string };
  MistakeViewer: { mistakeId: string; version: CropVersion };
  EditMistake: { mistakeId: string };
  Practice: undefined;
  Progress: undefined;
};

export const mistakeScreens = (
  <Stack.Group>
    {/* A box that starts at the screen's edge must not swipe back. */}
    <Stack.Screen
      name="QuestionCrop"
      component={QuestionCropScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="MistakeDetail" component={MistakeDetailScreen} />
    <Stack.Screen
      name="MistakeViewer"
      component={MistakeViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen
      name="EditMistake"
      component={EditMistakeScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen
      name="Practice"
      component={PracticeScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="Progress" component={ProgressScreen} />
  </Stack.Group>
);
