import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import {
  Column,
  EmptyState,
  ErrorState,
  GradientHeader,
  Screen,
  ScrollBody,
  StatusBanner,
} from '@/components/ui';
import { EMPTY_LIBRARY_FILTER, isFilterEmpty, type LibraryFilter } from '@/domain/library';
import { useLibraryListing, useLibraryReload } from '@/hooks/useLibrary';
import { useScreenMargin } from '@/theme';

import { FilterFields, TermChips } from './LibraryFilters';
import { LibraryGrid, LibraryGridSkeleton } from './LibraryGrid';

function OfflineState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        compact
        icon="wifi-off"
        title={t('offline.title')}
        message={t('offline.message')}
        action={{ label: t('common:retry'), icon: 'refresh-cw', onPress: onRetry }}
        secondaryAction={{
          label: t('offline.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Papers' }),
        }}
      />
    </ScrollBody>
  );
}

function NoPapersState({ reason, onAction }: { reason: 'empty' | 'noMatches'; onAction(): void }) {
  const { t } = useTranslation('library');
  return (
    <ScrollBody>
      <EmptyState
        compact
        icon={reason === 'empty' ? 'book-open' : 'search'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{ label: t(`${reason}.action`), onPress: onAction }}
      />
    </ScrollBody>
  );
}

function getNextPageStatus(query: ReturnType<typeof useLibraryListing>) {
  if (query.isFetchingNextPage) return 'loading';
  if (query.isFetchNextPageError) return 'failed';
  return query.hasNextPage ? 'available' : 'none';
}

function LibraryResults({ filter, onClear }: { filter: LibraryFilter; onClear: () => void }) {
  const { t } = useTranslation(['library', 'common']);
  const screenMargin = useScreenMargin();
  const query = useLibraryListing(filter);
  const reload = useLibraryReload();
  const listings = query.data?.pages;

  if (query.isPending) return <LibraryGridSkeleton />;
  if (!listings) {
    if (query.error instanceof NetworkError) return <OfflineState onRetry={reload} />;
    return <ErrorState title={t('loadFailed')} onRetry={reload} />;
  }
  if (listings[0]?.totalCount === 0) {
    if (isFilterEmpty(filter)) return <NoPapersState reason="empty" onAction={reload} />;
    return <NoPapersState reason="noMatches" onAction={onClear} />;
  }
  return (
    <>
      {query.isRefetchError && (
        <Column paddingX={screenMargin} paddingBottom={8}>
          <StatusBanner
            icon="wifi-off"
            message={t('reloadFailed')}
            action={{ label: t('common:retry'), onPress: reload }}
          />
        </Column>
      )}
      <LibraryGrid
        // Another filter starts at the top of its list.
        key={JSON.stringify(filter)}
        listings={listings}
        nextPageStatus={getNextPageStatus(query)}
        onLoadNextPage={() => query.fetchNextPage()}
        onRefresh={reload}
      />
    </>
  );
}

export function LibraryScreen() {
  const { t } = useTranslation('library');
  const [filter, setFilter] = useState(EMPTY_LIBRARY_FILTER);
  return (
    <Screen>
      <GradientHeader title={t('title')} subtitle={t('subtitle')}>
        <FilterFields filter={filter} onChange={setFilter} />
      </GradientHeader>
      <Column paddingTop={10} paddingBottom={6}>
        <TermChips filter={filter} onChange={setFilter} />
      </Column>
      <LibraryResults filter={filter} onClear={() => setFilter(EMPTY_LIBRARY_FILTER)} />
    </Screen>
  );
}
