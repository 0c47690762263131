import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RecordFallback } from '@/components/RecordFallback';
import { GradientHeader, Screen } from '@/components/ui';
import { useMistake } from '@/hooks/useMistakes';
import type { Mistake } from '@/services/mistakes/mistakes';

interface MistakeLoaderProps {
  mistakeId: string;
  children: (mistake: Mistake) => ReactNode;
}

/** Renders a mistake's screen, or a screen for the loading, failed and deleted states. */
export function MistakeLoader({ mistakeId, children }: MistakeLoaderProps) {
  const navigation = useNavigation();
  const query = useMistake(mistakeId);
  if (query.data) return children(query.data);
  return (
    <Screen>
      <GradientHeader onBack={navigation.goBack} />
      <RecordFallback kind="mistake" queries={[query]} onBack={navigation.goBack} />
    </Screen>
  );
}
