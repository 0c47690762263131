import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { LayoutDocument } from '@/api/word';
import { useCaretScroll } from '@/components/keyboard/useCaretScroll';
import { Button, Column, Text } from '@/components/ui';
import type { LayoutEditor } from '@/services/word/layoutEditor';
import { setSegmentText } from '@/services/word/paragraphEditing';
import { useScreenMargin } from '@/theme';

import { DocumentView } from './DocumentView';
import { EditingContext, type EditingActions, type Selection } from './EditingContext';

const PAGE_MARGIN = 14;
/** How far the page extends into the screen's margins. */
const PAGE_OVERHANG = 6;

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
  const sideMargin = useScreenMargin() - PAGE_OVERHANG;
  const editedParagraphs = useStore(editor.store, (state) => state.paragraphsByPage[pageId]);
  const { scrollRef, contentRef, scrollHandlers, followCaret } = useCaretScroll();
  const actions = useMemo<EditingActions>(
    () => ({
      followCaret,
      selectSegment: (paragraph, segmentIndex) => onSelect({ pageId, paragraph, segmentIndex }),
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
      <Column
        ref={contentRef}
        collapsable={false}
        paddingX={sideMargin}
        paddingY={PAGE_MARGIN}
        gap={14}
      >
        <EditingContext value={actions}>
          <DocumentView
            layout={layout}
            width={width - 2 * sideMargin}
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
