import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  title: string;
  message: string;
  /** Tried before asking. If it resolves to true, the screen closes. */
  trySave?: () => Promise<boolean>;
  /** Why `trySave` failed. */
  error?: string;
}

/** Asks before the screen is left while it `hasChanges`. */
export function UnsavedChangesGuard({
  hasChanges,
  title,
  message,
  trySave,
  error,
}: UnsavedChangesGuardProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    if (trySave && (await trySave())) navigation.dispatch(action);
    else setBlockedAction(action);
  });
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      visible
      title={title}
      message={message}
      error={error}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
