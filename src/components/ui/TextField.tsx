import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { maxFontScales, typography, useTheme, type ColorName } from '@/theme';

import { Column, Row } from './Box';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

const VARIANT_COLORS = {
  filled: { background: 'surfaceMuted', border: 'surfaceMuted' },
  outlined: { background: 'surface', border: 'borderStrong' },
  surface: { background: 'surface', border: 'surface' },
} satisfies Record<string, { background: ColorName; border: ColorName }>;

interface TextFieldProps extends InputProps {
  label: string;
  /** A hidden label is read only by screen readers. */
  labelPosition?: 'above' | 'inline' | 'hidden';
  variant?: keyof typeof VARIANT_COLORS;
  error?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelPosition = 'above',
  variant = 'filled',
  error,
  icon,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const Input = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  const { background, border } = VARIANT_COLORS[variant];
  const validBorder = isFocused && variant !== 'surface' ? 'primary' : border;

  return (
    <Column gap={6}>
      {labelPosition === 'above' && <FieldLabel>{label}</FieldLabel>}
      <Row
        gap={10}
        paddingX={13}
        radius="field"
        background={background}
        borderColor={error ? 'danger' : validBorder}
        borderWidth={1.5}
      >
        {icon && <Icon name={icon} size={19} color="textMuted" />}
        {labelPosition === 'inline' && (
          <Column minWidth={54}>
            <FieldLabel>{label}</FieldLabel>
          </Column>
        )}
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.brand}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontScales.row}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            {
              flex: 1,
              minWidth: 0,
              minHeight: inputProps.multiline ? 88 : 45,
              paddingVertical: 10,
              paddingHorizontal: 0,
              color: colors.text,
              fontFamily: typography.row.fontFamily,
              fontSize: typography.row.fontSize,
              textAlignVertical: inputProps.multiline ? 'top' : 'center',
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
            style,
          ]}
        />
        {trailing}
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="label" color="textMuted">
      {children}
    </Text>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row accessible role="alert" aria-live="polite" gap={6} align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input with a clear button. The label is also its placeholder. */
export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation('common');
  return (
    <TextField
      variant="surface"
      labelPosition="hidden"
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="x"
            label={t('clear')}
            variant="plain"
            onPress={() => props.onChangeText('')}
            style={{ marginRight: -12 }}
          />
        )
      }
      {...props}
    />
  );
}
