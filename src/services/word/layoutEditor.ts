import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Paragraph } from '@/api/word';

import type { ParagraphsById } from './layoutTree';

const AUTOSAVE_DELAY_MS = 600;
/** Keystrokes with a shorter pause between them are undone together. */
const TYPING_GROUP_INTERVAL_MS = 1000;
const MAX_UNDO_STEPS = 200;

export interface Edit {
  pageId: string;
  before: Paragraph;
  after: Paragraph;
}

export interface LayoutEditorState {
  /** The current version of each edited paragraph, by page id. */
  paragraphsByPage: Record<string, ParagraphsById>;
  undoStack: Edit[];
  redoStack: Edit[];
  saveStatus: 'saved' | 'saving' | 'failed';
}

export interface LayoutEditor {
  store: StoreApi<LayoutEditorState>;
  applyEdit(edit: Edit, source: 'typing' | 'formatting'): void;
  /** Returns the edit that was reverted, if any. */
  undo(): Edit | undefined;
  redo(): Edit | undefined;
  /** Forgets the page's undo and redo steps, before the page is converted again. */
  clearHistory(pageId: string): void;
  /** Saves now. Resolves to false if an edit could not be saved. */
  save(): Promise<boolean>;
}

export function createLayoutEditor(
  saveParagraphs: (pageId: string, paragraphs: ParagraphsById) => Promise<void>,
): LayoutEditor {
  const store = createStore<LayoutEditorState>(() => ({
    paragraphsByPage: {},
    undoStack: [],
    redoStack: [],
    saveStatus: 'saved',
  }));
  const saveMutex = new Mutex();
  const unsavedPageIds = new Set<string>();
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let lastKeystrokeTime = -Infinity;

  async function saveUnsavedPages(): Promise<boolean> {
    // A page that is edited during its save is added again, and so visited again.
    for (const pageId of unsavedPageIds) {
      unsavedPageIds.delete(pageId);
      try {
        await saveParagraphs(pageId, store.getState().paragraphsByPage[pageId] ?? {});
      } catch (error) {
        console.warn(`Edits of page ${pageId} could not be saved`, error);
        unsavedPageIds.add(pageId);
        store.setState({ saveStatus: 'failed' });
        return false;
      }
    }
    store.setState({ saveStatus: 'saved' });
    return true;
  }

  function save(): Promise<boolean> {
    clearTimeout(autosaveTimer);
    return saveMutex.runExclusive(saveUnsavedPages);
  }

  function setParagraph(
    pageId: string,
    paragraph: Paragraph,
    history: Pick<LayoutEditorState, 'undoStack' | 'redoStack'>,
  ): void {
    store.setState(({ paragraphsByPage, saveStatus }) => ({
      ...history,
      paragraphsByPage: {
        ...paragraphsByPage,
        [pageId]: { ...paragraphsByPage[pageId], [paragraph.id]: paragraph },
      },
      saveStatus: saveStatus === 'failed' ? 'failed' : 'saving',
    }));
    lastKeystrokeTime = -Infinity;
    unsavedPageIds.add(pageId);
    clearTimeout(autosaveTimer);
    autosaveTimer = setTimeout(save, AUTOSAVE_DELAY_MS);
  }

  return {
    store,
    save,
    applyEdit(edit, source) {
      const { undoStack } = store.getState();
      const lastEdit = undoStack.at(-1);
      const continuesTyping =
        source === 'typing' &&
        lastEdit?.after === edit.before &&
        Date.now() - lastKeystrokeTime < TYPING_GROUP_INTERVAL_MS;
      const edits = continuesTyping
        ? [...undoStack.slice(0, -1), { ...edit, before: lastEdit.before }]
        : [...undoStack, edit];
      setParagraph(edit.pageId, edit.after, {
        undoStack: edits.slice(-MAX_UNDO_STEPS),
        redoStack: [],
      });
      if (source === 'typing') lastKeystrokeTime = Date.now();
    },
    undo() {
      const { undoStack, redoStack } = store.getState();
      const edit = undoStack.at(-1);
      if (!edit) return undefined;
      const history = { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, edit] };
      setParagraph(edit.pageId, edit.before, history);
      return edit;
    },
    redo() {
      const { undoStack, redoStack } = store.getState();
      const edit = redoStack.at(-1);
      if (!edit) return undefined;
      const history = { undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) };
      setParagraph(edit.pageId, edit.after, history);
      return edit;
    },
    clearHistory(pageId) {
      const isOtherPage = (edit: Edit) => edit.pageId !== pageId;
      store.setState(({ undoStack, redoStack }) => ({
        undoStack: undoStack.filter(isOtherPage),
        redoStack: redoStack.filter(isOtherPage),
      }));
    },
  };
}
