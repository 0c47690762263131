import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  title: string;
  message: string;
}

/** Asks before the screen is left while it `hasChanges`. */
export function UnsavedChangesGuard({ hasChanges, title, message }: UnsavedChangesGuardProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      visible
      title={title}
      message={message}
      confirmLabel={t('common:discard')}
      cancelLabel={t('keepEditing')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
