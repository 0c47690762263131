import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ErrorState, GradientHeader, Screen, Spinner, Text } from '@/components/ui';
import { useSnapshotQuery } from '@/hooks/useSnapshotQuery';
import type { ScreenProps } from '@/navigation/routes';
import { loadDraftSource, loadPaperSource } from '@/services/mistakes/capture';

import { CropEditor } from './crop/CropEditor';

export function QuestionCropScreen({ navigation, route }: ScreenProps<'QuestionCrop'>) {
  const { t } = useTranslation('mistakes');
  const { paperId, pageIndex = 0 } = route.params;
  const source = useSnapshotQuery(['cropSource', route.key], (workspace) =>
    paperId ? loadPaperSource(workspace, paperId) : loadDraftSource(workspace),
  );
  const showNotebook = useCallback(
    () => navigation.popTo('Tabs', { screen: 'Mistakes' }),
    [navigation],
  );

  if (source.data) {
    return (
      <CropEditor
        source={source.data}
        initialPageIndex={pageIndex}
        onBack={navigation.goBack}
        onSaved={showNotebook}
      />
    );
  }
  return (
    <Screen>
      <GradientHeader
        title={t('crop.title')}
        subtitle={t('crop.subtitle')}
        onBack={navigation.goBack}
      />
      {source.isError ? (
        <ErrorState onRetry={source.refetch} />
      ) : (
        <Column center flex={1} gap={12}>
          <Spinner large />
          <Text color="textSecondary">{t('crop.preparing')}</Text>
        </Column>
      )}
    </Screen>
  );
}
