import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LibraryPaper } from '@/api/library';
import { createViewportFrame } from '@/components/page/MeasuredArea';
import { useZoom } from '@/components/page/useZoom';
import { ZoomArea, ZoomLayer } from '@/components/page/ZoomablePage';
import { Column, ErrorState, PageDimming, Spinner } from '@/components/ui';
import type { Size } from '@/domain/geometry';
import { useLibraryImageUri } from '@/hooks/useLibrary';

/** The paper's first page, which can be zoomed. */
export function LibraryPreview({ paper, container }: { paper: LibraryPaper; container: Size }) {
  const { t } = useTranslation('library');
  const uri = useLibraryImageUri(paper.previewUrl);
  const zoom = useZoom(createViewportFrame(container, paper.pageSizes[0] ?? container));
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return <ErrorState title={t('preview.failed')} onRetry={() => setStatus('loading')} />;
  }
  return (
    <ZoomArea zoom={zoom}>
      <ZoomLayer zoom={zoom}>
        <Column flex={1} radius="page" shadow="page" background="page">
          <Column center clip flex={1} radius="page">
            {status === 'loading' && <Spinner />}
            <Image
              accessible
              accessibilityLabel={t('preview.label', { title: paper.title })}
              source={{ uri }}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
              style={StyleSheet.absoluteFill}
            />
            <PageDimming />
          </Column>
        </Column>
      </ZoomLayer>
    </ZoomArea>
  );
}
