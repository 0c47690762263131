import type { ScreenProps } from '@/navigation/routes';

import { DarkScreen } from './DarkScreen';
import { SavedPageEditor } from './SavedPageEditor';

export function AdjustPageScreen({ route }: ScreenProps<'AdjustPage'>) {
  return (
    <DarkScreen>
      <SavedPageEditor pageId={route.params.pageId} startsWithCamera={false} />
    </DarkScreen>
  );
}

export function RetakePageScreen({ route }: ScreenProps<'RetakePage'>) {
  return (
    <DarkScreen>
      <SavedPageEditor pageId={route.params.pageId} startsWithCamera />
    </DarkScreen>
  );
}
