import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasuredArea } from '@/components/page/MeasuredArea';
import { PageChips, type PageMark } from '@/components/page/PageChips';
import {
  BottomPanel,
  Button,
  FieldError,
  GradientHeader,
  IconButton,
  Screen,
  Text,
  useIsKeyboardVisible,
  useToast,
} from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { createQuestionBoxState, reduceQuestionBoxes } from '@/domain/questionBoxes';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { usePreference } from '@/hooks/usePreferences';
import { createMistakes, type CropSource } from '@/services/mistakes/capture';

import { BoxPanel } from './BoxPanel';
import { CropCanvas } from './CropCanvas';

const HAS_BOXES_MARK: PageMark = { icon: 'crop', iconColor: 'primaryText' };

interface CropEditorProps {
  source: CropSource;
  initialPageIndex: number;
  onBack: () => void;
  /** Must be stable: it runs in an effect, once leaving is no longer guarded. */
  onSaved: () => void;
}

export function CropEditor({ source, initialPageIndex, onBack, onSaved }: CropEditorProps) {
  const { t } = useTranslation(['mistakes', 'common']);
  const showToast = useToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasSeenUploadNotice = usePreference('hasSeenUploadNotice');
  const [state, dispatch] = useReducer(
    reduceQuestionBoxes,
    createQuestionBoxState(source.subject, initialPageIndex),
  );
  const count = state.boxes.length;
  const page = source.pages[state.pageIndex];
  const needsUpload = state.boxes.some(({ pageIndex }) => !source.pages[pageIndex]?.blank);

  const save = useLocalMutation(async (workspace) => {
    await createMistakes(workspace, source, state.boxes);
    showToast({ message: t('crop.saved', { count }) });
  });
  useEffect(() => {
    if (save.isSuccess) onSaved();
  }, [onSaved, save.isSuccess]);

  return (
    <Screen>
      <GradientHeader
        title={t('crop.title')}
        subtitle={t('crop.subtitle')}
        onBack={onBack}
        actions={
          <IconButton
            icon="corner-up-left"
            variant="header"
            label={t('common:undo')}
            disabled={state.history.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
          />
        }
      />
      {!isKeyboardVisible && (
        <PageChips
          marks={source.pages.map((_, index) =>
            state.boxes.some((box) => box.pageIndex === index) ? HAS_BOXES_MARK : undefined,
          )}
          selectedIndex={state.pageIndex}
          onSelect={(pageIndex) => dispatch({ type: 'showPage', pageIndex })}
        />
      )}
      <MeasuredArea minHeight={isKeyboardVisible ? 0 : 160}>
        {(size) =>
          page && (
            <CropCanvas
              key={state.pageIndex}
              visibleSize={size}
              page={page}
              state={state}
              dispatch={dispatch}
            />
          )
        }
      </MeasuredArea>
      <BottomPanel shrink>
        <BoxPanel state={state} dispatch={dispatch} />
        {needsUpload && !hasSeenUploadNotice && (
          <Text variant="caption" color="textMuted">
            {t('crop.uploadNotice')}
          </Text>
        )}
        {save.isError && <FieldError message={t('crop.saveFailed')} />}
        {!isKeyboardVisible && (
          <Button
            icon="check"
            label={count === 0 ? t('crop.saveNone') : t('crop.save', { count })}
            disabled={count === 0}
            busy={save.isPending || save.isSuccess}
            onPress={() => save.mutate()}
          />
        )}
      </BottomPanel>
      <UnsavedChangesGuard
        hasChanges={count > 0 && !save.isSuccess}
        title={t('crop.discardTitle', { count })}
        message={t('crop.discardMessage')}
      />
    </Screen>
  );
}
