import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { LibraryListing } from '@/api/library';
import {
  Column,
  Row,
  ScrollBody,
  SectionHeader,
  SkeletonList,
  Spinner,
  StatusBanner,
  Text,
  VipBadge,
} from '@/components/ui';
import { useLibraryDownloads } from '@/hooks/useLibraryDownloads';
import { useIsVip } from '@/hooks/useVip';
import { spacing, useIsCompactWidth, useScreenMargin } from '@/theme';

import { LIBRARY_CARD_HEIGHT, LibraryCard } from './LibraryCard';

const MIN_COLUMN_WIDTH = 190;
const CELL_PADDING = spacing.betweenCards / 2;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * useScreenMargin();
  const minColumnCount = useIsCompactWidth() ? 1 : 2;
  return Math.max(minColumnCount, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)));
}

export function LibraryGridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <ScrollBody scrollEnabled={false}>
      <Row gap={spacing.betweenCards}>
        {Array.from({ length: columnCount }, (_, index) => (
          <Column key={index} flex={1}>
            <SkeletonList rowCount={3} rowHeight={LIBRARY_CARD_HEIGHT} />
          </Column>
        ))}
      </Row>
    </ScrollBody>
  );
}

function GridHeader({ totalCount }: { totalCount: number }) {
  const { t } = useTranslation('library');
  const isVip = useIsVip();
  return (
    <Column padding={CELL_PADDING} paddingTop={2}>
      <SectionHeader title={t('paperCount', { count: totalCount })}>
        <Row shrink gap={6}>
          <Text variant="caption" color="textMuted">
            {t(isVip ? 'includedWithVip' : 'freePreview')}
          </Text>
          <VipBadge locked={!isVip} />
        </Row>
      </SectionHeader>
    </Column>
  );
}

interface LibraryGridProps {
  listings: LibraryListing[];
  nextPageStatus: 'none' | 'available' | 'loading' | 'failed';
  onLoadNextPage: () => void;
  onRefresh: () => Promise<void>;
}

export function LibraryGrid({
  listings,
  nextPageStatus,
  onLoadNextPage,
  onRefresh,
}: LibraryGridProps) {
  const { t } = useTranslation(['library', 'common']);
  const screenMargin = useScreenMargin();
  const navigation = useNavigation();
  const downloads = useLibraryDownloads();
  const columnCount = useColumnCount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshListings() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={listings.flatMap((listing) => listing.papers)}
      numColumns={columnCount}
      keyExtractor={(paper) => paper.id}
      renderItem={({ item: paper }) => (
        <Column padding={CELL_PADDING} style={{ flexGrow: 1 }}>
          <LibraryCard
            paper={paper}
            downloads={downloads}
            onPress={() => navigation.navigate('LibraryPaper', { libraryPaperId: paper.id })}
          />
        </Column>
      )}
      ListHeaderComponent={<GridHeader totalCount={listings[0]?.totalCount ?? 0} />}
      ListFooterComponent={
        <Column padding={CELL_PADDING}>
          {nextPageStatus === 'loading' && <Spinner />}
          {nextPageStatus === 'failed' && (
            <StatusBanner
              tone="danger"
              message={t('loadMoreFailed')}
              action={{ label: t('common:retry'), onPress: onLoadNextPage }}
            />
          )}
        </Column>
      }
      onEndReached={nextPageStatus === 'available' ? onLoadNextPage : undefined}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refreshListings}
      // A refresh must show the newest papers, not keep the previous first row.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: screenMargin - CELL_PADDING,
        paddingBottom: spacing.listEnd,
      }}
    />
  );
}
