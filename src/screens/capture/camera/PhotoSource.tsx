import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '@/components/ui';
import { MAX_PAGES_PER_SCAN } from '@/domain/page';
import { MAX_PHOTO_MEGAPIXELS } from '@/domain/scan';

import { CameraUnavailable } from './CameraUnavailable';
import { usePermissions } from './usePermissions';
import type { PhotoIntake } from './usePhotoIntake';
import { Viewfinder } from './Viewfinder';

interface PhotoSourceProps {
  intake: PhotoIntake;
  /** False once no more photos fit. */
  canAdd: boolean;
  hint: string;
  notice?: ReactNode;
  modePicker?: ReactNode;
  pageStack?: ReactNode;
  /** Leads on to the pages so far, where there is no viewfinder to hold `pageStack`. */
  continueButton?: ReactNode;
  onImport: () => void;
  onClose: () => void;
}

/** The camera with its import button, or the explanation of why the camera cannot be used. */
export function PhotoSource({
  canAdd,
  notice,
  continueButton,
  onImport,
  ...props
}: PhotoSourceProps) {
  const { t } = useTranslation('scan');
  const { camera, canImport, isForeground } = usePermissions();
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { failure, pendingCount } = props.intake;

  const failureBanner = failure && (
    <StatusBanner
      tone="danger"
      message={t(`failures.${failure}`, {
        maxPages: MAX_PAGES_PER_SCAN,
        maxMegapixels: MAX_PHOTO_MEGAPIXELS,
      })}
    />
  );

  if (camera === 'denied' || hasCameraFailed) {
    return (
      <CameraUnavailable
        reason={camera === 'denied' ? 'denied' : 'failed'}
        isImporting={pendingCount > 0}
        onClose={props.onClose}
        onImport={canImport && canAdd ? onImport : undefined}
        onRetry={() => setHasCameraFailed(false)}
        modePicker={props.modePicker}
        importStatus={
          (failureBanner || continueButton) && (
            <>
              {failureBanner}
              {continueButton}
            </>
          )
        }
      />
    );
  }
  return (
    <Viewfinder
      {...props}
      isCameraOn={camera === 'granted' && isFocused && isForeground}
      canCapture={canAdd}
      notice={failureBanner ?? notice}
      onImport={canImport ? onImport : undefined}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
