import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallback } from '@/components/RecordFallback';
import { GradientHeader, Screen } from '@/components/ui';
import { usePaper } from '@/hooks/usePapers';
import { useWordPages } from '@/hooks/useWord';
import type { ScreenProps } from '@/navigation/routes';

import { PaperEditor } from './PaperEditor';

export function WordEditorScreen({ navigation, route }: ScreenProps<'WordEditor'>) {
  const { t } = useTranslation('word');
  const paperQuery = usePaper(route.params.paperId);
  const pagesQuery = useWordPages(route.params.paperId);
  const [pageId, setPageId] = useState<string>();
  const paper = paperQuery.data;
  const wordPages = pagesQuery.data ?? [];
  const wordPage = wordPages.find(({ page }) => page.id === pageId) ?? wordPages[0];

  if (paper && wordPage) {
    return (
      <Screen>
        <PaperEditor
          paper={paper}
          wordPages={wordPages}
          wordPage={wordPage}
          onPageChange={setPageId}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('title')} onBack={navigation.goBack} />
      <RecordFallback kind="paper" queries={[paperQuery, pagesQuery]} onBack={navigation.goBack} />
    </Screen>
  );
}
