import { WordEditorScreen } from '@/screens/word/WordEditorScreen';

import { Stack } from '../Stack';

export type WordParamList = {
  WordEditor: { paperId: string };
};

export const wordScreens = (
  <Stack.Group>
    <Stack.Screen name="WordEditor" component={WordEditorScreen} />
  </Stack.Group>
);
