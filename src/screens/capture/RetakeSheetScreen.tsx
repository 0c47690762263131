import type { Sheet } from '@/domain/scan';
import { useWorkspace } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { replaceDraftSheet } from '@/services/scans/draft';

import { RetakeCamera } from './camera/RetakeCamera';
import { DarkScreen } from './DarkScreen';

export function RetakeSheetScreen({ navigation, route }: ScreenProps<'RetakeSheet'>) {
  const workspace = useWorkspace();

  async function replaceSheet(sheet: Sheet): Promise<void> {
    await replaceDraftSheet(workspace, route.params.sheetId, sheet);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <DarkScreen>
      <RetakeCamera onSheet={replaceSheet} onClose={navigation.goBack} />
    </DarkScreen>
  );
}
