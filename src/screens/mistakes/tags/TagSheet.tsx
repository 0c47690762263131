import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TagDot } from '@/components/mistakes/TagBadge';
import {
  Button,
  Chip,
  Column,
  FieldError,
  FieldLabel,
  IconButton,
  Row,
  SelectionMark,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { suggestTagColor, type Tag } from '@/domain/mistake';
import { findNameProblem, MAX_TAG_NAME_LENGTH } from '@/domain/names';
import { useLocalMutation, useLocalQuery } from '@/hooks/useLocalQuery';
import { useTags } from '@/hooks/useTags';
import { countMistakesByTag, saveTag, type TagInput } from '@/services/mistakes/tags';
import { spacing } from '@/theme';

import { TagFormSheet } from './TagFormSheet';

const SUGGESTIONS = ['careless', 'concept', 'calculation', 'misread'] as const;

interface TagRowProps {
  tag: Tag;
  mistakeCount: number;
  isSelected: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

function TagRow({ tag, mistakeCount, isSelected, onToggle, onEdit }: TagRowProps) {
  const { t } = useTranslation('mistakes');
  return (
    <Row gap={4}>
      <Touchable
        role="checkbox"
        aria-label={tag.name}
        aria-checked={isSelected}
        onPress={onToggle}
        direction="row"
        align="center"
        flex={1}
        gap={10}
        minHeight={50}
      >
        <SelectionMark selected={isSelected} />
        <TagDot color={tag.color} size={10} />
        <Text variant="row" flex={1} numberOfLines={1}>
          {tag.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('count', { count: mistakeCount })}
        </Text>
      </Touchable>
      <IconButton
        icon="edit-2"
        variant="plain"
        label={t('tags.editNamed', { name: tag.name })}
        onPress={onEdit}
      />
    </Row>
  );
}

/** Common causes of a mistake, each created as a tag by one press. */
function TagSuggestions({ tags, onCreated }: { tags: Tag[]; onCreated: (tagId: string) => void }) {
  const { t } = useTranslation(['mistakes', 'common']);
  const creation = useLocalMutation(saveTag);
  const takenNames = tags.map(({ name }) => name);
  const names = SUGGESTIONS.map((key) => t(`tags.suggestions.${key}`)).filter(
    (name) => !findNameProblem(name, MAX_TAG_NAME_LENGTH, takenNames),
  );
  if (names.length === 0) return null;
  return (
    <Column gap={2}>
      <FieldLabel>{t('tags.suggested')}</FieldLabel>
      <Row wrap style={{ columnGap: 8 }}>
        {names.map((name) => (
          <Chip
            key={name}
            icon="plus"
            label={name}
            disabled={creation.isPending}
            onPress={() =>
              creation.mutate({ name, color: suggestTagColor(tags) }, { onSuccess: onCreated })
            }
          />
        ))}
      </Row>
      {creation.isError && <FieldError message={t('common:saveFailed')} />}
    </Column>
  );
}

interface TagSheetProps {
  /** A tag that is created to be assigned is selected at once. */
  purpose: 'assign' | 'filter';
  selectedIds: string[];
  onToggle: (tagId: string) => void;
  onClose: () => void;
}

/** Chooses tags, and creates and edits them. Open while it is mounted. */
export function TagSheet({ purpose, selectedIds, onToggle, onClose }: TagSheetProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const tags = useTags();
  const mistakeCounts = useLocalQuery(['mistakeCountsByTag'], countMistakesByTag).data;
  const [editedTag, setEditedTag] = useState<TagInput | null>(null);
  const isAssigning = purpose === 'assign';
  return (
    <>
      <Sheet visible title={t('tags.title')} subtitle={t(`tags.hint.${purpose}`)} onClose={onClose}>
        {tags.length === 0 ? (
          <Text color="textSecondary">{t('tags.empty')}</Text>
        ) : (
          <Column>
            {tags.map((tag) => (
              <TagRow
                key={tag.id}
                tag={tag}
                mistakeCount={mistakeCounts?.[tag.id] ?? 0}
                isSelected={selectedIds.includes(tag.id)}
                onToggle={() => onToggle(tag.id)}
                onEdit={() => setEditedTag(tag)}
              />
            ))}
          </Column>
        )}
        {isAssigning && <TagSuggestions tags={tags} onCreated={onToggle} />}
        <Row gap={spacing.betweenButtons} align="stretch">
          <Button
            flex={1}
            variant="tonal"
            icon="plus"
            label={t('tags.create')}
            onPress={() => setEditedTag({ name: '', color: suggestTagColor(tags) })}
          />
          <Button flex={1} label={t('common:done')} onPress={() => onClose()} />
        </Row>
      </Sheet>
      {editedTag && (
        <TagFormSheet
          tag={editedTag}
          onCreated={isAssigning ? onToggle : undefined}
          onClose={() => setEditedTag(null)}
        />
      )}
    </>
  );
}
