import { PaperDetailScreen } from '@/screens/papers/PaperDetailScreen';
import { PaperListScreen } from '@/screens/papers/PaperListScreen';
import type { PaperFilter } from '@/services/papers/papers';

import { Stack } from '../Stack';

export type PaperParamList = {
  PaperDetail: { paperId: string };
  /** With `selectedPaperIds`, the list opens in selection mode. */
  PaperList: PaperFilter & { selectedPaperIds?: string[] };
};

export const paperScreens = (
  <Stack.Group>
    <Stack.Screen name="PaperDetail" component={PaperDetailScreen} />
    <Stack.Screen name="PaperList" component={PaperListScreen} />
  </Stack.Group>
);
