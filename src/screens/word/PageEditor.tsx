import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { LayoutDocument } from '@/api/word';
import { Button, Column, Text } from '@/components/ui';
import type { LayoutEditor } from '@/services/word/layoutEditor';
import { setSegmentText } from '@/services/word/paragraphEditing';

import { EditingContext, type EditingActions, type Selection } from './EditingContext';
import { PageSheet } from './PageSheet';
import { useCaretScroll } from './useCaretScroll';

const PAGE_MARGIN = 14;

interface PageEditorProps {
  pageId: string;
  layout: LayoutDocument;
  editor: LayoutEditor;
  selection: Selection | null;
  isOverview: boolean;
  /** Must be stable between renders. */
  onSelect: (selection: Selection) => void;
  onConvertAgain: () => void;
}

export function PageEditor(props: PageEditorProps) {
  const { pageId, layout, editor, selection, isOverview, onSelect, onConvertAgain } = props;
  const { t } = useTranslation('word');
  const { width } = useWindowDimensions();
  const editedParagraphs = useStore(editor.store, (state) => state.paragraphsByPage[pageId]);
  const { scrollRef, contentRef, scrollHandlers, followCaret } = useCaretScroll();
  const actions = useMemo<EditingActions>(
    () => ({
      followCaret,
      select: (paragraph, segmentIndex) => onSelect({ pageId, paragraph, segmentIndex }),
      changeText(before, segmentIndex, text) {
        const after = setSegmentText(before, segmentIndex, text);
        editor.applyEdit({ pageId, before, after }, 'typing');
      },
    }),
    [editor, followCaret, onSelect, pageId],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      style={{ flexGrow: 3, flexBasis: 0 }}
      {...scrollHandlers}
    >
      <Column ref={contentRef} collapsable={false} padding={PAGE_MARGIN} gap={14}>
        <EditingContext value={actions}>
          <PageSheet
            layout={layout}
            width={width - 2 * PAGE_MARGIN}
            isOverview={isOverview}
            editedParagraphs={editedParagraphs ?? {}}
            selection={selection}
          />
        </EditingContext>
        <Column align="center">
          <Text variant="caption" color="textMuted" align="center">
            {t('editor.hint')}
          </Text>
          <Button
            size="small"
            variant="plain"
            icon="refresh-cw"
            label={t('editor.convertAgain')}
            onPress={onConvertAgain}
          />
        </Column>
      </Column>
    </ScrollView>
  );
}
