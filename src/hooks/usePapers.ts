import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Subject } from '@/domain/subject';
import {
  listFolders,
  listFolderSummaries,
  type Folder,
  type FolderSummary,
} from '@/services/papers/folders';
import {
  findPaper,
  getPaperTotals,
  listPaperIds,
  listPapers,
  updatePaper,
  type Paper,
  type PaperFilter,
  type PaperList,
  type PaperTotals,
  type PaperUpdate,
} from '@/services/papers/papers';

import { useAccount } from './useAccount';
import { useLocalMutation, useLocalQuery } from './useLocalQuery';

export function usePaper(paperId: string): UseQueryResult<Paper | null> {
  return useLocalQuery(['paper', paperId], (workspace) => findPaper(workspace, paperId));
}

/** False for a guest, whose papers are all local by choice. */
export function useIsPaperUnsynced(paper: Paper): boolean {
  return useAccount() !== null && paper.hasLocalChanges;
}

/** Keeps the previous result while a new filter or limit loads. */
export function usePaperList(filter: PaperFilter, limit: number): UseQueryResult<PaperList> {
  return useLocalQuery<PaperList>(
    ['papers', filter, limit],
    (workspace) => listPapers(workspace, filter, limit),
    { placeholderData: keepPreviousData },
  );
}

export function usePaperIds(filter: PaperFilter, enabled: boolean): UseQueryResult<string[]> {
  return useLocalQuery(['paperIds', filter], (workspace) => listPaperIds(workspace, filter), {
    enabled,
  });
}

export function usePaperTotals(): UseQueryResult<PaperTotals> {
  return useLocalQuery(['paperTotals'], getPaperTotals);
}

export function useFolders(): UseQueryResult<Folder[]> {
  return useLocalQuery(['folders'], listFolders);
}

export function useFolderSummaries(subject?: Subject): UseQueryResult<FolderSummary[]> {
  return useLocalQuery<FolderSummary[]>(
    ['folderSummaries', subject],
    (workspace) => listFolderSummaries(workspace, subject),
    { placeholderData: keepPreviousData },
  );
}

export function useUpdatePaper(): UseMutationResult<void, Error, PaperUpdate> {
  return useLocalMutation(updatePaper);
}
