import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui';
import type { LayoutEditor } from '@/services/word/layoutEditor';

/** Saves before the screen closes, and asks before discarding edits that cannot be saved. */
export function UnsavedEditsGuard({ editor }: { editor: LayoutEditor }) {
  const { t } = useTranslation(['word', 'common']);
  const navigation = useNavigation();
  const hasUnsavedEdits = useStore(editor.store, (state) => state.saveStatus !== 'saved');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedEdits, async ({ data: { action } }) => {
    if (await editor.save()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title={t('editor.discardTitle')}
      message={t('editor.discardMessage')}
      confirmLabel={t('common:discard')}
      cancelLabel={t('editor.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
