import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { StoredThumbnail } from '@/components/page/PageImage';
import { hasTwoVersions, VersionControl } from '@/components/papers/VersionControl';
import { Column, ErrorState, FieldError, Sheet } from '@/components/ui';
import {
  MAX_EXPORT_PAGES,
  planExport,
  type PageVersion,
  type UnfinishedPagePolicy,
} from '@/domain/exportPlan';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useIsVip, useVipGate } from '@/hooks/useVip';
import { useWordErrorMessage } from '@/hooks/useWord';
import {
  createPaperExportJob,
  listPapersWithPages,
  type ExportFormat,
} from '@/services/export/paperExport';

import { ExportActions } from './ExportActions';
import { FormatOptions, QualityOptions, UnfinishedPageOptions } from './ExportOptions';
import { ExportQuotaMeter, UnlimitedExportNote } from './ExportQuotaMeter';
import { useExport } from './useExport';
import { captureWatermark, Watermark } from './Watermark';

/** The control that opened the sheet, which decides its title and main button. */
export type ExportIntent = 'export' | 'share' | 'print';

interface PaperExportSheetProps {
  paperIds: string[];
  intent: ExportIntent;
  initialVersion?: PageVersion;
  onExported?: () => void;
  onClose: () => void;
}

/** Exports papers as one job. Open while it is mounted; it keeps its choices under the Paywall. */
export function PaperExportSheet({
  paperIds,
  intent,
  initialVersion = 'blank',
  onExported,
  onClose,
}: PaperExportSheetProps) {
  const { t } = useTranslation(['exporting', 'common']);
  const isFocused = useIsFocused();
  const isVip = useIsVip();
  const watermarkRef = useRef<View>(null);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [prefersHd, setPrefersHd] = useState(false);
  const [version, setVersion] = useState(initialVersion);
  const [policy, setPolicy] = useState<UnfinishedPagePolicy | null>(null);
  const selectHd = useVipGate(() => setPrefersHd(true));
  const selectWord = useVipGate(() => setFormat('word'));
  const getWordErrorMessage = useWordErrorMessage();
  const query = useLocalQuery(['exportPapers', paperIds], (workspace) =>
    listPapersWithPages(workspace, paperIds),
  );

  const papers = query.data ?? [];
  // A Word file comes from recognised text, so the choices about page images do not apply.
  const isWord = format === 'word';
  const imageVersion = isWord ? 'original' : version;
  const hd = isVip && prefersHd && !isWord;
  const plan = planExport(papers, imageVersion, policy);
  const getTitle = (titled: readonly { title: string }[]) =>
    (titled.length === 1 && titled[0]?.title) || t('severalPapers', { number: titled.length });
  const versionModes = papers.map(({ mode }) => mode).filter(hasTwoVersions);

  const controller = useExport({
    async createJob(workspace, channel) {
      // Read again: signing in on the Paywall replaces the workspace before this call.
      const latestPapers = await listPapersWithPages(workspace, paperIds);
      const latestPlan = planExport(latestPapers, imageVersion, policy);
      return createPaperExportJob(workspace, {
        title: getTitle(latestPlan.papers),
        plan: latestPlan,
        format: channel === 'print' || channel === 'save' ? 'pdf' : format,
        hd,
        isVip,
        captureWatermark: () => captureWatermark(watermarkRef),
      });
    },
    getErrorMessage: getWordErrorMessage,
    onExported() {
      onClose();
      onExported?.();
    },
  });
  const isRunning = controller.state.status === 'running';
  const fileCount = { pdf: 1, jpg: plan.pageCount, word: plan.papers.length }[format];

  return (
    <>
      {!isVip && <Watermark ref={watermarkRef} />}
      <Sheet
        visible={isFocused && !query.isPending}
        title={t(`title.${intent}`)}
        subtitle={`${getTitle(papers)} · ${t('common:pageCount', { count: plan.pageCount })}`}
        leading={<StoredThumbnail hash={papers[0]?.thumbnailHash} width={38} />}
        dismissible={!isRunning}
        onClose={onClose}
      >
        {query.isError ? (
          <ErrorState onRetry={query.refetch} />
        ) : (
          <>
            <Column
              gap={12}
              style={{ opacity: isRunning ? 0.5 : 1, pointerEvents: isRunning ? 'none' : 'auto' }}
            >
              {intent !== 'print' && (
                <FormatOptions
                  value={format}
                  isVip={isVip}
                  onChange={(chosen) => (chosen === 'word' ? selectWord() : setFormat(chosen))}
                />
              )}
              {!isWord && (
                <QualityOptions
                  value={hd}
                  isVip={isVip}
                  onChange={(isHd) => (isHd ? selectHd() : setPrefersHd(false))}
                />
              )}
              {!isWord && versionModes.length > 0 && (
                <VersionControl
                  mode={versionModes.includes('erase') ? 'erase' : 'notes'}
                  value={version}
                  onChange={setVersion}
                />
              )}
              {plan.unfinishedPageCount > 0 && (
                <UnfinishedPageOptions
                  pageCount={plan.unfinishedPageCount}
                  value={policy}
                  onChange={setPolicy}
                />
              )}
              {isVip ? (
                <UnlimitedExportNote />
              ) : (
                <ExportQuotaMeter paperCount={plan.papers.length} />
              )}
            </Column>
            {plan.problem && plan.problem !== 'undecidedPages' && (
              <FieldError message={t(`problem.${plan.problem}`, { max: MAX_EXPORT_PAGES })} />
            )}
            <ExportActions
              controller={controller}
              fileType={fileCount > 1 ? 'zip' : format}
              canPrint={!isWord}
              primaryChannel={intent === 'print' ? 'print' : 'share'}
              disabled={plan.problem !== null}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
