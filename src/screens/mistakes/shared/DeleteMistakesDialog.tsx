import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useToast } from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { deleteMistakes } from '@/services/mistakes/mistakes';

interface DeleteMistakesDialogProps {
  mistakeIds: string[];
  onDeleted: () => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export function DeleteMistakesDialog({
  mistakeIds,
  onDeleted,
  onCancel,
}: DeleteMistakesDialogProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const showToast = useToast();
  const count = mistakeIds.length;
  const deletion = useLocalMutation(async (workspace) => {
    await deleteMistakes(workspace, mistakeIds);
    showToast({ message: t('deletion.done', { count }) });
    onDeleted();
  });
  return (
    <ConfirmDialog
      visible
      title={t('deletion.title', { count })}
      message={t('deletion.message', { count })}
      confirmLabel={t('common:delete')}
      busy={deletion.isPending}
      error={deletion.isError ? t('common:saveFailed') : null}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    />
  );
}
