import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type { Channel } from '@/api/account';
import { Button, SegmentedControl, TextField } from '@/components/ui';
import { addCallingCode } from '@/domain/signIn';
import { useCodeRequest, type SentCode } from '@/hooks/useSignIn';

import { CallingCodePicker, type CallingCode } from './CallingCodePicker';
import { useFailureMessage } from './useFailureMessage';

const INPUT_PROPS: Record<Channel, TextInputProps> = {
  phone: { inputMode: 'tel', autoComplete: 'tel', maxLength: 32 },
  email: { inputMode: 'email', autoComplete: 'email', maxLength: 254 },
};

interface RecipientFormProps {
  channel: Channel;
  onChannelChange: (channel: Channel) => void;
  onCodeSent: (sentCode: SentCode) => void;
}

export function RecipientForm({ channel, onChannelChange, onCodeSent }: RecipientFormProps) {
  const { t } = useTranslation('account');
  const [texts, setTexts] = useState({ phone: '', email: '' });
  const [callingCode, setCallingCode] = useState<CallingCode>('+86');
  const [emptyChannel, setEmptyChannel] = useState<Channel | null>(null);
  const text = texts[channel];
  const recipient = channel === 'phone' ? addCallingCode(text, callingCode) : text;

  const request = useCodeRequest(onCodeSent);
  const failureMessage = useFailureMessage(request, channel);

  function clearErrors(): void {
    setEmptyChannel(null);
    request.clearFailure();
  }

  function sendCode(): void {
    if (text.trim() === '') setEmptyChannel(channel);
    else request.submit({ channel, recipient });
  }

  return (
    <>
      <SegmentedControl
        label={t('signIn.method')}
        options={[
          { value: 'phone', label: t('signIn.phone.tab'), icon: 'smartphone' },
          { value: 'email', label: t('signIn.email.tab'), icon: 'mail' },
        ]}
        value={channel}
        onChange={(nextChannel) => {
          clearErrors();
          onChannelChange(nextChannel);
        }}
      />
      <TextField
        // A mounted input keeps its keyboard, so each channel has its own.
        key={channel}
        {...INPUT_PROPS[channel]}
        variant="outlined"
        label={t(`signIn.${channel}.label`)}
        labelPosition="hidden"
        placeholder={t(`signIn.${channel}.label`)}
        leading={
          channel === 'phone' && <CallingCodePicker value={callingCode} onChange={setCallingCode} />
        }
        error={emptyChannel === channel ? t(`signIn.${channel}.empty`) : failureMessage}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        style={{ minHeight: 51 }}
        onChangeText={(nextText) => {
          clearErrors();
          setTexts({ ...texts, [channel]: nextText });
        }}
        onSubmitEditing={sendCode}
      />
      <Button
        label={t('signIn.sendCode')}
        busy={request.isPending}
        disabled={request.waitSeconds > 0}
        onPress={sendCode}
      />
    </>
  );
}
