import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasuredArea } from '@/components/page/MeasuredArea';
import {
  BottomPanel,
  Button,
  Column,
  ErrorState,
  FieldError,
  GradientHeader,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  Spinner,
} from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { Rectangle } from '@/domain/geometry';
import type { BrushTool, ImageLayers } from '@/domain/touchUp';
import { useBrushImages } from '@/hooks/useBrushImages';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import type { Storage } from '@/services/storage';
import { spacing } from '@/theme';

import { BrushSizeSlider, DEFAULT_BRUSH_SIZE } from './BrushSizeSlider';
import { BrushWorkArea } from './BrushWorkArea';
import { useSpotReview } from './useSpotReview';
import { useStrokeHistory } from './useStrokeHistory';

const HISTORY_BUTTON_PROPS = { size: 54, radius: 'button' } as const;

interface BrushEditorProps {
  subtitle: string;
  layers: ImageLayers;
  spots: Rectangle[];
  startsAtFirstSpot?: boolean;
  save(storage: Storage, edit: { layers: ImageLayers; uncheckedSpots: Rectangle[] }): Promise<void>;
}

export function BrushEditor({
  subtitle,
  layers,
  spots,
  startsAtFirstSpot = false,
  save,
}: BrushEditorProps) {
  const { t } = useTranslation(['result', 'common']);
  const navigation = useNavigation();
  const images = useBrushImages(layers);
  const history = useStrokeHistory(layers.strokes);
  const spotReview = useSpotReview(spots, startsAtFirstSpot);
  const [tool, setTool] = useState<BrushTool>('erase');
  const [brushSize, setBrushSize] = useState(DEFAULT_BRUSH_SIZE);
  const saveMutation = useLocalMutation(save);

  useEffect(() => {
    if (saveMutation.isSuccess) navigation.goBack();
  }, [navigation, saveMutation.isSuccess]);

  function saveEdit(): void {
    const { uncheckedSpots } = spotReview;
    saveMutation.mutate({ layers: { ...layers, strokes: history.strokes }, uncheckedSpots });
  }

  return (
    <Screen>
      <GradientHeader title={t('touchUp.title')} subtitle={subtitle} onClose={navigation.goBack} />
      {images.isPending && (
        <Column center flex={1}>
          <Spinner large />
        </Column>
      )}
      {images.isError && <ErrorState onRetry={images.refetch} />}
      {images.isSuccess && (
        <MeasuredArea>
          {(container) => (
            <BrushWorkArea
              container={container}
              images={images.data}
              previewHash={layers.processedHash}
              brush={{ tool, size: brushSize }}
              strokes={history.strokes}
              onStroke={history.add}
              spotReview={spotReview}
            />
          )}
        </MeasuredArea>
      )}
      <BottomPanel>
        <SegmentedControl
          label={t('touchUp.tool')}
          value={tool}
          onChange={setTool}
          options={[
            { value: 'erase', label: t('touchUp.erase'), icon: 'eraser' },
            { value: 'restore', label: t('touchUp.restore'), icon: 'edit-3' },
          ]}
        />
        <BrushSizeSlider size={brushSize} onChange={setBrushSize} />
        {saveMutation.isError && <FieldError message={t('common:saveFailed')} />}
        <Row gap={spacing.betweenButtons}>
          <IconButton
            {...HISTORY_BUTTON_PROPS}
            icon="corner-up-left"
            label={t('common:undo')}
            disabled={!history.canUndo}
            onPress={history.undo}
          />
          <IconButton
            {...HISTORY_BUTTON_PROPS}
            icon="corner-up-right"
            label={t('common:redo')}
            disabled={!history.canRedo}
            onPress={history.redo}
          />
          <Button
            flex={1}
            icon="check"
            label={t('common:done')}
            disabled={!images.isSuccess}
            busy={saveMutation.isPending}
            onPress={saveEdit}
          />
        </Row>
      </BottomPanel>
      <UnsavedChangesGuard
        hasChanges={history.isEdited && !saveMutation.isSuccess}
        title={t('touchUp.discardTitle')}
        message={t('touchUp.discardMessage')}
      />
    </Screen>
  );
}
