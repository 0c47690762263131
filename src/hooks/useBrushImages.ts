import type { SkImage } from '@shopify/react-native-skia';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ImageLayers } from '@/domain/touchUp';
import { decodeImage } from '@/imaging/canvas';
import { whitenPaper } from '@/imaging/whitenPaper';

import { useWorkspace } from './useSession';

// The canvas draws on the UI thread, and may render one more frame after it unmounts.
const DISPOSAL_DELAY_MS = 1000;

export interface BrushImages {
  original: SkImage;
  processed: SkImage;
  restoreSource: SkImage;
}

/** Decodes the images that the brush editor draws, and frees them when it closes. */
export function useBrushImages(layers: ImageLayers): UseQueryResult<BrushImages> {
  const { images } = useWorkspace();
  const query = useQuery({
    queryKey: ['brushImages', layers.originalHash, layers.processedHash],
    queryFn: async () => {
      const originalBytes = await images.read(layers.originalHash);
      const processed = decodeImage(await images.read(layers.processedHash));
      const original = decodeImage(originalBytes);
      return { original, processed, restoreSource: whitenPaper(original) };
    },
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  const { data } = query;
  useEffect(() => {
    if (!data) return;
    return () => {
      setTimeout(() => Object.values(data).forEach((image) => image.dispose()), DISPOSAL_DELAY_MS);
    };
  }, [data]);

  return query;
}
