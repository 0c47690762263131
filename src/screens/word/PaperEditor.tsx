import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { PageChips, type PageMark } from '@/components/page/PageChips';
import {
  ErrorState,
  GradientHeader,
  IconButton,
  Spacer,
  useAndroidBackButton,
  useIsKeyboardVisible,
} from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useLayout } from '@/hooks/useWord';
import type { Paper } from '@/services/papers/papers';
import type { Edit } from '@/services/word/layoutEditor';
import { hasColumns } from '@/services/word/layoutTree';
import type { WordPage } from '@/services/word/wordPages';

import { ConversionFailure, ConversionProgress } from './ConversionStatus';
import type { Selection } from './EditingContext';
import { EditorPanel } from './EditorPanel';
import { HandwritingChoiceView } from './HandwritingChoiceView';

import { PageEditor } from './PageEditor';
import { PhotoPane } from './PhotoPane';
import { useLayoutEditor } from './useLayoutEditor';

const STATUS_MARKS: Partial<Record<WordPage['status'], PageMark>> = {
  pending: { icon: 'clock', iconColor: 'warning' },
  processing: { icon: 'loader', iconColor: 'info' },
  failed: { icon: 'alert-circle', iconColor: 'danger' },
  noText: { icon: 'slash', iconColor: 'warning' },
};

interface PaperEditorProps {
  paper: Paper;
  wordPages: WordPage[];
  wordPage: WordPage;
  onPageChange: (pageId: string) => void;
}

export function PaperEditor({ paper, wordPages, wordPage, onPageChange }: PaperEditorProps) {
  const { t } = useTranslation('word');
  const navigation = useNavigation();
  const { page, status } = wordPage;
  const editor = useLayoutEditor();
  const layoutQuery = useLayout(page.id);
  const saveStatus = useStore(editor.store, (state) => state.saveStatus);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isConvertingAgain, setIsConvertingAgain] = useState(false);
  const [isPhotoVisible, setIsPhotoVisible] = useState(false);
  const [isOverview, setIsOverview] = useState(false);
  const isEditable = status === 'done' && !isConvertingAgain;
  const layout = isEditable ? layoutQuery.data : null;
  const canShowColumns = Boolean(layout && hasColumns(layout));

  const selectSegment = useCallback((nextSelection: Selection) => {
    setSelection(nextSelection);
    setIsOverview(false);
  }, []);

  function clearSelection(): void {
    setSelection(null);
    Keyboard.dismiss();
  }

  function showPage(pageId: string): void {
    clearSelection();
    setIsConvertingAgain(false);
    onPageChange(pageId);
  }

  function showEditedPage(edit: Edit | undefined): void {
    if (edit && edit.pageId !== page.id) showPage(edit.pageId);
  }

  useAndroidBackButton(() => setIsConvertingAgain(false), isConvertingAgain);

  function askToConvertAgain(): void {
    clearSelection();
    setIsConvertingAgain(true);
  }

  function renderBody(): ReactNode {
    if (isConvertingAgain) {
      return (
        <HandwritingChoiceView
          pages={[page]}
          mode={paper.mode}
          replacesEdits={wordPage.hasLayout}
          onStarted={() => {
            editor.clearHistory(page.id);
            setIsConvertingAgain(false);
          }}
          onCancel={() => setIsConvertingAgain(false)}
        />
      );
    }
    if (status === 'unconverted') {
      const pages = wordPages.filter((item) => item.status === status).map((item) => item.page);
      return <HandwritingChoiceView pages={pages} mode={paper.mode} />;
    }
    if (status === 'failed' || status === 'noText') {
      return <ConversionFailure wordPage={wordPage} onConvertAgain={askToConvertAgain} />;
    }
    if (status !== 'done') return <ConversionProgress wordPage={wordPage} />;
    if (layoutQuery.isError) return <ErrorState onRetry={layoutQuery.refetch} />;
    return (
      <>
        {isPhotoVisible && <PhotoPane key={`photo-${page.id}`} page={page} />}
        {layout ? (
          <PageEditor
            key={page.id}
            pageId={page.id}
            layout={layout}
            editor={editor}
            selection={selection}
            isOverview={isOverview && canShowColumns}
            onSelect={selectSegment}
            onConvertAgain={askToConvertAgain}
          />
        ) : (
          <Spacer />
        )}
        <EditorPanel
          paper={paper}
          pageCount={wordPages.filter((item) => item.hasLayout || item.status !== 'noText').length}
          editor={editor}
          selection={selection}
          onHistoryStep={showEditedPage}
          onDeselect={clearSelection}
        />
      </>
    );
  }

  const hasStarted = wordPages.some((item) => item.status !== 'unconverted');

  function getSubtitle(): string {
    if (!hasStarted) return t('title');
    const position = t('position', { number: page.index + 1, total: wordPages.length });
    return isEditable ? `${position} · ${t(`saveStatus.${saveStatus}`)}` : position;
  }

  return (
    <>
      <GradientHeader
        title={`${paper.title}.docx`}
        subtitle={getSubtitle()}
        onBack={navigation.goBack}
        actions={
          isEditable && (
            <>
              {canShowColumns && (
                <IconButton
                  icon="columns"
                  variant="header"
                  label={t('editor.showColumns')}
                  selected={isOverview}
                  onPress={() => {
                    clearSelection();
                    setIsOverview(!isOverview);
                  }}
                />
              )}
              <IconButton
                icon="image"
                variant="header"
                label={t('editor.showPhoto')}
                selected={isPhotoVisible}
                onPress={() => setIsPhotoVisible(!isPhotoVisible)}
              />
            </>
          )
        }
      />
      {hasStarted && !isKeyboardVisible && (
        <PageChips
          marks={wordPages.map((item) => STATUS_MARKS[item.status])}
          selectedIndex={wordPages.indexOf(wordPage)}
          onSelect={(index) => showPage(wordPages[index]!.page.id)}
        />
      )}
      {renderBody()}
      <UnsavedChangesGuard
        hasChanges={saveStatus !== 'saved'}
        trySave={editor.save}
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
      />
    </>
  );
}
