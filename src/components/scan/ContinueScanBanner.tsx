import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '@/components/ui';
import { countPages } from '@/domain/scan';
import { useDraftSheets } from '@/hooks/useDraft';

/** Offers to continue an unfinished scan. It renders nothing without one. */
export function ContinueScanBanner() {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation();
  const { data: sheets } = useDraftSheets();
  if (!sheets?.length) return null;
  return (
    <StatusBanner
      tone="info"
      icon="camera"
      title={t('unfinished.title')}
      message={t('unfinished.message', { count: countPages(sheets) })}
      action={{ label: t('common:continue'), onPress: () => navigation.navigate('Adjust') }}
    />
  );
}
