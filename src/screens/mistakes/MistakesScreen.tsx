import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncFallback } from '@/components/FirstSyncFallback';
import { Column, GradientHeader, IconButton, Screen } from '@/components/ui';
import { EMPTY_FILTER, resolveTags } from '@/domain/mistake';
import { useMistakeCounts } from '@/hooks/useMistakes';
import { useTags } from '@/hooks/useTags';

import { DueCard } from './list/DueCard';
import { EmptyNotebook } from './list/EmptyNotebook';
import { FilterChips } from './list/FilterChips';
import { MistakeList } from './list/MistakeList';
import { SelectionHeader } from './list/SelectionHeader';
import { SelectionPanel } from './list/SelectionPanel';
import { useSelection } from './list/useSelection';

export function MistakesScreen() {
  const { t } = useTranslation('mistakes');
  const navigation = useNavigation();
  const counts = useMistakeCounts().data;
  const [chosenFilter, setFilter] = useState(EMPTY_FILTER);
  // A tag may be deleted while it filters the list.
  const tagIds = resolveTags(chosenFilter.tagIds, useTags()).map(({ id }) => id);
  const filter = { ...chosenFilter, tagIds };
  const selection = useSelection(filter);
  const selectedIds = [...selection.ids];
  const openMistake = useCallback(
    (mistakeId: string) => navigation.navigate('MistakeDetail', { mistakeId }),
    [navigation],
  );

  if (counts?.total === 0 && !selection.isActive) {
    return (
      <Screen>
        <GradientHeader title={t('title')} subtitle={t('empty.subtitle')} />
        <FirstSyncFallback>
          <EmptyNotebook />
        </FirstSyncFallback>
      </Screen>
    );
  }
  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <>
          <GradientHeader
            title={t('title')}
            subtitle={counts && t('subtitle', { ...counts })}
            overlap={<DueCard />}
            actions={
              <>
                <IconButton
                  icon="bar-chart-2"
                  variant="header"
                  label={t('progress.title')}
                  onPress={() => navigation.navigate('Progress')}
                />
                <IconButton
                  icon="check-square"
                  variant="header"
                  label={t('selection.start')}
                  onPress={() => selection.replace([])}
                />
              </>
            }
          />
          <Column paddingTop={10} paddingBottom={2}>
            <FilterChips filter={filter} onChange={setFilter} />
          </Column>
        </>
      )}
      <MistakeList
        filter={filter}
        selection={selection}
        onOpen={openMistake}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
      />
      {selection.isActive && (
        <SelectionPanel
          mistakeIds={selectedIds}
          onTrim={(count) => selection.replace(selectedIds.slice(0, count))}
          onDeleted={selection.exit}
        />
      )}
    </Screen>
  );
}
