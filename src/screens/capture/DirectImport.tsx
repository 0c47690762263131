import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, PlainHeader, Spinner, Text } from '@/components/ui';

interface DirectImportProps {
  pendingCount: number;
  /** Called once, on mount. */
  onImport: () => void;
  onClose: () => void;
}

/** Replaces the camera for a user who came to import, so that its permission is not requested. */
export function DirectImport({ pendingCount, onImport, onClose }: DirectImportProps) {
  const { t } = useTranslation('scan');
  const startImport = useEffectEvent(onImport);
  useEffect(() => {
    startImport();
  }, []);

  return (
    <>
      <PlainHeader onClose={onClose} />
      <Column center flex={1} gap={12}>
        <Spinner large />
        {pendingCount > 0 && (
          <Text color="textSecondary">{t('adding', { count: pendingCount })}</Text>
        )}
      </Column>
    </>
  );
}
