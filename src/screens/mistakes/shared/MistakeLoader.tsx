import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  GradientHeader,
  Screen,
  ScrollBody,
  SkeletonList,
} from '@/components/ui';
import { useMistake } from '@/hooks/useMistakes';
import type { Mistake } from '@/services/mistakes/mistakes';

interface MistakeLoaderProps {
  mistakeId: string;
  children: (mistake: Mistake) => ReactNode;
}

/** Renders a mistake's screen, or a screen for the loading, failed and deleted states. */
export function MistakeLoader({ mistakeId, children }: MistakeLoaderProps) {
  const { t } = useTranslation('mistakes');
  const navigation = useNavigation();
  const query = useMistake(mistakeId);
  if (query.data) return children(query.data);
  return (
    <Screen>
      <GradientHeader onBack={navigation.goBack} />
      {query.isError ? (
        <ErrorState onRetry={query.refetch} />
      ) : (
        <ScrollBody>
          {query.isPending ? (
            <SkeletonList rowCount={2} rowHeight={200} />
          ) : (
            <EmptyState
              compact
              icon="trash-2"
              title={t('missing.title')}
              message={t('missing.message')}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
