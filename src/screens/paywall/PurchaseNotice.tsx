import { useTranslation } from 'react-i18next';

import { StatusBanner, type IconName } from '@/components/ui';
import type { PurchaseFlow } from '@/hooks/usePurchases';
import type { Tone } from '@/theme';

type NoticeResult = Exclude<PurchaseFlow['result'], 'granted' | null>;

const APPEARANCES: Record<NoticeResult, { tone: Tone; icon: IconName }> = {
  cancelled: { tone: 'neutral', icon: 'info' },
  pending: { tone: 'warning', icon: 'clock' },
  nothingToRestore: { tone: 'info', icon: 'info' },
  serverUnreachable: { tone: 'warning', icon: 'wifi-off' },
  paymentFailed: { tone: 'danger', icon: 'alert-circle' },
  restoreFailed: { tone: 'danger', icon: 'alert-circle' },
  unconfirmed: { tone: 'warning', icon: 'clock' },
  otherAccount: { tone: 'danger', icon: 'user-x' },
  invalidReceipt: { tone: 'danger', icon: 'alert-circle' },
};

/** Explains why the last purchase or restore did not grant VIP. */
export function PurchaseNotice({ flow: { result, restore } }: { flow: PurchaseFlow }) {
  const { t } = useTranslation(['vip', 'common']);
  if (result === null || result === 'granted') return null;
  return (
    <StatusBanner
      {...APPEARANCES[result]}
      title={t(`results.${result}.title`)}
      message={t(`results.${result}.message`)}
      action={result === 'unconfirmed' ? { label: t('common:retry'), onPress: restore } : undefined}
    />
  );
}
