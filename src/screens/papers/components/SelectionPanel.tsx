import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionDialog } from '@/components/DeletionDialog';
import { PaperExportSheet } from '@/components/export/PaperExportSheet';
import { BottomPanel, Button, Row, ToolButton } from '@/components/ui';
import type { Folder } from '@/services/papers/folders';

import { MovePapersSheet } from './MovePapersSheet';
import { useMovePapers } from './useMovePapers';

type Action = 'move' | 'delete' | 'export' | 'print';

interface SelectionPanelProps {
  paperIds: string[];
  /** Called when an action has succeeded. */
  onDone: () => void;
}

/** Moves, deletes, prints or exports the selected papers as one job. */
export function SelectionPanel({ paperIds, onDone }: SelectionPanelProps) {
  const { t } = useTranslation(['papers', 'common']);
  const [action, setAction] = useState<Action | null>(null);
  const actionProps = { paperIds, onClose: () => setAction(null) };
  const getButtonProps = (buttonAction: Action) => ({
    disabled: paperIds.length === 0,
    onPress: () => setAction(buttonAction),
  });

  return (
    <>
      <BottomPanel paddingTop={10}>
        <Row>
          <ToolButton icon="folder" label={t('move')} {...getButtonProps('move')} />
          <ToolButton icon="printer" label={t('print')} {...getButtonProps('print')} />
          <ToolButton
            destructive
            icon="trash-2"
            label={t('common:delete')}
            {...getButtonProps('delete')}
          />
        </Row>
        <Button icon="upload" label={t('export')} {...getButtonProps('export')} />
      </BottomPanel>
      {action === 'move' && <MovePapersSheet {...actionProps} onMoved={onDone} />}
      {action === 'delete' && (
        <DeletionDialog
          kind="papers"
          ids={paperIds}
          onDeleted={onDone}
          onClose={actionProps.onClose}
        />
      )}
      {(action === 'export' || action === 'print') && (
        <PaperExportSheet {...actionProps} intent={action} onExported={onDone} />
      )}
    </>
  );
}

/** Replaces `SelectionPanel` when the papers are selected in order to fill `folder`. */
export function MoveToFolderPanel({
  paperIds,
  folder,
  onDone,
}: SelectionPanelProps & { folder: Folder }) {
  const { t } = useTranslation('papers');
  const moveToFolder = useMovePapers(paperIds, onDone);
  return (
    <BottomPanel>
      <Button
        icon="folder"
        label={t('moveToFolder', { name: folder.name })}
        disabled={paperIds.length === 0}
        onPress={() => moveToFolder(folder)}
      />
    </BottomPanel>
  );
}
