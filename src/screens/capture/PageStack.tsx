import { useTranslation } from 'react-i18next';

import { Column, Icon, Spinner, Text, Touchable } from '@/components/ui';
import { MAX_PAGES_PER_SCAN } from '@/domain/page';
import { countPages } from '@/domain/scan';
import type { DraftSheet } from '@/services/scans/draft';

import { SheetThumbnail } from './SheetThumbnail';

const THUMBNAIL_SIZE = { width: 38, height: 50 };
/** From the newest sheet, which lies on top, to the oldest one shown. */
const SHEET_ANGLES = ['4deg', '-5deg', '-13deg'];

interface PageStackProps {
  sheets: DraftSheet[];
  /** True while photos are being stored. */
  busy: boolean;
  onPress: () => void;
}

export function PageStack({ sheets, busy, onPress }: PageStackProps) {
  const { t } = useTranslation('scan');
  const pageCount = countPages(sheets);
  const topSheets = sheets.slice(-SHEET_ANGLES.length);
  return (
    <Touchable
      center
      gap={6}
      minWidth={76}
      aria-label={t('reviewPages', { count: pageCount })}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
    >
      <Column {...THUMBNAIL_SIZE} radius="thumbnail" background="surface">
        {topSheets.map((sheet, index) => (
          <SheetThumbnail
            key={sheet.id}
            sheet={sheet}
            size={THUMBNAIL_SIZE}
            style={{
              position: 'absolute',
              transform: [{ rotate: SHEET_ANGLES[topSheets.length - 1 - index]! }],
            }}
          />
        ))}
        <Column
          center
          width={28}
          height={28}
          radius="round"
          background="primary"
          style={{ position: 'absolute', left: 28, top: 11 }}
        >
          {busy ? (
            <Spinner color="onPrimary" />
          ) : (
            <Icon name="arrow-right" size={16} color="onPrimary" />
          )}
        </Column>
      </Column>
      <Text variant="label">{`${pageCount}/${MAX_PAGES_PER_SCAN}`}</Text>
    </Touchable>
  );
}
