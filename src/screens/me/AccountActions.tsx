import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';

import { DeleteAccountDialog, DeleteDeviceDataDialog } from './DeletionDialogs';
import { SignOutDialog } from './SignOutDialog';

export function AccountActions() {
  const { t } = useTranslation('me');
  const account = useAccount();
  const [dialog, setDialog] = useState<'signOut' | 'deleteAccount' | 'deleteDeviceData' | null>(
    null,
  );
  const deletion = account ? 'deleteAccount' : 'deleteDeviceData';

  function closeDialog(): void {
    setDialog(null);
  }

  return (
    <>
      <ListGroup>
        {account && (
          <ListRow
            icon="log-out"
            title={t('signOut.action')}
            onPress={() => setDialog('signOut')}
          />
        )}
        <ListRow
          destructive
          icon="trash-2"
          title={t(`${deletion}.action`)}
          onPress={() => setDialog(deletion)}
        />
      </ListGroup>
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
      {dialog === 'deleteDeviceData' && <DeleteDeviceDataDialog onClose={closeDialog} />}
    </>
  );
}
