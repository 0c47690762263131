import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/components/ui';

import { useIsSessionExpired } from './useAccount';
import { useSession } from './useSession';

/** Mounted once, by the tabs: tells the user when the server ends the session. */
export function useSessionNotices(): void {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const showToast = useToast();
  const isExpired = useIsSessionExpired();
  const wasAccountDeleted = useStore(useSession().store, (state) => state.wasAccountDeleted);

  const announceExpiry = useEffectEvent(() => {
    const action = { label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') };
    showToast({ message: t('notices.expired'), tone: 'error', action });
  });
  const announceDeletion = useEffectEvent(() => {
    // The open screens show rows that no longer exist.
    navigation.navigate('Tabs', undefined, { pop: true });
    showToast({ message: t('notices.accountDeleted') });
  });

  useEffect(() => {
    if (isExpired) announceExpiry();
  }, [isExpired]);
  useEffect(() => {
    if (wasAccountDeleted) announceDeletion();
  }, [wasAccountDeleted]);
}
