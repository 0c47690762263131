import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanMode } from '@/domain/page';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { usePreference } from '@/hooks/usePreferences';
import { useVipGate } from '@/hooks/useVip';
import { formatDate, formatTime } from '@/i18n/formatDate';
import type { ScreenProps } from '@/navigation/routes';
import { preferencesStore } from '@/services/preferences';
import { saveDraftAsPaper } from '@/services/scans/draft';

const NEXT_ROUTES = { erase: 'Processing', notes: 'Result', word: 'WordEditor' } as const;

export interface ScanConfirmation {
  confirm(): void;
  /** The number of pages straightened so far, or null unless the scan is being saved. */
  finishedPageCount: number | null;
  hasFailed: boolean;
  uploadNotice: { visible: boolean; onAccept(): void; onClose(): void };
}

/** Takes a draft from Adjust to the next screen of its mode. */
export function useScanConfirmation(
  navigation: ScreenProps<'Adjust'>['navigation'],
  mode: ScanMode,
): ScanConfirmation {
  const { t } = useTranslation('scan');
  const hasSeenUploadNotice = usePreference('hasSeenUploadNotice');
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  const [finishedPageCount, setFinishedPageCount] = useState(0);
  const save = useLocalMutation(saveDraftAsPaper);

  function submitDraft(): void {
    if (mode === 'mistake') return navigation.navigate('QuestionCrop', {});
    const now = new Date();
    const title = t(`modes.${mode}.defaultTitle`, { date: formatDate(now), time: formatTime(now) });
    setFinishedPageCount(0);
    save.mutate(
      { title, mode, onProgress: setFinishedPageCount },
      {
        onSuccess: (paperId) =>
          navigation.reset({
            index: 1,
            routes: [
              { name: 'Tabs', params: { screen: 'Papers' } },
              { name: NEXT_ROUTES[mode], params: { paperId } },
            ],
          }),
      },
    );
  }

  function submitAfterNotice(): void {
    if (mode === 'notes' || hasSeenUploadNotice) submitDraft();
    else setIsNoticeVisible(true);
  }
  const submitAsVip = useVipGate(submitAfterNotice);

  return {
    confirm: mode === 'word' ? submitAsVip : submitAfterNotice,
    finishedPageCount: save.isPending || save.isSuccess ? finishedPageCount : null,
    hasFailed: save.isError,
    uploadNotice: {
      visible: isNoticeVisible,
      onClose: () => setIsNoticeVisible(false),
      onAccept() {
        preferencesStore.setState({ hasSeenUploadNotice: true });
        setIsNoticeVisible(false);
        submitDraft();
      },
    },
  };
}
