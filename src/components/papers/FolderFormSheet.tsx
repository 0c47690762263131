import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { useNameError } from '@/hooks/useNameError';
import { papers as paperTranslations } from '@/i18n/locales/papers';
import { saveFolder, type Folder } from '@/services/papers/folders';

import { SubjectChipField } from './SubjectChips';

const RESERVED_NAMES = Object.values(paperTranslations).map(({ folder }) => folder.unfiled);

interface FolderFormSheetProps {
  /** The folder to rename. Without it, the sheet creates one. */
  folder?: Folder;
  onSaved?: (folder: Folder) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function FolderFormSheet({ folder, onSaved, onClose }: FolderFormSheetProps) {
  const { t } = useTranslation(['papers', 'common']);
  const [subject, setSubject] = useState(folder?.subject ?? null);
  const save = useLocalMutation(saveFolder);
  const getNameError = useNameError();

  async function submitFolder(name: string) {
    const input = { folderId: folder?.id, name, subject, reservedNames: RESERVED_NAMES };
    const savedFolder = await save.mutateAsync(input);
    onSaved?.(savedFolder);
  }

  return (
    <NameSheet
      visible
      title={t(folder ? 'folder.rename' : 'folder.create')}
      label={t('folder.name')}
      placeholder={t('folder.namePlaceholder')}
      initialValue={folder?.name}
      submitLabel={t(folder ? 'common:save' : 'common:create')}
      onSubmit={submitFolder}
      getErrorMessage={getNameError}
      onClose={onClose}
    >
      <SubjectChipField label={t('folder.optionalSubject')} value={subject} onChange={setSubject} />
    </NameSheet>
  );
}
