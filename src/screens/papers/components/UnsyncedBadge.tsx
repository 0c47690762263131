import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useSyncProgress } from '@/hooks/useAccount';

/** Marks a paper whose latest changes are only on this device. It warns while sync is failing. */
export function UnsyncedBadge() {
  const { t } = useTranslation('papers');
  const hasFailed = useSyncProgress((progress) => progress.failure !== null);
  return (
    <Badge
      tone={hasFailed ? 'warning' : 'neutral'}
      icon={hasFailed ? 'cloud-off' : 'upload-cloud'}
      label={t('unsynced')}
    />
  );
}
