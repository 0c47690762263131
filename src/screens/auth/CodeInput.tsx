import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { CODE_LENGTH, extractCode } from '@/domain/signIn';
import { useTheme } from '@/theme';

// iOS sends no touches to a fully transparent view, and pasting needs them.
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  ref: Ref<TextInput>;
}

/** One input, for paste and autofill, drawn as a cell for each digit. */
export function CodeInput({ value, isInvalid, onChange, ref }: CodeInputProps) {
  const { t } = useTranslation('account');
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column>
      <Row aria-hidden gap={8}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isCurrent = isFocused && index === value.length;
          const validBorder = isCurrent ? 'primary' : 'borderStrong';
          return (
            <Column
              key={index}
              center
              flex={1}
              minHeight={60}
              radius="field"
              background={isInvalid ? 'dangerSoft' : 'surface'}
              borderColor={isInvalid ? 'danger' : validBorder}
              borderWidth={isCurrent ? 2.5 : 1.5}
            >
              <Text variant="title">{value[index]}</Text>
            </Column>
          );
        })}
      </Row>
      <TextInput
        ref={ref}
        autoFocus
        caretHidden
        aria-label={t('code.label')}
        inputMode="numeric"
        autoComplete={Platform.select({ android: 'sms-otp', default: 'one-time-code' })}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, { color: colors.transparent, opacity: INPUT_OPACITY }]}
      />
    </Column>
  );
}
