import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPicker } from '@/components/papers/FolderPicker';
import {
  BottomPanel,
  Button,
  FieldError,
  Icon,
  Row,
  SubjectPicker,
  TextField,
} from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { cleanName } from '@/domain/names';
import { useNameError } from '@/hooks/useNameError';
import { useUpdatePaper } from '@/hooks/usePapers';
import type { Paper } from '@/services/papers/papers';
import { spacing } from '@/theme';

interface PaperFormProps {
  paper: Paper;
  canTouchUp: boolean;
  onTouchUp: () => void;
  onSaved: () => void;
}

/** The paper is already stored, so leaving without Save keeps every valid edit too. */
export function PaperForm({ paper, canTouchUp, onTouchUp, onSaved }: PaperFormProps) {
  const { t } = useTranslation(['result', 'common']);

  const [editedTitle, setEditedTitle] = useState<string | null>(null);
  const title = editedTitle ?? paper.title;
  const { mutate: updatePaper, mutateAsync, error, reset } = useUpdatePaper();
  const titleError = useNameError()(error);
  const paperId = paper.id;

  /** Resolves to false on a failure, which `error` then holds. */
  function saveTitle(): Promise<boolean> {
    return mutateAsync({ paperId, title }).then(
      () => true,
      () => false,
    );
  }

  async function savePaper(): Promise<void> {
    if (await saveTitle()) onSaved();
  }

  return (
    <BottomPanel>
      <TextField
        label={t('result.titleLabel')}
        labelPosition="hidden"
        placeholder={t('result.titleLabel')}
        value={title}
        error={titleError}
        returnKeyType="done"
        selectTextOnFocus
        trailing={<Icon name="edit-2" size={16} color="textMuted" />}
        onChangeText={(text) => {
          setEditedTitle(text);
          reset();
        }}
      />
      <Row gap={spacing.betweenButtons}>
        <SubjectPicker
          flex={4}
          value={paper.subject}
          onChange={(subject) => updatePaper({ paperId, subject })}
        />
        <FolderPicker
          flex={5}
          value={paper.folderId}
          onChange={(folderId) => updatePaper({ paperId, folderId })}
        />
      </Row>
      {error && !titleError && <FieldError message={t('common:saveFailed')} />}
      <Row gap={spacing.betweenButtons} align="stretch">
        <Button
          flex={4}
          paddingX={8}
          variant="tonal"
          icon="eraser"
          label={t('result.touchUp')}
          disabled={!canTouchUp}
          onPress={onTouchUp}
        />
        <Button flex={5} icon="check" label={t('result.save')} onPress={savePaper} />
      </Row>
      <UnsavedChangesGuard
        hasChanges={cleanName(title) !== paper.title}
        trySave={saveTitle}
        title={t('result.discardTitle')}
        message={t('result.discardMessage', { title: paper.title })}
        error={titleError ?? t('common:saveFailed')}
      />
    </BottomPanel>
  );
}
