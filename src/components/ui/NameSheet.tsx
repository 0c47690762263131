import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { motion } from '@/theme';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NameFormProps {
  label: string;
  placeholder?: string;
  initialValue?: string;
  submitLabel?: string;
  /** Saves the name. The sheet closes when it resolves, and keeps the text when it rejects. */
  onSubmit: (name: string) => Promise<unknown>;
  /** Returns the message for a rejection of `onSubmit`, or undefined for the general one. */
  getErrorMessage?: (error: unknown) => string | undefined;
  onClose: () => void;
  /** Further fields, between the name and the button. */
  children?: ReactNode;
}

interface NameSheetProps extends NameFormProps {
  visible: boolean;
  title: string;
}

/** Asks for one name. A press outside does not close it, so typed text is not lost by accident. */
export function NameSheet({ visible, title, ...formProps }: NameSheetProps) {
  return (
    <Sheet visible={visible} title={title} dismissible={false} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({
  label,
  placeholder,
  initialValue = '',
  submitLabel,
  onSubmit,
  getErrorMessage,
  onClose,
  children,
}: NameFormProps) {
  const { t } = useTranslation('common');
  const [name, setName] = useState(initialValue);
  const [error, setError] = useState<unknown>(null);
  const [isSaving, setIsSaving] = useState(false);
  const inputRef = useRef<TextInput>(null);

  // Focusing an input while its sheet is still moving leaves the sheet at the wrong offset.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), motion.sheetDuration + 100);
    return () => clearTimeout(timer);
  }, []);

  async function submitName() {
    if (isSaving) return;
    setIsSaving(true);
    try {
      await onSubmit(name);
      onClose();
    } catch (submitError) {
      setError(submitError);
      setIsSaving(false);
    }
  }

  return (
    <>
      <TextField
        ref={inputRef}
        selectTextOnFocus
        label={label}
        placeholder={placeholder}
        value={name}
        error={error === null ? null : (getErrorMessage?.(error) ?? t('saveFailed'))}
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={submitName}
      />
      {children}
      <Button label={submitLabel ?? t('save')} busy={isSaving} onPress={submitName} />
    </>
  );
}
