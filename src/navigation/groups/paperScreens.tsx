import { PaperDetailScreen } from '@/screens/papers/PaperDetailScreen';
import { PaperListScreen } from '@/screens/papers/PaperListScreen';
import type { PaperFilter } from '@/services/papers/papers';

import { Stack } from '../Stack';

export type PaperParamList = {
  PaperDetail: { paperId: string };
  PaperList: PaperFilter & {
    /** Opens the list in selection mode. */
    selectedPaperIds?: string[];
    /** Makes moving to this folder the only action on the selection. */
    destinationFolderId?: string;
  };
};

export const paperScreens = (
  <Stack.Group>
    <Stack.Screen name="PaperDetail" component={PaperDetailScreen} />
    <Stack.Screen name="PaperList" component={PaperListScreen} />
  </Stack.Group>
);
