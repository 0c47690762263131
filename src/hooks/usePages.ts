import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { JobQueueState } from '@/services/jobs/jobQueue';
import { findPage, listPages, type Page } from '@/services/pages/pages';

import { useLocalQuery } from './useLocalQuery';
import { useWorkspace } from './useSession';

export function usePages(paperId: string): UseQueryResult<Page[]> {
  return useLocalQuery(['pages', paperId], (workspace) => listPages(workspace, paperId));
}

export function usePage(pageId: string): UseQueryResult<Page | null> {
  return useLocalQuery(['page', pageId], (workspace) => findPage(workspace, pageId));
}

export function useJobPauseReason(): JobQueueState['pauseReason'] {
  return useStore(useWorkspace().jobs.store, (state) => state.pauseReason);
}
