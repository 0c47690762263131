import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ImageLayers } from '@/domain/touchUp';
import { getFinalImageUri } from '@/services/pages/finalImage';

import { useWorkspace } from './useSession';

const DOWNLOAD_RETRY_INTERVAL_MS = 10_000;

/** A stored image's hash, or the layers of a final image. */
export type ImageSource = string | ImageLayers;

/** Resolves an image to a local URI, and downloads it first if it came through sync. */
export function useImageUri(source: ImageSource | null | undefined): UseQueryResult<string> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['imageUri', workspace.ownerId, source],
    queryFn: source
      ? () =>
          typeof source === 'string'
            ? workspace.images.getUri(source)
            : getFinalImageUri(workspace, source)
      : skipToken,
    refetchInterval: ({ state }) => (state.error ? DOWNLOAD_RETRY_INTERVAL_MS : false),
  });
}
