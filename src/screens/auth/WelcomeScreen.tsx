import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLogo, Button, Row, Text } from '@/components/ui';
import { useIsSignedIn } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { preferencesStore } from '@/services/preferences';

import { AuthLayout } from './AuthLayout';
import { LegalNotice } from './LegalNotice';
import { RecipientForm } from './RecipientForm';

export function WelcomeScreen({ navigation, route }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['account', 'common']);
  const isSignedIn = useIsSignedIn();
  const completeOnboarding = useCallback(() => {
    preferencesStore.setState({ hasCompletedOnboarding: true });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [navigation]);

  useEffect(() => {
    if (isSignedIn) completeOnboarding();
  }, [completeOnboarding, isSignedIn]);

  return (
    <AuthLayout
      illustrationIcon="arrow-right"
      header={
        <>
          <Row gap={10} minHeight={44}>
            <AppLogo />
            <Text variant="title" color="onHeader">
              {t('common:appName')}
            </Text>
            <Text color="onHeader">{t('welcome.otherName')}</Text>
          </Row>
          <Text role="heading" variant="display" color="onHeader">
            {t('welcome.headline')}
          </Text>
        </>
      }
    >
      <RecipientForm
        channel={route.params?.channel ?? 'phone'}
        onChannelChange={(channel) => navigation.setParams({ channel })}
        onCodeSent={(sentCode) =>
          navigation.navigate('SignInCode', { sentCode, origin: 'Welcome' })
        }
      />
      <Button
        variant="plain"
        minHeight={44}
        label={t('welcome.skip')}
        onPress={completeOnboarding}
      />
      <LegalNotice />
    </AuthLayout>
  );
}
