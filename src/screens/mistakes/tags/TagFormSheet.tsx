import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ConfirmDialog,
  FieldLabel,
  Icon,
  NameSheet,
  Row,
  Touchable,
} from '@/components/ui';
import { TAG_COLORS } from '@/domain/mistake';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { useNameError } from '@/hooks/useNameError';
import { deleteTag, saveTag, type TagInput } from '@/services/mistakes/tags';
import { MIN_TOUCH_SIZE } from '@/theme';

const COLOR_NAMES = Object.keys(TAG_COLORS) as (keyof typeof TAG_COLORS)[];

function ColorPicker({ value, onChange }: { value: string; onChange: (color: string) => void }) {
  const { t } = useTranslation('mistakes');
  return (
    <Column gap={4}>
      <FieldLabel>{t('tags.color')}</FieldLabel>
      <Row wrap role="radiogroup" aria-label={t('tags.color')} justify="space-between">
        {COLOR_NAMES.map((name) => {
          const color = TAG_COLORS[name];
          return (
            <Touchable
              key={name}
              center
              role="radio"
              aria-label={t(`tags.colors.${name}`)}
              aria-checked={color === value}
              width={MIN_TOUCH_SIZE}
              height={MIN_TOUCH_SIZE}
              onPress={() => onChange(color)}
            >
              <Column
                center
                width={34}
                height={34}
                radius="round"
                style={{ backgroundColor: color }}
              >
                {color === value && <Icon name="check" size={18} color="onOverlay" />}
              </Column>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

interface TagFormSheetProps {
  tag: TagInput;
  onCreated?: (tagId: string) => void;
  onClose: () => void;
}

/** Creates a tag, or renames, recolours or deletes one. Open while it is mounted. */
export function TagFormSheet({ tag, onCreated, onClose }: TagFormSheetProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const [color, setColor] = useState(tag.color);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const save = useLocalMutation(saveTag);
  const deletion = useLocalMutation(deleteTag);
  const getNameError = useNameError();
  const { id } = tag;

  async function submitTag(name: string): Promise<void> {
    const savedId = await save.mutateAsync({ id, name, color });
    if (!id) onCreated?.(savedId);
  }

  return (
    <NameSheet
      visible
      title={t(id ? 'tags.edit' : 'tags.create')}
      label={t('tags.name')}
      placeholder={t('tags.namePlaceholder')}
      initialValue={tag.name}
      submitLabel={t(id ? 'common:save' : 'common:create')}
      onSubmit={submitTag}
      getErrorMessage={getNameError}
      onClose={onClose}
    >
      <ColorPicker value={color} onChange={setColor} />
      {id && (
        <>
          <Button
            size="small"
            variant="destructive"
            icon="trash-2"
            label={t('tags.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmDialog
            visible={isConfirmingDeletion}
            title={t('tags.deleteTitle', { name: tag.name })}
            message={t('tags.deleteMessage')}
            confirmLabel={t('common:delete')}
            busy={deletion.isPending}
            error={deletion.isError ? t('common:saveFailed') : null}
            onConfirm={() => deletion.mutate(id, { onSuccess: onClose })}
            onCancel={() => setIsConfirmingDeletion(false)}
          />
        </>
      )}
    </NameSheet>
  );
}
