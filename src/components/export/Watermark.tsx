import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { AppLogo, Column, Row, Text } from '@/components/ui';

/** Returns the mounted `Watermark` as a PNG. */
export async function captureWatermark(ref: RefObject<View | null>): Promise<Uint8Array> {
  const base64 = await captureRef(ref, {
    format: 'png',
    result: 'base64',
    // The default iOS renderer returns a blank image for a view that is not on screen.
    useRenderInContext: true,
  });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** The mark on free exports, laid out off screen for `captureWatermark`. */
export function Watermark({ ref }: { ref: RefObject<View | null> }) {
  const { t } = useTranslation('exporting');
  return (
    <Column
      aria-hidden
      align="flex-start"
      width={400}
      style={{ position: 'absolute', top: 0, left: -1000 }}
    >
      <Row ref={ref} collapsable={false} gap={10} height={44} paddingX={4} background="page">
        <AppLogo size={36} />
        <Text variant="title" color="inkPrint" allowFontScaling={false}>
          {t('watermark')}
        </Text>
      </Row>
    </Column>
  );
}
