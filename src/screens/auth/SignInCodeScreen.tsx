import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button, Column, FieldError, Icon, IconButton, Row, Text, useToast } from '@/components/ui';
import { CODE_LENGTH, formatCountdown, formatRecipient } from '@/domain/signIn';
import { useAccount } from '@/hooks/useAccount';
import { useCountdown } from '@/hooks/useCountdown';
import { useCodeRequest, useCodeVerification } from '@/hooks/useSignIn';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';
import { useFailureMessage } from './useFailureMessage';

/** The origin screen closes this one, since a sign-in can finish after the user has gone back. */
export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation(['account', 'common']);
  const { sentCode, origin } = route.params;
  const { channel, recipient } = sentCode;
  const otherChannel = channel === 'phone' ? 'email' : 'phone';
  const isGuest = useAccount() === null;
  const showToast = useToast();
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');

  const verification = useCodeVerification();
  const resend = useCodeRequest((nextSentCode) => {
    navigation.setParams({ sentCode: nextSentCode });
    showToast({ message: t('code.resent'), tone: 'success' });
    clearCode();
  });
  const resendSeconds = Math.max(useCountdown(sentCode.resendAt), resend.waitSeconds);
  const verificationMessage = useFailureMessage(verification, channel);
  const resendMessage = useFailureMessage(resend, channel);
  const isInvalid = verification.failureReason === 'invalidCode';

  function clearCode(): void {
    setCode('');
    verification.clearFailure();
    inputRef.current?.focus();
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    verification.clearFailure();
    if (nextCode.length === CODE_LENGTH)
      verification.submit({ channel, recipient, code: nextCode });
  }

  return (
    <AuthLayout
      header={
        <>
          <IconButton
            icon="chevron-left"
            variant="header"
            label={t('common:back')}
            disabled={verification.isPending}
            onPress={() => navigation.goBack()}
          />
          <Column gap={6} paddingTop={10} paddingBottom={20}>
            <Text role="heading" variant="display" color="onHeader">
              {t('code.title')}
            </Text>
            <Text color="onHeader">
              {t('code.sentTo', {
                recipient: formatRecipient(recipient),
                minutes: sentCode.validMinutes,
              })}
            </Text>
          </Column>
        </>
      }
    >
      <Column gap={16} paddingTop={4}>
        <CodeInput ref={inputRef} value={code} isInvalid={isInvalid} onChange={changeCode} />
        {verificationMessage && (
          <Column gap={2}>
            <FieldError message={verificationMessage} />
            {isInvalid && (
              <Text variant="caption" color="textSecondary" style={{ paddingLeft: 23 }}>
                {t('code.invalidHint')}
              </Text>
            )}
          </Column>
        )}
        {isInvalid ? (
          <Button label={t('code.tryAgain')} onPress={clearCode} />
        ) : (
          <Button
            label={t('signIn.action')}
            busy={verification.isPending}
            disabled={code.length < CODE_LENGTH || verification.waitSeconds > 0}
            onPress={() => verification.submit({ channel, recipient, code })}
          />
        )}
      </Column>
      <Row wrap justify="space-between">
        {resendSeconds > 0 ? (
          <Row gap={6} minHeight={44}>
            <Icon name="clock" size={16} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {t('code.resendIn', { time: formatCountdown(resendSeconds) })}
            </Text>
          </Row>
        ) : (
          <Button
            variant="plain"
            size="small"
            paddingX={0}
            icon="refresh-cw"
            label={t('code.resend')}
            busy={resend.isPending}
            onPress={() => resend.submit({ channel, recipient })}
          />
        )}
        {isGuest && (
          <Button
            variant="plain"
            size="small"
            paddingX={0}
            label={t(`signIn.${otherChannel}.useInstead`)}
            disabled={verification.isPending}
            onPress={() => navigation.popTo(origin, { channel: otherChannel })}
          />
        )}
      </Row>
      {resendMessage && <FieldError message={resendMessage} />}
    </AuthLayout>
  );
}
