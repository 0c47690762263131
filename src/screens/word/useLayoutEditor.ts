import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from '@/hooks/useSession';
import { createLayoutEditor, type LayoutEditor } from '@/services/word/layoutEditor';
import { saveParagraphs } from '@/services/word/wordPages';

/** Returns an editor that also saves when the screen closes or the app leaves the foreground. */
export function useLayoutEditor(): LayoutEditor {
  const workspace = useWorkspace();
  const editor = useMemo(
    () => createLayoutEditor((pageId, paragraphs) => saveParagraphs(workspace, pageId, paragraphs)),
    [workspace],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', editor.save);
    return () => {
      subscription.remove();
      void editor.save();
    };
  }, [editor]);
  return editor;
}
