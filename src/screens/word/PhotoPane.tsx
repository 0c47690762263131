import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { PageImage } from '@/components/page/PageImage';
import { Column, Divider, IconButton } from '@/components/ui';
import type { Page } from '@/services/pages/pages';

const MARGIN = 14;
const ZOOM_FACTOR = 2.2;

/** The page's photo, as wide as the text under it, so that the two can be read together. */
export function PhotoPane({ page }: { page: Page }) {
  const { t } = useTranslation('word');
  const [isZoomed, setIsZoomed] = useState(false);
  const width = (useWindowDimensions().width - 2 * MARGIN) * (isZoomed ? ZOOM_FACTOR : 1);
  return (
    <Column flex={2}>
      <ScrollView keyboardShouldPersistTaps="always">
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          contentContainerStyle={{ padding: MARGIN }}
        >
          <PageImage
            fullResolution
            source={page.originalHash}
            label={t('editor.photo', { number: page.index + 1 })}
            width={width}
            height={(width * page.height) / page.width}
          />
        </ScrollView>
      </ScrollView>
      <Divider />
      <IconButton
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        variant="overlay"
        label={t(isZoomed ? 'editor.zoomOut' : 'editor.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
        style={{ position: 'absolute', right: MARGIN + 8, bottom: 10 }}
      />
    </Column>
  );
}
