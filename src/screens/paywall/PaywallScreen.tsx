import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, useToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useIsVip } from '@/hooks/useVip';
import type { ScreenProps } from '@/navigation/routes';

import { MembershipView } from './MembershipView';
import { OfferView } from './OfferView';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('vip');
  const showToast = useToast();
  const account = useAccount();
  const isVip = useIsVip();
  const [wasVipOnOpen] = useState(isVip);
  const isFocused = useIsFocused();

  // VIP can come from a purchase, a restore, a sign-in or a late approval. Each closes the
  // Paywall, and the gate that opened it then continues.
  const shouldClose = isVip && !wasVipOnOpen && isFocused;
  useEffect(() => {
    if (!shouldClose) return;
    showToast({ message: t('welcome') });
    navigation.goBack();
  }, [navigation, shouldClose, showToast, t]);

  return (
    <Screen>
      {account && isVip && wasVipOnOpen ? (
        <MembershipView account={account} onClose={navigation.goBack} />
      ) : (
        <OfferView onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
