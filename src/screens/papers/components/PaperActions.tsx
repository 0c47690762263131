import { useTranslation } from 'react-i18next';

import { FolderSheet } from '@/components/papers/FolderPicker';
import { ConfirmDialog, useToast } from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { deletePapers } from '@/services/papers/papers';

import { useMovePapers } from './useMovePapers';

// Each of these is open while it is mounted.

interface PaperActionProps {
  paperIds: string[];
  onDone?: () => void;
  onClose: () => void;
}

interface MovePapersSheetProps extends PaperActionProps {
  /** The folder that holds all of the papers, if one does. */
  currentFolderId?: string | null;
}

export function MovePapersSheet({
  paperIds,
  currentFolderId,
  onDone,
  onClose,
}: MovePapersSheetProps) {
  const { t } = useTranslation('papers');
  const moveToFolder = useMovePapers(paperIds, onDone);
  return (
    <FolderSheet
      title={t('moveTo')}
      value={currentFolderId}
      onSelect={moveToFolder}
      onClose={onClose}
    />
  );
}

export function DeletePapersDialog({ paperIds, onDone, onClose }: PaperActionProps) {
  const { t } = useTranslation(['papers', 'common']);
  const showToast = useToast();
  const deletion = useLocalMutation(deletePapers);
  const count = paperIds.length;

  function finishDeletion() {
    showToast({ message: t('deletion.done', { count }) });
    onClose();
    onDone?.();
  }

  return (
    <ConfirmDialog
      visible
      title={t('deletion.title', { count })}
      message={t('deletion.message', { count })}
      confirmLabel={t('common:delete')}
      busy={deletion.isPending}
      error={deletion.isError ? t('common:saveFailed') : null}
      onConfirm={() => deletion.mutate(paperIds, { onSuccess: finishDeletion })}
      onCancel={onClose}
    />
  );
}
