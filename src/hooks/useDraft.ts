import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { listDraftSheets, type DraftSheet } from '@/services/scans/draft';

import { useLocalQuery } from './useLocalQuery';

/** The sheets of the unfinished scan, which are none if there is no such scan. */
export function useDraftSheets(): UseQueryResult<DraftSheet[]> {
  // Signing in moves the draft to another workspace. The placeholder keeps its screens mounted.
  return useLocalQuery(['draftSheets'], listDraftSheets, { placeholderData: keepPreviousData });
}
