import {
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type Query,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Workspace } from '@/services/workspace';

import { useWorkspace } from './useSession';

/** The tables that the latest run of each local query has read. */
const tableNamesByQuery = new WeakMap<Query, Set<string>>();

export function createQueryClient(): QueryClient {
  // Most queries read the device's database, so none may pause while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reads from the workspace, and again after a change to any table that `read` queried. */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  read: (workspace: Workspace) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['local', workspace.ownerId, ...key],
    queryFn({ client, queryKey }) {
      const tableNames = new Set<string>();
      const query = client.getQueryCache().find({ queryKey });
      if (query) tableNamesByQuery.set(query, tableNames);
      const reader = workspace.database.createTrackingReader(tableNames);
      return read({ ...workspace, database: { ...workspace.database, reader } });
    },
    // An unused result is dropped at once, so that a screen never opens with outdated rows.
    gcTime: 0,
    ...options,
  });
}

export function useLocalMutation<Variables = void, Result = void>(
  write: (workspace: Workspace, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const workspace = useWorkspace();
  return useMutation({ mutationFn: (variables: Variables) => write(workspace, variables) });
}

/** Mounted once, at the root: refetches the local queries whose tables have changed. */
export function useLocalQueryInvalidation(): void {
  const { database } = useWorkspace();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      database.subscribe(async (tableNames) => {
        const outdatedQueries = queryClient.getQueryCache().findAll({
          predicate: (query) =>
            [...tableNames].some((name) => tableNamesByQuery.get(query)?.has(name)),
        });
        const filter = { predicate: (query: Query) => outdatedQueries.includes(query) };
        // Invalidation alone would keep a first fetch that started before the change.
        await queryClient.cancelQueries(filter);
        await queryClient.invalidateQueries(filter);
      }),
    [database, queryClient],
  );
}
