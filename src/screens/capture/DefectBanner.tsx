import { useTranslation } from 'react-i18next';

import { StatusBanner } from '@/components/ui';
import type { PhotoDefect } from '@/domain/scan';

export function DefectBanner({ defect, onRetake }: { defect: PhotoDefect; onRetake: () => void }) {
  const { t } = useTranslation('scan');
  return (
    <StatusBanner
      icon={defect === 'dark' ? 'moon' : 'eye-off'}
      message={t(`defects.${defect}`)}
      action={{ label: t('retakeIt'), onPress: onRetake }}
    />
  );
}
