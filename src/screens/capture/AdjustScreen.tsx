import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomPanel,
  Button,
  Column,
  ConfirmDialog,
  FieldError,
  IconButton,
  PlainHeader,
  ToolButton,
  useAndroidBackButton,
} from '@/components/ui';
import { countPages, countRemainingPages } from '@/domain/scan';
import { useDraftSheets } from '@/hooks/useDraft';
import { createDividers } from '@/imaging/splitSheet';
import type { ScreenProps } from '@/navigation/routes';
import {
  deleteDraftSheet,
  editDraftSheet,
  moveDraftSheet,
  type DraftSheet,
  type EditSheet,
} from '@/services/scans/draft';

import { ProgressPanel, ReorderPanel, SplitPanel } from './AdjustPanels';
import { DarkScreen } from './DarkScreen';
import { SheetEditor } from './editor/SheetEditor';
import { SheetTools } from './editor/SheetTools';
import { MODE_ICONS } from './ModePicker';
import { QueryFallback } from './QueryFallback';
import { formatPageNumbers, SheetStrip } from './SheetStrip';
import { SplitHint } from './SplitHint';
import { UploadNoticeSheet } from './UploadNoticeSheet';
import { useDraftAction } from './useDraftAction';
import { useScanConfirmation, type ScanConfirmation } from './useScanConfirmation';

interface AdjustProps extends Pick<ScreenProps<'Adjust'>, 'navigation'> {
  /** At least one. */
  sheets: DraftSheet[];
  confirmation: ScanConfirmation;
}

function Adjust({ navigation, sheets, confirmation }: AdjustProps) {
  const { t } = useTranslation(['scan', 'common']);
  const runDraftAction = useDraftAction();
  const [selectedId, setSelectedId] = useState(sheets[0]?.id);
  const [panel, setPanel] = useState<'tools' | 'split' | 'reorder'>('tools');
  const [isDeleting, setIsDeleting] = useState(false);
  const index = Math.max(
    0,
    sheets.findIndex(({ id }) => id === selectedId),
  );
  const sheet = sheets[index]!;
  const pageCount = countPages(sheets);
  const remainingPageCount = countRemainingPages(sheets);
  const { finishedPageCount } = confirmation;
  const isSaving = finishedPageCount !== null;

  /** Leaving during the save would drop the user on the camera, with the paper unopened. */
  function goBack(): void {
    if (isSaving) return;
    if (panel === 'tools') navigation.goBack();
    else setPanel('tools');
  }
  useAndroidBackButton(goBack);

  function editSheet(edit: EditSheet): void {
    runDraftAction((storage) => editDraftSheet(storage, sheet.id, edit));
  }

  function retakeSheet(): void {
    navigation.navigate('RetakeSheet', { sheetId: sheet.id });
  }

  function openCapture(): void {
    navigation.popTo('Capture', { addsToDraft: true, mode: sheet.mode });
  }

  function openSplitPanel(): void {
    setPanel('split');
    if (sheet.dividers.length === 0 && remainingPageCount > 0) {
      editSheet(() => ({ dividers: createDividers(2) }));
    }
  }

  function deleteSheet(): void {
    setIsDeleting(false);
    const neighbor = sheets[index + 1] ?? sheets[index - 1];
    setSelectedId(neighbor?.id);
    runDraftAction(async (storage) => {
      await deleteDraftSheet(storage, sheet.id);
      if (!neighbor) openCapture();
    });
  }

  function renderPanel() {
    if (isSaving) return <ProgressPanel finishedCount={finishedPageCount} pageCount={pageCount} />;
    if (panel === 'split') {
      return (
        <SplitPanel sheet={sheet} remainingPageCount={remainingPageCount} onEdit={editSheet} />
      );
    }
    if (panel === 'reorder') {
      return (
        <ReorderPanel
          isFirst={index === 0}
          isLast={index === sheets.length - 1}
          onMove={(direction) =>
            runDraftAction((storage) => moveDraftSheet(storage, sheet.id, direction))
          }
        />
      );
    }
    return (
      <SheetTools sheet={sheet} onEdit={editSheet} onRetake={retakeSheet}>
        <ToolButton icon="columns" label={t('split')} onPress={openSplitPanel} />
      </SheetTools>
    );
  }

  return (
    <>
      <PlainHeader
        title={t(`adjustTitles.${panel}`)}
        subtitle={t('pagePosition', {
          number: formatPageNumbers(sheets, index),
          count: countPages([sheet]),
          pageCount,
        })}
        onBack={goBack}
        actions={
          <>
            {sheets.length > 1 && (
              <IconButton
                icon="repeat"
                label={t('adjustTitles.reorder')}
                disabled={isSaving}
                onPress={() => setPanel('reorder')}
              />
            )}
            <IconButton
              icon="trash-2"
              label={t('deletePage')}
              disabled={isSaving}
              onPress={() => setIsDeleting(true)}
            />
          </>
        }
      />
      <Column flex={1} style={{ pointerEvents: isSaving ? 'none' : 'auto' }}>
        <SheetEditor sheet={sheet} onEdit={editSheet} onRetake={retakeSheet}>
          {panel === 'tools' && remainingPageCount > 0 && (
            <SplitHint sheet={sheet} onSplit={openSplitPanel} />
          )}
        </SheetEditor>
        <SheetStrip
          sheets={sheets}
          selectedIndex={index}
          onSelect={setSelectedId}
          onAdd={remainingPageCount > 0 ? openCapture : undefined}
        />
      </Column>
      <BottomPanel gap={14}>
        {renderPanel()}
        {confirmation.hasFailed && <FieldError message={t('pagesNotSaved')} />}
        {panel === 'tools' ? (
          <Button
            icon={MODE_ICONS[sheet.mode]}
            label={t(`modes.${sheet.mode}.confirm`, { count: pageCount })}
            busy={isSaving}
            onPress={() => confirmation.confirm()}
          />
        ) : (
          <Button
            variant="tonal"
            icon="check"
            label={t('common:done')}
            onPress={() => setPanel('tools')}
          />
        )}
      </BottomPanel>
      <UploadNoticeSheet {...confirmation.uploadNotice} />
      <ConfirmDialog
        visible={isDeleting}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={deleteSheet}
        onCancel={() => setIsDeleting(false)}
      />
    </>
  );
}

export function AdjustScreen({ navigation }: ScreenProps<'Adjust'>) {
  const draft = useDraftSheets();
  // Saving empties the draft, which unmounts `Adjust` before the next screen opens.
  const confirmation = useScanConfirmation(navigation, draft.data?.[0]?.mode ?? 'erase');
  return (
    <DarkScreen>
      {draft.data?.length ? (
        <Adjust navigation={navigation} sheets={draft.data} confirmation={confirmation} />
      ) : (
        <QueryFallback query={draft} onClose={navigation.goBack} />
      )}
    </DarkScreen>
  );
}
