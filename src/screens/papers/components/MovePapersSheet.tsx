import { useTranslation } from 'react-i18next';

import { FolderSheet } from '@/components/papers/FolderPicker';

import { useMovePapers } from './useMovePapers';

interface MovePapersSheetProps {
  paperIds: string[];
  /** The folder that holds all of the papers, if one does. */
  currentFolderId?: string | null;
  onMoved?: () => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function MovePapersSheet({
  paperIds,
  currentFolderId,
  onMoved,
  onClose,
}: MovePapersSheetProps) {
  const { t } = useTranslation('papers');
  const moveToFolder = useMovePapers(paperIds, onMoved);
  return (
    <FolderSheet
      title={t('moveTo')}
      value={currentFolderId}
      onSelect={moveToFolder}
      onClose={onClose}
    />
  );
}
