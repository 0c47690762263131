import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StatusBanner } from '@/components/ui';
import { MAX_PAGES_PER_SCAN, type ScanMode } from '@/domain/page';
import { countPages, countRemainingPages } from '@/domain/scan';
import { useDraftSheets } from '@/hooks/useDraft';
import { useWorkspace } from '@/hooks/useSession';
import { useIsVip, useVipGate } from '@/hooks/useVip';
import type { ScreenProps } from '@/navigation/routes';
import { appendDraftSheet, setDraftMode, type DraftSheet } from '@/services/scans/draft';

import { PhotoSource } from './camera/PhotoSource';
import { usePhotoIntake } from './camera/usePhotoIntake';
import { DarkScreen } from './DarkScreen';
import { DefectBanner } from './DefectBanner';
import { DirectImport } from './DirectImport';
import { ModePicker } from './ModePicker';
import { PageStack } from './PageStack';
import { QueryFallback } from './QueryFallback';
import { UnfinishedScanPrompt } from './UnfinishedScanPrompt';
import { useDraftAction } from './useDraftAction';

type CaptureProps = ScreenProps<'Capture'> & { sheets: DraftSheet[] };

function Capture({ navigation, route, sheets }: CaptureProps) {
  const { t } = useTranslation('scan');
  const workspace = useWorkspace();
  const runDraftAction = useDraftAction();
  const isVip = useIsVip();
  const [mode, setMode] = useState(sheets[0]?.mode ?? route.params?.mode ?? 'erase');
  const [isImportOnly, setIsImportOnly] = useState(
    Boolean(route.params?.startWithImport) && countRemainingPages(sheets) > 0,
  );
  const intake = usePhotoIntake((sheet) => appendDraftSheet(workspace, sheet, mode));
  const remainingCount = countRemainingPages(sheets) - intake.pendingCount;

  function selectMode(selectedMode: ScanMode): void {
    setMode(selectedMode);
    runDraftAction((storage) => setDraftMode(storage, selectedMode));
  }
  const selectVipMode = useVipGate(selectMode);

  function openAdjust(): void {
    navigation.navigate('Adjust');
  }

  async function importPhotos(): Promise<void> {
    const outcome = await intake.importPhotos(remainingCount);
    if (!navigation.isFocused()) return;
    if (outcome === 'failed') setIsImportOnly(false);
    else if (outcome === 'added' && isImportOnly) navigation.replace('Adjust');
    else if (outcome === 'added') openAdjust();
    else if (isImportOnly) navigation.goBack();
  }

  if (isImportOnly) {
    return (
      <DirectImport
        pendingCount={intake.pendingCount}
        onImport={importPhotos}
        onClose={navigation.goBack}
      />
    );
  }

  function renderNotice() {
    const lastSheet = sheets.at(-1);
    if (intake.pendingCount > 0 || !lastSheet) return null;
    if (remainingCount === 0) {
      return (
        <StatusBanner
          tone="info"
          icon="layers"
          title={t('full.title', { maxPages: MAX_PAGES_PER_SCAN })}
          message={t('full.message')}
        />
      );
    }
    const retake = () => navigation.navigate('RetakeSheet', { sheetId: lastSheet.id });
    return lastSheet.defect && <DefectBanner defect={lastSheet.defect} onRetake={retake} />;
  }

  const isBusy = intake.pendingCount > 0;
  const hasPages = sheets.length > 0;
  return (
    <PhotoSource
      intake={intake}
      canAdd={remainingCount > 0}
      hint={isBusy ? t('adding', { count: intake.pendingCount }) : t(`modes.${mode}.hint`)}
      notice={renderNotice()}
      modePicker={
        <ModePicker
          value={mode}
          isWordLocked={!isVip}
          disabled={isBusy}
          onChange={(next) => (next === 'word' ? selectVipMode(next) : selectMode(next))}
        />
      }
      pageStack={
        (hasPages || isBusy) && <PageStack sheets={sheets} busy={isBusy} onPress={openAdjust} />
      }
      continueButton={
        hasPages && (
          <Button
            variant="tonal"
            icon="arrow-right"
            label={t('reviewPages', { count: countPages(sheets) })}
            disabled={isBusy}
            onPress={openAdjust}
          />
        )
      }
      onImport={importPhotos}
      onClose={navigation.goBack}
    />
  );
}

/** Asks about a scan that was unfinished when the screen opened, before it shows the camera. */
function PromptedCapture(props: CaptureProps) {
  const { sheets, navigation, route } = props;
  const [isPrompting, setIsPrompting] = useState(!route.params?.addsToDraft);
  if (isPrompting && sheets.length === 0) setIsPrompting(false);
  return isPrompting ? (
    <UnfinishedScanPrompt
      sheets={sheets}
      onContinue={() => setIsPrompting(false)}
      onClose={navigation.goBack}
    />
  ) : (
    <Capture {...props} />
  );
}

export function CaptureScreen(props: ScreenProps<'Capture'>) {
  const draft = useDraftSheets();
  return (
    <DarkScreen>
      {draft.data ? (
        <PromptedCapture {...props} sheets={draft.data} />
      ) : (
        <QueryFallback query={draft} onClose={props.navigation.goBack} />
      )}
    </DarkScreen>
  );
}
