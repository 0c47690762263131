import {
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Workspace } from '@/services/workspace';

import { useWorkspace } from './useSession';

const LOCAL_QUERY_PREFIX = 'local';

export function createQueryClient(): QueryClient {
  // Most queries read the device's database, so none may pause while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reads from the workspace, and again after every change to its database. */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  read: (workspace: Workspace) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: [LOCAL_QUERY_PREFIX, workspace.ownerId, ...key],
    queryFn: () => read(workspace),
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

/** Mounted once, at the root: refetches the local queries when the database changes. */
export function useLocalQueryInvalidation(): void {
  const { database } = useWorkspace();
  const queryClient = useQueryClient();
  useEffect(() => {
    const filter = { queryKey: [LOCAL_QUERY_PREFIX] };
    return database.subscribe(async () => {
      // Invalidation alone would keep a first fetch that started before the change.
      await queryClient.cancelQueries(filter);
      await queryClient.invalidateQueries(filter);
    });
  }, [database, queryClient]);
}
