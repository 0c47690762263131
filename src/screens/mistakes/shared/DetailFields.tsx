import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, View } from 'react-native';

import { Chip, TextField } from '@/components/ui';
import {
  MAX_MISTAKE_TEXT_LENGTH,
  resolveTags,
  toggleValue,
  type MistakeDetails,
} from '@/domain/mistake';
import { useTags } from '@/hooks/useTags';

import { TagSheet } from '../tags/TagSheet';

interface DetailFieldsProps {
  details: MistakeDetails;
  onChange: (changes: Partial<MistakeDetails>) => void;
}

/** A chip for each chosen tag and one that adds tags. The parent lays them out. */
export function TagChips({ details: { tagIds }, onChange }: DetailFieldsProps) {
  const { t } = useTranslation('mistakes');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const toggleTag = (tagId: string) => onChange({ tagIds: toggleValue(tagIds, tagId) });
  return (
    <>
      {resolveTags(tagIds, useTags()).map((tag) => (
        <Chip
          key={tag.id}
          selected
          icon="check"
          label={tag.name}
          onPress={() => toggleTag(tag.id)}
        />
      ))}
      <Chip dashed icon="plus" label={t('tags.add')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <TagSheet
          purpose="assign"
          selectedIds={tagIds}
          onToggle={toggleTag}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface TextFieldsProps extends DetailFieldsProps {
  compact?: boolean;
  /** Receives the view of the field that gained the focus. */
  onFieldFocus?: (viewRef: RefObject<View | null>) => void;
}

/** The answer and the note: one line each if `compact`, otherwise several. */
export function TextFields({ details, onChange, compact = false, onFieldFocus }: TextFieldsProps) {
  const { t } = useTranslation('mistakes');
  const answerRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);

  function getFieldProps(value: string) {
    const maxLength = MAX_MISTAKE_TEXT_LENGTH;
    return {
      value,
      maxLength,
      error: value.length >= maxLength ? t('fields.limitReached', { maxLength }) : null,
      ...(compact
        ? ({ labelPosition: 'inline', returnKeyType: 'done' } as const)
        : { multiline: true, style: { minHeight: 64 } }),
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps(details.answerText)}
        ref={answerRef}
        onFocus={() => onFieldFocus?.(answerRef)}
        label={t('fields.answer')}
        placeholder={t('fields.answerPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(answerText) => onChange({ answerText })}
      />
      <TextField
        {...getFieldProps(details.note)}
        ref={noteRef}
        onFocus={() => onFieldFocus?.(noteRef)}
        label={t('fields.note')}
        placeholder={t('fields.notePlaceholder')}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
