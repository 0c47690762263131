import { openTestSession } from '@testing/session';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { listTags } from '@/services/mistakes/tags';
import { listFolders, saveFolder } from '@/services/papers/folders';

import { createQueryClient, useLocalQuery, useLocalQueryInvalidation } from './useLocalQuery';
import { SessionContext } from './useSession';

/** Mounts a query of the folders and one of the tags, adds a folder, and waits for it to show. */
async function addFolderUnderQueries() {
  const { session, workspace } = await openTestSession();
  const queryClient = createQueryClient();
  const readTags = jest.fn(listTags);
  const { result } = renderHook(
    () => {
      useLocalQueryInvalidation();
      const tags = useLocalQuery(['tags'], readTags).data;
      return { tags, folders: useLocalQuery(['folders'], listFolders).data };
    },
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <QueryClientProvider client={queryClient}>
          <SessionContext value={session}>{children}</SessionContext>
        </QueryClientProvider>
      ),
    },
  );
  await waitFor(() => expect(result.current).toEqual({ tags: [], folders: [] }));
  await act(() => saveFolder(workspace, { name: 'Mid-terms', subject: null }));
  await waitFor(() => expect(result.current.folders).toHaveLength(1));
  return { folders: result.current.folders, readTags };
}

test('a query reads again after a change to its table', async () => {
  expect((await addFolderUnderQueries()).folders).toMatchObject([{ name: 'Mid-terms' }]);
});

test('a query does not read again after a change to another table', async () => {
  expect((await addFolderUnderQueries()).readTags).toHaveBeenCalledTimes(1);
});
