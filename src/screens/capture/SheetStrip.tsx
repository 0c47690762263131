import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Column, Icon, IconTile, Text, Touchable } from '@/components/ui';
import { countPages } from '@/domain/scan';
import type { DraftSheet } from '@/services/scans/draft';
import { spacing } from '@/theme';

import { SheetThumbnail } from './SheetThumbnail';

const THUMBNAIL_SIZE = { width: 46, height: 64 };
/** The selection ring and the gap inside it are each this wide. */
const RING_WIDTH = 2;
const ITEM_GAP = 4;
const ITEM_STRIDE = THUMBNAIL_SIZE.width + 4 * RING_WIDTH + ITEM_GAP;

/** Returns the page number of the sheet at `index`, or its range of numbers if it is split. */
export function formatPageNumbers(sheets: DraftSheet[], index: number): string {
  const first = countPages(sheets.slice(0, index)) + 1;
  const last = countPages(sheets.slice(0, index + 1));
  return first === last ? `${first}` : `${first}–${last}`;
}

interface SheetStripProps {
  sheets: DraftSheet[];
  selectedIndex: number;
  onSelect: (sheetId: string) => void;
  /** Omitted once the scan is full. */
  onAdd?: () => void;
}

export function SheetStrip({ sheets, selectedIndex, onSelect, onAdd }: SheetStripProps) {
  const { t } = useTranslation(['scan', 'common']);
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  useEffect(() => {
    const x = spacing.screen + (selectedIndex + 0.5) * ITEM_STRIDE - width / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, x) });
  }, [selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: ITEM_GAP,
        paddingHorizontal: spacing.screen,
        paddingBottom: spacing.card,
      }}
    >
      {sheets.map((sheet, index) => {
        const isSelected = index === selectedIndex;
        const number = formatPageNumbers(sheets, index);
        return (
          <Touchable
            key={sheet.id}
            role="tab"
            aria-label={t('common:pageNumber', { number })}
            aria-selected={isSelected}
            padding={RING_WIDTH}
            radius="page"
            borderWidth={RING_WIDTH}
            borderColor={isSelected ? 'primary' : 'transparent'}
            onPress={() => onSelect(sheet.id)}
          >
            <SheetThumbnail
              sheet={sheet}
              size={THUMBNAIL_SIZE}
              padding={3}
              align="flex-start"
              justify="flex-end"
            >
              {sheet.defect && (
                <Column style={{ position: 'absolute', top: 3, right: 3 }}>
                  <IconTile round icon="alert-triangle" tone="warning" size={18} />
                </Column>
              )}
              <Column
                center
                minWidth={18}
                minHeight={18}
                paddingX={4}
                radius="round"
                background={isSelected ? 'primary' : 'overlay'}
              >
                <Text
                  variant="micro"
                  color={isSelected ? 'onPrimary' : 'onOverlay'}
                  numberOfLines={1}
                >
                  {number}
                </Text>
              </Column>
            </SheetThumbnail>
          </Touchable>
        );
      })}
      {onAdd && (
        <Touchable
          center
          dashed
          {...THUMBNAIL_SIZE}
          aria-label={t('addPage')}
          radius="page"
          borderColor="borderStrong"
          style={{ marginHorizontal: 2 * RING_WIDTH }}
          onPress={onAdd}
        >
          <Icon name="plus" color="primary" />
        </Touchable>
      )}
    </ScrollView>
  );
}
