import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, ErrorState, SkeletonList } from '@/components/ui';
import type { Paper, PaperList } from '@/services/papers/papers';
import { spacing, useScreenMargin } from '@/theme';

import { PaperRow } from './PaperRow';

export function NoResults({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useTranslation('papers');
  return (
    <EmptyState
      compact
      icon="search"
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={{ label: t('noResults.action'), variant: 'tonal', onPress: onClearFilters }}
    />
  );
}

interface PaperListViewProps {
  query: UseQueryResult<PaperList>;
  header: ReactElement | null;
  emptyState: ReactElement;
  /** Makes the rows checkboxes. */
  selectedIds?: ReadonlySet<string>;
  bottomInset?: number;
  onPaperPress: (paper: Paper) => void;
  onPaperLongPress: (paper: Paper) => void;
  /** Called near the end of the list while matches remain unloaded. */
  onLoadMore?: () => void;
}

export function PaperListView({
  query,
  header,
  emptyState,
  selectedIds,
  bottomInset = 0,
  onPaperPress,
  onPaperLongPress,
  onLoadMore,
}: PaperListViewProps) {
  const screenMargin = useScreenMargin();
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  const { papers = [], matchCount = 0 } = query.data ?? {};
  const canLoadMore = papers.length < matchCount && !query.isPlaceholderData;
  return (
    <FlashList
      data={papers}
      keyExtractor={(paper) => paper.id}
      renderItem={({ item, index }) => (
        <PaperRow
          paper={item}
          isFirst={index === 0}
          isLast={index === papers.length - 1}
          selected={selectedIds?.has(item.id)}
          onPress={() => onPaperPress(item)}
          onLongPress={() => onPaperLongPress(item)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Column paddingX={screenMargin} paddingTop={query.isPending ? 0 : spacing.screen}>
          {query.isPending ? <SkeletonList /> : emptyState}
        </Column>
      }
      onEndReached={canLoadMore ? onLoadMore : undefined}
      onEndReachedThreshold={2}
      // A new paper or filter must show the top of the list, not keep the previous first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: spacing.listEnd + bottomInset }}
    />
  );
}
