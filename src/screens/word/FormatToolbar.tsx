import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Paragraph } from '@/api/word';
import { Column, IconButton, Row } from '@/components/ui';
import type { Edit, LayoutEditor } from '@/services/word/layoutEditor';
import { cycleAlignment, hasStyle, toggleStyle } from '@/services/word/paragraphEditing';

import type { Selection } from './EditingContext';

const TEXT_STYLES = ['bold', 'italic', 'underline'] as const;

interface FormatToolbarProps {
  editor: LayoutEditor;
  selection: Selection | null;
  /** Receives the edit that was undone or redone. */
  onHistoryStep: (edit: Edit | undefined) => void;
  /** Shows the button that closes the keyboard. */
  onDone?: () => void;
}

export function FormatToolbar({ editor, selection, onHistoryStep, onDone }: FormatToolbarProps) {
  const { t } = useTranslation(['word', 'common']);
  const { paragraphsByPage, undoStack, redoStack } = useStore(editor.store);
  const paragraph =
    selection &&
    (paragraphsByPage[selection.pageId]?.[selection.paragraph.id] ?? selection.paragraph);
  const alignment = paragraph?.alignment ?? 'left';

  function formatParagraph(format: (paragraph: Paragraph) => Paragraph): void {
    if (!selection || !paragraph) return;
    const edit = { pageId: selection.pageId, before: paragraph, after: format(paragraph) };
    editor.applyEdit(edit, 'formatting');
  }

  return (
    // With Done, the seven buttons need the margins of a 320 pt screen.
    <Row role="toolbar" justify="space-between" style={onDone && { marginHorizontal: -15 }}>
      {TEXT_STYLES.map((style) => (
        <IconButton
          key={style}
          icon={style}
          variant="plain"
          radius="field"
          label={t(`editor.${style}`)}
          disabled={!paragraph}
          selected={paragraph ? hasStyle(paragraph.runs, style) : false}
          onPress={() => formatParagraph((current) => toggleStyle(current, style))}
        />
      ))}
      <IconButton
        icon={`align-${alignment}`}
        variant="plain"
        label={t(`editor.alignment.${alignment}`)}
        disabled={!paragraph}
        onPress={() => formatParagraph(cycleAlignment)}
      />
      <Column width={1} height={24} background="border" />
      <IconButton
        icon="corner-up-left"
        variant="plain"
        label={t('common:undo')}
        disabled={undoStack.length === 0}
        onPress={() => onHistoryStep(editor.undo())}
      />
      <IconButton
        icon="corner-up-right"
        variant="plain"
        label={t('common:redo')}
        disabled={redoStack.length === 0}
        onPress={() => onHistoryStep(editor.redo())}
      />
      {onDone && (
        <IconButton icon="check" variant="primary" label={t('common:done')} onPress={onDone} />
      )}
    </Row>
  );
}
