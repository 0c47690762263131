import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderFormSheet } from '@/components/papers/FolderFormSheet';
import { ConfirmDialog, IconButton, OptionSheet, useToast } from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { deleteFolder, type Folder } from '@/services/papers/folders';

/** The header button that renames or deletes a folder. */
export function FolderMenu({ folder }: { folder: Folder }) {
  const { t } = useTranslation(['papers', 'common']);
  const showToast = useToast();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  // The toast is part of the mutation, because the deletion unmounts this component.
  const deletion = useLocalMutation(async (workspace) => {
    await deleteFolder(workspace, folder.id);
    showToast({ message: t('folder.deleted') });
  });

  return (
    <>
      <IconButton
        variant="header"
        icon="more-horizontal"
        label={t('folder.options')}
        onPress={() => setOverlay('menu')}
      />
      <OptionSheet
        visible={overlay === 'menu'}
        title={folder.name}
        options={[
          { value: 'rename', label: t('folder.rename'), icon: 'edit-2' },
          { value: 'delete', label: t('folder.delete'), icon: 'trash-2', destructive: true },
        ]}
        onSelect={setOverlay}
        onClose={closeOverlay}
      />
      {overlay === 'rename' && <FolderFormSheet folder={folder} onClose={closeOverlay} />}
      <ConfirmDialog
        visible={overlay === 'delete'}
        title={t('folder.deleteTitle', { name: folder.name })}
        message={t('folder.deleteMessage')}
        confirmLabel={t('common:delete')}
        busy={deletion.isPending}
        error={deletion.isError ? t('common:saveFailed') : null}
        onConfirm={() => deletion.mutate()}
        onCancel={closeOverlay}
      />
    </>
  );
}
