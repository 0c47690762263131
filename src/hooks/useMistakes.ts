import type { UseQueryResult } from '@tanstack/react-query';

import { getBlankLayers } from '@/domain/mistake';
import type { ImageLayers } from '@/domain/touchUp';
import {
  findMistake,
  getMistakeCounts,
  getPaperMistakeSummary,
  type Mistake,
  type MistakeCounts,
  type PaperMistakeSummary,
} from '@/services/mistakes/mistakes';

import { useLocalQuery } from './useLocalQuery';

export function useMistake(mistakeId: string): UseQueryResult<Mistake | null> {
  return useLocalQuery(['mistake', mistakeId], (workspace) => findMistake(workspace, mistakeId));
}

export function useMistakeCounts(): UseQueryResult<MistakeCounts> {
  return useLocalQuery(['mistakeCounts'], getMistakeCounts);
}

export function usePaperMistakeSummary(paperId: string): UseQueryResult<PaperMistakeSummary> {
  return useLocalQuery(['paperMistakeSummary', paperId], (workspace) =>
    getPaperMistakeSummary(workspace, paperId),
  );
}

/** The data is null while the blank is pending, and after the mistake is deleted. */
export function useMistakeLayers(mistakeId: string): UseQueryResult<ImageLayers | null> {
  return useLocalQuery(['mistakeLayers', mistakeId], async (workspace) => {
    const mistake = await findMistake(workspace, mistakeId);
    return mistake && getBlankLayers(mistake);
  });
}
