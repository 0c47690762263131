import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useToast } from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { deleteMistakes } from '@/services/mistakes/mistakes';
import { deletePapers } from '@/services/papers/papers';

const DELETE_FUNCTIONS = { papers: deletePapers, mistakes: deleteMistakes };

interface DeletionDialogProps {
  kind: keyof typeof DELETE_FUNCTIONS;
  ids: string[];
  onDeleted: () => void;
  onClose: () => void;
}

/** Confirms and performs the deletion of papers or mistakes. Open while it is mounted. */
export function DeletionDialog({ kind, ids, onDeleted, onClose }: DeletionDialogProps) {
  const { t } = useTranslation(['common', 'papers', 'mistakes']);
  const showToast = useToast();
  const count = ids.length;
  // The callbacks are part of the mutation, because the deletion can unmount this component.
  const deletion = useLocalMutation(async (workspace) => {
    await DELETE_FUNCTIONS[kind](workspace, ids);
    showToast({ message: t(`${kind}:deletion.done`, { count }) });
    onClose();
    onDeleted();
  });

  return (
    <ConfirmDialog
      visible
      title={t(`${kind}:deletion.title`, { count })}
      message={t(`${kind}:deletion.message`, { count })}
      confirmLabel={t('delete')}
      busy={deletion.isPending}
      error={deletion.isError ? t('saveFailed') : null}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
