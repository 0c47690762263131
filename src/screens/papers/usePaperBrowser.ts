import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';

import type { Subject } from '@/domain/subject';
import { usePaperList } from '@/hooks/usePapers';
import type { PaperFilter, PaperList } from '@/services/papers/papers';

const PAGE_SIZE = 60;

interface PaperBrowser {
  search: string;
  subject: Subject | undefined;
  filter: PaperFilter;
  isSearching: boolean;
  isFiltered: boolean;
  /** True when there is no paper even without a search or a subject. */
  isEmpty: boolean;
  query: UseQueryResult<PaperList>;
  setSearch(search: string): void;
  setSubject(subject: Subject | undefined): void;
  clearFilters(): void;
  loadMore(): void;
}

/** Filters and pages a list of papers. `previewLimit` caps the list unless there is a search. */
export function usePaperBrowser(initialFilter: PaperFilter, previewLimit?: number): PaperBrowser {
  const [state, setState] = useState({
    search: initialFilter.search ?? '',
    subject: initialFilter.subject,
    limit: PAGE_SIZE,
  });
  const { search, subject, limit } = state;
  const words = useDeferredValue(search.trim());
  const isSearching = words !== '';
  const filter = { folderId: initialFilter.folderId, subject, search: words };
  const query = usePaperList(filter, isSearching ? limit : (previewLimit ?? limit));
  const isFiltered = isSearching || subject !== undefined;
  const isEmpty = !isFiltered && !query.isPlaceholderData && query.data?.matchCount === 0;

  function changeFilter(changes: Partial<typeof state>): void {
    setState((current) => ({ ...current, ...changes, limit: PAGE_SIZE }));
  }

  return {
    search,
    subject,
    filter,
    isSearching,
    isFiltered,
    isEmpty,
    query,
    setSearch: (newSearch) => changeFilter({ search: newSearch }),
    setSubject: (newSubject) => changeFilter({ subject: newSubject }),
    clearFilters: () => changeFilter({ search: '', subject: undefined }),
    loadMore: () => setState({ ...state, limit: limit + PAGE_SIZE }),
  };
}
