import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonSlider } from '@/components/page/ComparisonSlider';
import { UnfinishedPage } from '@/components/page/JobStatus';
import { PagePager, type PagerSlot } from '@/components/page/PagePager';
import { SpotsBanner } from '@/components/page/SpotsBanner';
import { RecordFallback } from '@/components/RecordFallback';
import { GradientHeader, HeaderPill, Screen } from '@/components/ui';
import { getImageLayers } from '@/domain/touchUp';
import { usePages } from '@/hooks/usePages';
import { usePaper } from '@/hooks/usePapers';
import type { ScreenProps } from '@/navigation/routes';
import type { Page } from '@/services/pages/pages';

import { PaperForm } from './PaperForm';

function renderPage(page: Page, slot: PagerSlot) {
  const layers = getImageLayers(page);
  if (!layers) return <UnfinishedPage page={page} />;
  return (
    <ComparisonSlider {...slot} imageSize={page} layers={layers} pageNumber={page.index + 1} />
  );
}

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { t } = useTranslation('result');
  const { paperId } = route.params;
  const paperQuery = usePaper(paperId);
  const pagesQuery = usePages(paperId);
  const [pageIndex, setPageIndex] = useState(0);
  const paper = paperQuery.data;
  const pages = pagesQuery.data ?? [];
  const page = pages[pageIndex];

  return (
    <Screen>
      <GradientHeader
        title={t(paper?.mode === 'notes' ? 'result.notesTitle' : 'result.title')}
        subtitle={page?.processedHash ? t('result.hint') : undefined}
        onBack={navigation.goBack}
        actions={
          pages.length > 1 && (
            <HeaderPill
              label={`${pageIndex + 1} / ${pages.length}`}
              aria-label={t('result.nextPage', { number: pageIndex + 1, total: pages.length })}
              trailingIcon="chevron-right"
              onPress={() => setPageIndex((pageIndex + 1) % pages.length)}
            />
          )
        }
      />
      {paper && page ? (
        <>
          <PagePager
            pages={pages}
            index={pageIndex}
            onIndexChange={setPageIndex}
            renderPage={renderPage}
          />
          <SpotsBanner page={page} />
          <PaperForm
            paper={paper}
            canTouchUp={page.processedHash !== null}
            onTouchUp={() => navigation.navigate('TouchUp', { target: 'page', id: page.id })}
            onSaved={() => navigation.replace('PaperDetail', { paperId })}
          />
        </>
      ) : (
        <RecordFallback
          kind="paper"
          queries={[paperQuery, pagesQuery]}
          onBack={navigation.goBack}
        />
      )}
    </Screen>
  );
}
