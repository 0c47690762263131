import { FlashList } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, ErrorState, ScrollBody, SkeletonList } from '@/components/ui';
import { toggleValue, type MistakeFilter } from '@/domain/mistake';
import type { Subject } from '@/domain/subject';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useTags } from '@/hooks/useTags';
import {
  loadNotebook,
  type Mistake,
  type Notebook,
  type NotebookSection,
} from '@/services/mistakes/mistakes';
import { spacing, useScreenMargin } from '@/theme';

import { MistakeCard } from './MistakeCard';
import { SubjectHeader } from './SubjectHeader';
import type { Selection } from './useSelection';

const PAGE_SIZE = 40;

type ListItem =
  | { type: 'section'; key: string; section: NotebookSection }
  | { type: 'mistake'; key: string; mistake: Mistake };

function flattenSections(sections: NotebookSection[]): ListItem[] {
  return sections.flatMap((section): ListItem[] => [
    { type: 'section', key: section.subject, section },
    ...section.mistakes.map((mistake) => ({ type: 'mistake' as const, key: mistake.id, mistake })),
  ]);
}

interface MistakeListProps {
  filter: MistakeFilter;
  selection: Selection;
  onOpen: (mistakeId: string) => void;
  onClearFilter: () => void;
}

export function MistakeList({ filter, selection, onOpen, onClearFilter }: MistakeListProps) {
  const { t } = useTranslation('mistakes');
  const screenMargin = useScreenMargin();
  const tags = useTags();
  const [collapsedSubjects, setCollapsedSubjects] = useState<Subject[]>([]);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery<Notebook & { filter: MistakeFilter }>(
    ['notebook', filter, collapsedSubjects, limit],
    async (workspace) => ({
      ...(await loadNotebook(workspace, { filter, collapsedSubjects, limit })),
      filter,
    }),
    { placeholderData: keepPreviousData },
  );
  const notebook = query.data;
  const items = useMemo(() => flattenSections(notebook?.sections ?? []), [notebook]);

  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!notebook || items.length === 0) {
    return (
      <ScrollBody>
        {notebook ? (
          <EmptyState
            compact
            icon="search"
            title={t('noResults.title')}
            message={t('noResults.message')}
            action={{ label: t('noResults.action'), variant: 'tonal', onPress: onClearFilter }}
          />
        ) : (
          <SkeletonList rowCount={3} rowHeight={150} />
        )}
      </ScrollBody>
    );
  }

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'mistake') {
      return (
        <Column paddingX={screenMargin} paddingBottom={10}>
          <MistakeCard
            mistake={item.mistake}
            allTags={tags}
            isSelected={selection.isActive ? selection.ids.has(item.mistake.id) : undefined}
            onPress={selection.isActive ? selection.toggle : onOpen}
            onLongPress={selection.toggle}
          />
        </Column>
      );
    }
    const { subject } = item.section;
    return (
      <Column paddingX={screenMargin} paddingBottom={2}>
        <SubjectHeader
          section={item.section}
          group={selection.isActive ? selection.getGroup(subject) : null}
          onToggleCollapsed={() => setCollapsedSubjects(toggleValue(collapsedSubjects, subject))}
        />
      </Column>
    );
  }

  return (
    <FlashList
      // The results of another filter start at the top.
      key={JSON.stringify(notebook.filter)}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (notebook.hasMore && !query.isPlaceholderData) setLimit(limit + PAGE_SIZE);
      }}
      onEndReachedThreshold={2}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingTop: selection.isActive ? 8 : 0,
        paddingBottom: spacing.listEnd,
      }}
    />
  );
}
