import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  ConfirmDialog,
  Icon,
  Row,
  StatusBanner,
  Text,
  useToast,
  type IconName,
} from '@/components/ui';
import { useIsBefore } from '@/hooks/useCountdown';
import { useSession } from '@/hooks/useSession';
import { signOutIfSynced, type UnsyncedWork } from '@/services/session/safeSignOut';

// Offline, the warning replaces the question at once, and a double tap must not confirm both.
const WARNING_DELAY_MS = 1000;

const WORK_ICONS: Record<UnsyncedWork['kind'], IconName> = {
  papers: 'file-text',
  mistakes: 'target',
  otherChanges: 'edit-3',
  pendingPages: 'clock',
  draftPhotos: 'camera',
};

function UnsyncedWorkList({ work }: { work: UnsyncedWork[] }) {
  const { t } = useTranslation('me');
  return (
    <Column gap={8} padding={14} radius="button" background="warningSoft">
      {work.map(({ kind, count }) => (
        <Row key={kind} gap={10}>
          <Icon name={WORK_ICONS[kind]} size={17} color="warning" />
          <Text variant="control" color="warning">
            {t(`signOut.unsynced.${kind}`, { count })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** The first confirmation syncs. If work would still be lost, the dialog names it and asks again. */
export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('me');
  const session = useSession();
  const showToast = useToast();
  const [unsyncedWork, setUnsyncedWork] = useState<UnsyncedWork[]>([]);
  const [warningEnabledAt, setWarningEnabledAt] = useState(0);
  const isWarningDelayed = useIsBefore(warningEnabledAt);
  const isWarning = unsyncedWork.length > 0;

  const signOut = useMutation({
    mutationFn: () => (isWarning ? session.signOut().then(() => []) : signOutIfSynced(session)),
    onSuccess(remainingWork) {
      if (remainingWork.length > 0) {
        setUnsyncedWork(remainingWork);
        setWarningEnabledAt(Date.now() + WARNING_DELAY_MS);
        return;
      }
      onClose();
      showToast({ message: t('signOut.done'), tone: 'success' });
    },
  });

  return (
    <ConfirmDialog
      visible
      icon={isWarning ? 'alert-triangle' : 'log-out'}
      destructive={isWarning}
      title={t(isWarning ? 'signOut.warningTitle' : 'signOut.title')}
      message={t(isWarning ? 'signOut.warningMessage' : 'signOut.message')}
      confirmLabel={t(isWarning ? 'signOut.discard' : 'signOut.confirm')}
      cancelLabel={t('signOut.stay')}
      busy={signOut.isPending || isWarningDelayed}
      error={signOut.isError ? t('actionFailed') : null}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {isWarning ? (
        <UnsyncedWorkList work={unsyncedWork} />
      ) : (
        <StatusBanner tone="info" icon="image" message={t('signOut.sourcePhotos')} />
      )}
    </ConfirmDialog>
  );
}
