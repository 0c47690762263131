import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import { ConfirmDialog, StatusBanner, useToast } from '@/components/ui';
import { useIsSessionExpired } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';

interface DialogProps {
  onClose: () => void;
}

export function DeleteAccountDialog({ onClose }: DialogProps) {
  const { t } = useTranslation('me');
  const isExpired = useIsSessionExpired();
  const deletion = useMutation({ mutationFn: useSession().deleteAccount, onSuccess: onClose });

  function getErrorMessage(): string | null {
    if (!deletion.isError) return null;
    if (deletion.error instanceof NetworkError) return t('deleteAccount.offline');
    return t(isExpired ? 'deleteAccount.expired' : 'actionFailed');
  }

  return (
    <ConfirmDialog
      visible
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      busy={deletion.isPending}
      error={getErrorMessage()}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    >
      <StatusBanner icon="credit-card" message={t('deleteAccount.subscription')} />
    </ConfirmDialog>
  );
}

/** A guest has nothing on the server, so its deletion is a sign-out. */
export function DeleteDeviceDataDialog({ onClose }: DialogProps) {
  const { t } = useTranslation('me');
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: useSession().signOut,
    onSuccess() {
      onClose();
      showToast({ message: t('deleteDeviceData.done'), tone: 'success' });
    },
  });
  return (
    <ConfirmDialog
      visible
      title={t('deleteDeviceData.title')}
      message={t('deleteDeviceData.message')}
      confirmLabel={t('deleteDeviceData.confirm')}
      busy={deletion.isPending}
      error={deletion.isError ? t('actionFailed') : null}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
