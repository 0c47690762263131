import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { Button, Column, FieldError, IconButton, IconTile, Row, Text } from '@/components/ui';
import { formatRecipient } from '@/domain/signIn';
import { useAccount, useIsSignedIn } from '@/hooks/useAccount';
import { useCodeRequest, type SentCode } from '@/hooks/useSignIn';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './AuthLayout';
import { LegalNotice } from './LegalNotice';
import { RecipientForm } from './RecipientForm';
import { useFailureMessage } from './useFailureMessage';

interface RenewalFormProps {
  account: Account;
  onCodeSent: (sentCode: SentCode) => void;
}

/** The data on the device belongs to `account`, so no other account can be entered. */
function RenewalForm({ account, onCodeSent }: RenewalFormProps) {
  const { t } = useTranslation('account');
  const channel = account.phone ? 'phone' : 'email';
  const recipient = account.phone ?? account.email ?? '';
  const request = useCodeRequest(onCodeSent);
  const failureMessage = useFailureMessage(request, channel);
  return (
    <>
      <Row gap={12} padding={12} radius="button" background="surfaceMuted">
        <IconTile round icon={channel === 'phone' ? 'smartphone' : 'mail'} />
        <Text variant="strong">{formatRecipient(recipient)}</Text>
      </Row>
      {failureMessage && <FieldError message={failureMessage} />}
      <Button
        label={t('signIn.sendCode')}
        busy={request.isPending}
        disabled={request.waitSeconds > 0}
        onPress={() => request.submit({ channel, recipient })}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('renewal.otherAccount')}
      </Text>
    </>
  );
}

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['account', 'common']);
  // The account at mount, so that the form does not change while the screen closes.
  const [expiredAccount] = useState(useAccount());
  const variant = expiredAccount ? 'renewal' : 'signIn';
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (!isSignedIn) return;
    const { routes } = navigation.getState();
    const ownIndex = routes.findIndex(({ key }) => key === route.key);
    // Closes the code screen too, if it is open.
    if (ownIndex > 0) navigation.pop(routes.length - ownIndex);
  }, [isSignedIn, navigation, route.key]);

  function openCodeScreen(sentCode: SentCode): void {
    navigation.navigate('SignInCode', { sentCode, origin: 'SignIn' });
  }

  return (
    <AuthLayout
      illustrationIcon="cloud"
      header={
        <>
          <IconButton
            icon="x"
            variant="header"
            label={t('common:close')}
            onPress={() => navigation.goBack()}
          />
          <Column gap={6}>
            <Text role="heading" variant="display" color="onHeader">
              {t(`${variant}.title`)}
            </Text>
            <Text color="onHeader">{t(`${variant}.message`)}</Text>
          </Column>
        </>
      }
    >
      {expiredAccount ? (
        <RenewalForm account={expiredAccount} onCodeSent={openCodeScreen} />
      ) : (
        <>
          <RecipientForm
            channel={route.params?.channel ?? 'phone'}
            onChannelChange={(channel) => navigation.setParams({ channel })}
            onCodeSent={openCodeScreen}
          />
          <LegalNotice />
        </>
      )}
    </AuthLayout>
  );
}
