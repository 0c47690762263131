import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, GradientHeader, IconButton, Screen } from '@/components/ui';
import { EMPTY_FILTER, resolveTags } from '@/domain/mistake';
import { useMistakeCounts } from '@/hooks/useMistakes';
import { useTags } from '@/hooks/useTags';
import type { Mistake } from '@/services/mistakes/mistakes';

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
  const { selection, select, toggle, exit } = useSelection();
  const [chosenFilter, setFilter] = useState(EMPTY_FILTER);
  // A tag may be deleted while it filters the list.
  const tagIds = resolveTags(chosenFilter.tagIds, useTags()).map(({ id }) => id);
  const filter = { ...chosenFilter, tagIds };
  const openMistake = useCallback(
    ({ id }: Mistake) => navigation.navigate('MistakeDetail', { mistakeId: id }),
    [navigation],
  );

  if (counts?.total === 0 && !selection) {
    return (
      <Screen>
        <GradientHeader title={t('title')} subtitle={t('empty.subtitle')} />
        <EmptyNotebook />
      </Screen>
    );
  }
  return (
    <Screen>
      {selection ? (
        <SelectionHeader
          selectedCount={selection.size}
          filter={filter}
          onSelect={select}
          onClose={exit}
        />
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
                  onPress={() => select([])}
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
        onPress={selection ? toggle : openMistake}
        onLongPress={toggle}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
      />
      {selection && <SelectionPanel mistakeIds={[...selection.keys()]} onDeleted={exit} />}
    </Screen>
  );
}
