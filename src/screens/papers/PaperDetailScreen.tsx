import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionDialog } from '@/components/DeletionDialog';
import { PaperExportSheet, type ExportIntent } from '@/components/export/PaperExportSheet';
import { RecordFallback } from '@/components/RecordFallback';
import {
  BottomPanel,
  Button,
  GradientHeader,
  IconButton,
  Row,
  Screen,
  ToolButton,
} from '@/components/ui';
import type { PageVersion } from '@/domain/exportPlan';
import { usePages } from '@/hooks/usePages';
import { usePaper } from '@/hooks/usePapers';
import { formatDate } from '@/i18n/formatDate';
import type { ScreenProps } from '@/navigation/routes';
import type { Paper } from '@/services/papers/papers';

import { MovePapersSheet } from './components/MovePapersSheet';
import { PaperViewer } from './components/PaperViewer';
import { RenamePaperSheet } from './components/RenamePaperSheet';

type Overlay = ExportIntent | 'move' | 'rename' | 'delete';

export function PaperDetailScreen({ navigation, route }: ScreenProps<'PaperDetail'>) {
  const { paperId } = route.params;
  const { t } = useTranslation(['papers', 'common']);
  const paperQuery = usePaper(paperId);
  const pagesQuery = usePages(paperId);
  const [pageIndex, setPageIndex] = useState(0);
  const [version, setVersion] = useState<PageVersion>('blank');
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const paper = paperQuery.data;
  const overlayProps = { paperIds: [paperId], onClose: () => setOverlay(null) };

  function describePaper({ mode, createdAt, pageCount, unfinishedPageCount }: Paper): string {
    const source = t(`detail.source.${mode}`, { date: formatDate(createdAt) });
    const pages =
      unfinishedPageCount > 0
        ? t('detail.readyCount', { number: pageCount - unfinishedPageCount, count: pageCount })
        : t('common:pageCount', { count: pageCount });
    return `${source} · ${pages}`;
  }

  function renderBody() {
    if (!paper || !pagesQuery.data) {
      return (
        <RecordFallback
          kind="paper"
          queries={[paperQuery, pagesQuery]}
          onBack={navigation.goBack}
        />
      );
    }
    return (
      <>
        <PaperViewer
          paper={paper}
          pages={pagesQuery.data}
          pageIndex={pageIndex}
          onPageIndexChange={setPageIndex}
          version={version}
          onVersionChange={setVersion}
        />
        <BottomPanel paddingTop={10}>
          <Row>
            <ToolButton icon="share-2" label={t('share')} onPress={() => setOverlay('share')} />
            <ToolButton icon="printer" label={t('print')} onPress={() => setOverlay('print')} />
            <ToolButton
              icon="crop"
              label={t('detail.mistakes')}
              onPress={() => navigation.navigate('QuestionCrop', { paperId, pageIndex })}
            />
            <ToolButton icon="folder" label={t('move')} onPress={() => setOverlay('move')} />
            <ToolButton
              icon="edit-2"
              label={t('common:rename')}
              onPress={() => setOverlay('rename')}
            />
          </Row>
          <Button icon="upload" label={t('export')} onPress={() => setOverlay('export')} />
        </BottomPanel>
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={paper?.title}
        subtitle={paper ? describePaper(paper) : undefined}
        onBack={navigation.goBack}
        actions={
          paper && (
            <IconButton
              variant="header"
              icon="trash-2"
              label={t('detail.delete')}
              onPress={() => setOverlay('delete')}
            />
          )
        }
      />
      {renderBody()}
      {(overlay === 'export' || overlay === 'share' || overlay === 'print') && (
        <PaperExportSheet {...overlayProps} intent={overlay} initialVersion={version} />
      )}
      {overlay === 'move' && (
        <MovePapersSheet {...overlayProps} currentFolderId={paper?.folderId} />
      )}
      {overlay === 'rename' && paper && (
        <RenamePaperSheet paper={paper} onClose={overlayProps.onClose} />
      )}
      {overlay === 'delete' && (
        <DeletionDialog
          kind="papers"
          ids={[paperId]}
          onDeleted={navigation.goBack}
          onClose={overlayProps.onClose}
        />
      )}
    </Screen>
  );
}
