import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Workspace } from '@/services/workspace';

import { useWorkspace } from './useSession';

/** Reads from the workspace once per mount, for data that must not change under an open screen. */
export function useSnapshotQuery<Data>(
  key: readonly unknown[],
  read: (workspace: Workspace) => Promise<Data>,
): UseQueryResult<Data> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['snapshot', workspace.ownerId, ...key],
    queryFn: () => read(workspace),
    staleTime: Infinity,
    gcTime: 0,
  });
}
