import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  GradientHeader,
  HeaderPill,
  IconButton,
  Screen,
  SearchField,
  useAndroidBackButton,
} from '@/components/ui';
import { useFolders, usePaperIds } from '@/hooks/usePapers';
import type { ScreenProps } from '@/navigation/routes';

import { EmptyFolder } from './components/EmptyFolder';
import { FolderMenu } from './components/FolderMenu';
import { NoResults, PaperListView } from './components/PaperListView';
import { MoveToFolderPanel, SelectionPanel } from './components/SelectionPanel';
import { SubjectFilter } from './components/SubjectFilter';
import { usePaperBrowser } from './usePaperBrowser';

/** The papers of one folder, of Unfiled or of all folders, with multiple selection. */
export function PaperListScreen({ navigation, route }: ScreenProps<'PaperList'>) {
  const { t } = useTranslation(['papers', 'common']);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { selectedPaperIds: initialSelection, destinationFolderId, ...filter } = route.params;
  const browser = usePaperBrowser(filter);
  const folders = useFolders();
  const [selection, setSelection] = useState(initialSelection && new Set(initialSelection));

  const folder = folders.data?.find(({ id }) => id === filter.folderId);
  const destination = folders.data?.find(({ id }) => id === destinationFolderId);
  const isFolderDeleted = Boolean(filter.folderId) && folders.isSuccess && !folder;
  const matchCount = browser.query.data?.matchCount ?? 0;
  const isSelecting = selection !== undefined;
  const matchingIds = usePaperIds(browser.filter, isSelecting).data ?? [];
  const isAllSelected = matchingIds.length > 0 && matchingIds.every((id) => selection?.has(id));
  const { isFiltered, isEmpty } = browser;

  useEffect(() => {
    if (isFolderDeleted && isFocused) navigation.goBack();
  }, [isFolderDeleted, isFocused, navigation]);

  /** A screen that was opened to select papers closes with the selection. */
  function endSelection() {
    if (initialSelection) navigation.goBack();
    else setSelection(undefined);
  }
  useAndroidBackButton(endSelection, isSelecting);

  function togglePaper(paperId: string) {
    const toggled = new Set(selection);
    if (!toggled.delete(paperId)) toggled.add(paperId);
    setSelection(toggled);
  }

  const panelProps = { paperIds: [...(selection ?? [])], onDone: endSelection };
  const searchField = !isEmpty && (
    <SearchField label={t('search')} value={browser.search} onChangeText={browser.setSearch} />
  );
  const titleWithoutFolder = filter.folderId === null ? t('folder.unfiled') : t('allPapers');
  const title = filter.folderId ? folder?.name : titleWithoutFolder;

  return (
    <Screen>
      {selection ? (
        <GradientHeader
          title={t('selectedCount', { number: selection.size })}
          subtitle={title}
          onClose={endSelection}
          actions={
            <HeaderPill
              label={isAllSelected ? t('selectNone') : t('common:selectAll')}
              disabled={matchingIds.length === 0}
              onPress={() =>
                setSelection(new Set(isAllSelected ? [] : [...selection, ...matchingIds]))
              }
            />
          }
        >
          {searchField}
        </GradientHeader>
      ) : (
        <GradientHeader
          title={title}
          subtitle={browser.query.data && t('paperCount', { count: matchCount })}
          onBack={navigation.goBack}
          actions={
            <>
              <IconButton
                variant="header"
                icon="check-square"
                label={t('select')}
                disabled={matchCount === 0}
                onPress={() => setSelection(new Set())}
              />
              {folder && <FolderMenu folder={folder} />}
            </>
          }
        >
          {searchField}
        </GradientHeader>
      )}
      <PaperListView
        query={browser.query}
        header={
          isEmpty ? null : <SubjectFilter value={browser.subject} onChange={browser.setSubject} />
        }
        emptyState={
          isFiltered ? (
            <NoResults onClearFilters={browser.clearFilters} />
          ) : (
            <EmptyFolder folderId={filter.folderId} />
          )
        }
        selectedIds={selection}
        bottomInset={isSelecting ? 0 : insets.bottom}
        onPaperPress={({ id }) =>
          isSelecting ? togglePaper(id) : navigation.navigate('PaperDetail', { paperId: id })
        }
        onPaperLongPress={({ id }) => togglePaper(id)}
        onLoadMore={browser.loadMore}
      />
      {selection && destination && <MoveToFolderPanel {...panelProps} folder={destination} />}
      {selection && !destinationFolderId && <SelectionPanel {...panelProps} />}
    </Screen>
  );
}
