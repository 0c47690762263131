import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncFallback } from '@/components/FirstSyncFallback';
import { FolderFormSheet } from '@/components/papers/FolderFormSheet';
import { ContinueScanBanner } from '@/components/scan/ContinueScanBanner';
import {
  Column,
  EmptyState,
  ErrorState,
  GradientHeader,
  IconButton,
  OptionSheet,
  Screen,
  ScrollBody,
  SearchField,
  SkeletonList,
} from '@/components/ui';
import { useSyncSubtitle } from '@/hooks/useAccount';
import { useFolders, usePaperTotals } from '@/hooks/usePapers';
import { useScreenMargin } from '@/theme';

import { FolderGrid } from './components/FolderGrid';
import { ListHeading } from './components/ListHeading';
import { NoResults, PaperListView } from './components/PaperListView';
import { SubjectFilter } from './components/SubjectFilter';
import { usePaperBrowser } from './usePaperBrowser';

const RECENT_PAPER_COUNT = 8;

function NoPapers({ compact }: { compact?: boolean }) {
  const { t } = useTranslation('papers');
  const navigation = useNavigation();
  return (
    <EmptyState
      compact={compact}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'camera',
        onPress: () => navigation.navigate('Capture'),
      }}
      secondaryAction={{
        label: t('importPhotos'),
        icon: 'image',
        onPress: () => navigation.navigate('Capture', { startWithImport: true }),
      }}
    />
  );
}

export function PapersScreen() {
  const { t } = useTranslation(['papers', 'common']);
  const screenMargin = useScreenMargin();
  const navigation = useNavigation();
  const syncStatus = useSyncSubtitle();
  const totals = usePaperTotals();
  const folders = useFolders();
  const browser = usePaperBrowser({}, RECENT_PAPER_COUNT);
  const [overlay, setOverlay] = useState<'menu' | 'newFolder' | null>(null);

  const { search, subject, isSearching, query } = browser;
  const paperCount = totals.data?.paperCount ?? 0;
  const matchCount = query.data?.matchCount ?? 0;
  const hasContent = paperCount > 0 || Boolean(folders.data?.length);

  function startSelection(selectedPaperIds: string[]) {
    navigation.navigate('PaperList', { subject, search, selectedPaperIds });
  }

  function runMenuAction(action: 'select' | 'newFolder' | 'import') {
    if (action === 'select') startSelection([]);
    if (action === 'newFolder') setOverlay('newFolder');
    if (action === 'import') navigation.navigate('Capture', { startWithImport: true });
  }

  const seeAll = {
    label: t('seeAll'),
    onPress: () => navigation.navigate('PaperList', { subject }),
  };
  const listHeader = (
    <Column>
      <SubjectFilter value={subject} onChange={browser.setSubject} />
      {!isSearching && (
        <Column paddingBottom={4}>
          <Column paddingX={screenMargin}>
            <ContinueScanBanner />
          </Column>
          <FolderGrid
            subject={subject}
            onOpenFolder={(folderId) => navigation.navigate('PaperList', { folderId, subject })}
            onCreateFolder={() => setOverlay('newFolder')}
          />
        </Column>
      )}
      {matchCount > 0 && (
        <ListHeading
          title={isSearching ? t('paperCount', { count: matchCount }) : t('recent')}
          action={isSearching ? undefined : seeAll}
        />
      )}
    </Column>
  );

  function renderBody() {
    if (totals.isError) return <ErrorState onRetry={totals.refetch} />;
    if (!hasContent) {
      return (
        <FirstSyncFallback>
          <ScrollBody>
            <ContinueScanBanner />
            {totals.isPending || folders.isPending ? <SkeletonList /> : <NoPapers />}
          </ScrollBody>
        </FirstSyncFallback>
      );
    }
    return (
      <PaperListView
        query={query}
        header={listHeader}
        emptyState={
          browser.isFiltered ? (
            <NoResults onClearFilters={browser.clearFilters} />
          ) : (
            <NoPapers compact />
          )
        }
        onPaperPress={({ id }) => navigation.navigate('PaperDetail', { paperId: id })}
        onPaperLongPress={({ id }) => startSelection([id])}
        onLoadMore={isSearching ? browser.loadMore : undefined}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('title')}
        subtitleIcon={syncStatus.icon}
        subtitle={
          paperCount > 0
            ? `${t('paperCount', { count: paperCount })} · ${syncStatus.text}`
            : syncStatus.text
        }
        actions={
          <IconButton
            variant="header"
            icon="more-horizontal"
            label={t('common:more')}
            onPress={() => setOverlay('menu')}
          />
        }
      >
        {hasContent && (
          <SearchField label={t('search')} value={search} onChangeText={browser.setSearch} />
        )}
      </GradientHeader>
      {renderBody()}
      <OptionSheet
        visible={overlay === 'menu'}
        title={t('title')}
        options={[
          { value: 'select', label: t('select'), icon: 'check-square', disabled: paperCount === 0 },
          { value: 'newFolder', label: t('folder.create'), icon: 'folder-plus' },
          { value: 'import', label: t('importPhotos'), icon: 'image' },
        ]}
        onSelect={runMenuAction}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'newFolder' && (
        <FolderFormSheet onSaved={browser.clearFilters} onClose={() => setOverlay(null)} />
      )}
    </Screen>
  );
}
