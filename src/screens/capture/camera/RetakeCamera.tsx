import { useTranslation } from 'react-i18next';

import type { Sheet } from '@/domain/scan';

import { PhotoSource } from './PhotoSource';
import { usePhotoIntake } from './usePhotoIntake';

interface RetakeCameraProps {
  onSheet: (sheet: Sheet) => Promise<void> | void;
  onClose: () => void;
}

/** Takes or imports exactly one photo. */
export function RetakeCamera({ onSheet, onClose }: RetakeCameraProps) {
  const { t } = useTranslation('scan');
  const intake = usePhotoIntake(onSheet);
  const isBusy = intake.pendingCount > 0;
  return (
    <PhotoSource
      intake={intake}
      canAdd={!isBusy}
      hint={isBusy ? t('adding', { count: 1 }) : t('retakeHint')}
      onImport={() => intake.importPhotos(1)}
      onClose={onClose}
    />
  );
}
