import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { createApiClient, type ApiClient } from '@/api/client';
import {
  getLibraryPaper,
  listEditions,
  listLibraryPapers,
  type LibraryListing,
  type LibraryPaper,
} from '@/api/library';
import type { LibraryFilter } from '@/domain/library';
import { subscribeToResume } from '@/services/connectivity';

import { useWorkspace } from './useSession';

const LIBRARY_KEY = ['library'];
const LISTING_KEY = [...LIBRARY_KEY, 'listing'];
const STALE_TIME_MS = 5 * 60 * 1000;

/** Browsing needs no token, so it also works when the session has expired. */
function useAnonymousApi(): ApiClient {
  const { apiUrl } = useWorkspace().platform;
  return useMemo(() => createApiClient(apiUrl), [apiUrl]);
}

/** Resolves a paper's `thumbnailUrl` or `previewUrl` against the API's address. */
export function useLibraryImageUri(path: string): string {
  return useWorkspace().platform.apiUrl + path;
}

export function useLibraryListing(
  filter: LibraryFilter,
): UseInfiniteQueryResult<InfiniteData<LibraryListing>> {
  const api = useAnonymousApi();
  return useInfiniteQuery({
    queryKey: [...LISTING_KEY, filter],
    queryFn: ({ pageParam }) => listLibraryPapers(api, filter, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (listing) => listing.nextCursor,
    staleTime: STALE_TIME_MS,
  });
}

export function useEditions(): UseQueryResult<string[]> {
  const api = useAnonymousApi();
  return useQuery({
    queryKey: [...LIBRARY_KEY, 'editions'],
    queryFn: () => listEditions(api),
    staleTime: STALE_TIME_MS,
  });
}

/** A paper never changes, so one that is in a loaded list needs no request. */
export function useLibraryPaper(id: string): UseQueryResult<LibraryPaper> {
  const api = useAnonymousApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...LIBRARY_KEY, 'paper', id],
    queryFn: () => getLibraryPaper(api, id),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<LibraryListing>>({ queryKey: LISTING_KEY })
        .flatMap(([, data]) => data?.pages ?? [])
        .flatMap((listing) => listing.papers)
        .find((paper) => paper.id === id),
    staleTime: Infinity,
  });
}

/** Reloads failed and outdated queries on resume. Returns a function that reloads all of them. */
export function useLibraryReload(): () => Promise<void> {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      subscribeToResume(() => {
        void queryClient.refetchQueries({ queryKey: LIBRARY_KEY, type: 'active', stale: true });
      }),
    [queryClient],
  );
  return () => queryClient.invalidateQueries({ queryKey: LIBRARY_KEY });
}
