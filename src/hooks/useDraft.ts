import type { UseQueryResult } from '@tanstack/react-query';

import { listDraftSheets, type DraftSheet } from '@/services/scans/draft';

import { useLocalQuery } from './useLocalQuery';

/** The sheets of the unfinished scan, which are none if there is no such scan. */
export function useDraftSheets(): UseQueryResult<DraftSheet[]> {
  return useLocalQuery(['draftSheets'], listDraftSheets);
}
