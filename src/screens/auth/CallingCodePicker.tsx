import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, OptionSheet, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/theme';

const CALLING_CODES = ['+86', '+852', '+853', '+886', '+65', '+60', '+1', '+44', '+61'] as const;

export type CallingCode = (typeof CALLING_CODES)[number];

interface CallingCodePickerProps {
  value: CallingCode;
  onChange: (value: CallingCode) => void;
}

export function CallingCodePicker({ value, onChange }: CallingCodePickerProps) {
  const { t } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        center
        aria-label={`${t('signIn.callingCode')}: ${value}`}
        direction="row"
        gap={4}
        minHeight={MIN_TOUCH_SIZE}
        minWidth={MIN_TOUCH_SIZE}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="strong">{value}</Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Touchable>
      <Column width={1} height={24} background="border" />
      <OptionSheet
        visible={isOpen}
        title={t('signIn.callingCode')}
        subtitle={t('signIn.callingCodeHint')}
        options={CALLING_CODES.map((code) => ({
          value: code,
          label: `${t(`signIn.regions.${code}`)} (${code})`,
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
