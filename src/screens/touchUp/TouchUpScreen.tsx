import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorState, GradientHeader, Screen } from '@/components/ui';
import { getImageLayers } from '@/domain/touchUp';
import { useMistakeLayers } from '@/hooks/useMistakes';
import { usePage } from '@/hooks/usePages';
import type { ScreenProps } from '@/navigation/routes';
import { saveMistakeTouchUp, savePageTouchUp } from '@/services/pages/touchUps';

import { BrushEditor } from './BrushEditor';

function UnavailableImage({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation('result');
  const navigation = useNavigation();
  return (
    <Screen>
      <GradientHeader title={t('touchUp.title')} onClose={navigation.goBack} />
      {!query.isPending && <ErrorState title={t('touchUp.unavailable')} onRetry={query.refetch} />}
    </Screen>
  );
}

function PageTouchUp({ pageId, showSpots }: { pageId: string; showSpots?: boolean }) {
  const { t } = useTranslation('result');
  const query = usePage(pageId);
  const page = query.data;
  const layers = page && getImageLayers(page);
  if (!layers) return <UnavailableImage query={query} />;
  return (
    <BrushEditor
      key={layers.originalHash}
      subtitle={t('touchUp.pageHint', { number: page.index + 1 })}
      layers={layers}
      spots={page.spots}
      startsAtFirstSpot={showSpots}
      save={(storage, edit) => savePageTouchUp(storage, pageId, edit.layers, edit.uncheckedSpots)}
    />
  );
}

function MistakeTouchUp({ mistakeId }: { mistakeId: string }) {
  const { t } = useTranslation('result');
  const query = useMistakeLayers(mistakeId);
  if (!query.data) return <UnavailableImage query={query} />;
  return (
    <BrushEditor
      subtitle={t('touchUp.hint')}
      layers={query.data}
      spots={[]}
      save={(storage, edit) => saveMistakeTouchUp(storage, mistakeId, edit.layers)}
    />
  );
}

export function TouchUpScreen({ route }: ScreenProps<'TouchUp'>) {
  const { target, id, showSpots } = route.params;
  return target === 'page' ? (
    <PageTouchUp pageId={id} showSpots={showSpots} />
  ) : (
    <MistakeTouchUp mistakeId={id} />
  );
}
