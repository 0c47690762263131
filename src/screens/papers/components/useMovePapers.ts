import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import type { Folder } from '@/services/papers/folders';
import { movePapers } from '@/services/papers/papers';

/** Returns a function that moves the papers to a folder, or to Unfiled, and shows the result. */
export function useMovePapers(
  paperIds: string[],
  onMoved?: () => void,
): (folder: Folder | null) => Promise<void> {
  const { t } = useTranslation(['papers', 'common']);
  const showToast = useToast();
  const move = useLocalMutation(movePapers);

  return async (folder) => {
    try {
      await move.mutateAsync({ paperIds, folderId: folder?.id ?? null });
      showToast({ message: t('moved', { name: folder?.name ?? t('folder.unfiled') }) });
      onMoved?.();
    } catch {
      showToast({ tone: 'error', message: t('common:saveFailed') });
    }
  };
}
