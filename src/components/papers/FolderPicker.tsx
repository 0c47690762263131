import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldError, IconTile, OptionSheet, SelectField } from '@/components/ui';
import { useFolders } from '@/hooks/usePapers';
import type { Folder } from '@/services/papers/folders';

import { getFolderAppearance } from './folderAppearance';
import { FolderFormSheet } from './FolderFormSheet';

interface FolderSheetProps {
  title: string;
  /** The current folder: null for Unfiled, undefined when there is no single one. */
  value?: string | null;
  /** Receives null for Unfiled. */
  onSelect: (folder: Folder | null) => void;
  onClose: () => void;
}

/** Chooses a folder or creates one. Open while it is mounted. */
export function FolderSheet({ title, value, onSelect, onClose }: FolderSheetProps) {
  const { t } = useTranslation(['papers', 'common']);
  const { data: folders = [], isPending, isError } = useFolders();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) return <FolderFormSheet onSaved={onSelect} onClose={onClose} />;
  return (
    <OptionSheet
      visible={!isPending}
      title={title}
      value={value}
      options={[null, ...folders].map((folder) => ({
        value: folder?.id ?? null,
        label: folder?.name ?? t('folder.unfiled'),
        leading: <IconTile size={36} {...getFolderAppearance(folder)} />,
      }))}
      onSelect={(folderId) => onSelect(folders.find(({ id }) => id === folderId) ?? null)}
      onClose={onClose}
    >
      {isError && <FieldError message={t('common:loadFailed')} />}
      <Button
        variant="tonal"
        icon="plus-circle"
        label={t('folder.create')}
        onPress={() => setIsCreating(true)}
      />
    </OptionSheet>
  );
}

interface FolderPickerProps {
  /** Null for Unfiled. */
  value: string | null;
  onChange: (folderId: string | null) => void;
  flex?: number;
}

/** A field that shows a folder's name and opens a `FolderSheet`. */
export function FolderPicker({ value, onChange, flex }: FolderPickerProps) {
  const { t } = useTranslation('papers');
  const [isOpen, setIsOpen] = useState(false);
  const folder = useFolders().data?.find(({ id }) => id === value) ?? null;
  return (
    <>
      <SelectField
        label={t('folder.label')}
        value={folder?.name ?? t('folder.unfiled')}
        icon={getFolderAppearance(folder).icon}
        flex={flex}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FolderSheet
          title={t('folder.label')}
          value={folder?.id ?? null}
          onSelect={(selected) => onChange(selected?.id ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
