import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DocumentExportSheet } from '@/components/export/DocumentExportSheet';
import { BottomPanel, Button, StatusBanner, useIsKeyboardVisible, VipBadge } from '@/components/ui';
import { useWorkspace } from '@/hooks/useSession';
import { useIsVip, useVipGate } from '@/hooks/useVip';
import { useWordErrorMessage } from '@/hooks/useWord';
import type { Paper } from '@/services/papers/papers';
import { buildPaperDocx } from '@/services/word/docxExport';

import { FormatToolbar } from './FormatToolbar';

interface EditorPanelProps extends Omit<ComponentProps<typeof FormatToolbar>, 'onDone'> {
  paper: Paper;
  /** The number of pages that the .docx will have. */
  pageCount: number;
  onDeselect: () => void;
}

export function EditorPanel({ paper, pageCount, onDeselect, ...toolbarProps }: EditorPanelProps) {
  const { t } = useTranslation(['word', 'common']);
  const { editor } = toolbarProps;
  const workspace = useWorkspace();
  const isVip = useIsVip();
  const isKeyboardVisible = useIsKeyboardVisible();
  const getErrorMessage = useWordErrorMessage();
  const hasSaveFailed = useStore(editor.store, (state) => state.saveStatus === 'failed');
  const [isExportVisible, setIsExportVisible] = useState(false);
  // The file is built from the saved layouts, so an unsaved edit blocks the export.
  const openExport = useVipGate(async () => setIsExportVisible(await editor.save()));

  return (
    <BottomPanel paddingTop={10} {...(isKeyboardVisible && { paddingBottom: 8 })}>
      {hasSaveFailed && (
        <StatusBanner
          tone="danger"
          message={t('editor.saveFailed')}
          action={{ label: t('common:retry'), onPress: editor.save }}
        />
      )}
      <FormatToolbar {...toolbarProps} onDone={isKeyboardVisible ? onDeselect : undefined} />
      {!isKeyboardVisible && (
        <Button
          icon="upload"
          label={t('export.button')}
          trailing={!isVip && <VipBadge locked />}
          onPress={() => {
            onDeselect();
            openExport();
          }}
        />
      )}
      <DocumentExportSheet
        kind="word"
        visible={isExportVisible}
        title={paper.title}
        subtitle={t('common:pageCount', { count: pageCount })}
        build={(context) => buildPaperDocx(workspace, paper.id, context)}
        getErrorMessage={getErrorMessage}
        onClose={() => setIsExportVisible(false)}
      />
    </BottomPanel>
  );
}
