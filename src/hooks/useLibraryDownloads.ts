import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import type { LibraryPaper } from '@/api/library';
import { useToast } from '@/components/ui';
import {
  downloadLibraryPaper,
  getDownloadFailure,
  listDownloads,
  type DownloadFailure,
} from '@/services/library/downloads';
import { refreshEntitlementInBackground } from '@/services/vip/entitlement';

import { useSignInGate } from './useAccount';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';
import { useVipGate } from './useVip';

export type DownloadState =
  | { status: 'idle' }
  | { status: 'active'; storedPageCount: number; cancel: () => void }
  | { status: 'failed'; failure: DownloadFailure }
  | { status: 'done'; paperId: string };

/** By library paper id. It outlives the screens, so a download continues after leaving them. */
const attemptsStore = createStore<Record<string, DownloadState | undefined>>(() => ({}));

export interface LibraryDownloads {
  getState(paper: LibraryPaper): DownloadState;
  /** Opens the Paywall first unless the user is VIP. */
  start(paper: LibraryPaper): void;
  open(paperId: string): void;
}

/** Call it in a screen, not in a recycled list item, because it holds the gated action. */
export function useLibraryDownloads(): LibraryDownloads {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const attempts = useStore(attemptsStore);
  const { data: paperIds } = useLocalQuery(['libraryDownloads'], listDownloads);

  function openPaper(paperId: string): void {
    navigation.navigate('PaperDetail', { paperId });
  }

  async function downloadPaper(paper: LibraryPaper): Promise<void> {
    if (attemptsStore.getState()[paper.id]?.status === 'active') return;
    const controller = new AbortController();
    const setAttempt = (state?: DownloadState) => attemptsStore.setState({ [paper.id]: state });
    const onProgress = (storedPageCount: number) =>
      setAttempt({ status: 'active', storedPageCount, cancel: () => controller.abort() });

    onProgress(0);
    try {
      const { workspace } = session.store.getState();
      const options = { signal: controller.signal, onProgress };
      const paperId = await downloadLibraryPaper(workspace, paper, options);
      setAttempt(undefined);
      showToast({
        message: t('download.saved', { folder: t('folderName') }),
        action: { label: t('download.open'), onPress: () => openPaper(paperId) },
      });
    } catch (error) {
      const failure = getDownloadFailure(error);
      setAttempt(controller.signal.aborted ? undefined : { status: 'failed', failure });
      // Once the device knows too, Retry opens the Paywall.
      if (failure === 'vipEnded') refreshEntitlementInBackground(session);
    }
  }

  return {
    getState({ id }) {
      const paperId = paperIds?.[id];
      return paperId ? { status: 'done', paperId } : (attempts[id] ?? { status: 'idle' });
    },
    start: useVipGate(useSignInGate(downloadPaper)),
    open: openPaper,
  };
}
