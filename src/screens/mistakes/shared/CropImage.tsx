import { useTranslation } from 'react-i18next';

import { PageImage } from '@/components/page/PageImage';
import { clamp } from '@/domain/geometry';
import { getBlankLayers } from '@/domain/mistake';
import type { ImageSource } from '@/hooks/useImageUri';
import type { Mistake } from '@/services/mistakes/mistakes';

const MAX_ASPECT_RATIO = 9;
/** A crop narrower than this fraction of its page is not enlarged to the full width. */
const FULL_WIDTH_FRACTION = 0.7;

export type CropVersion = 'blank' | 'answered';

/** Returns the image of one version of a mistake and its name. A pending blank has no source. */
export function useCropVersion(
  mistake: Mistake,
  version: CropVersion,
): { source: ImageSource | null; label: string } {
  const { t } = useTranslation('mistakes');
  const source = version === 'blank' ? getBlankLayers(mistake) : mistake.originalHash;
  return { source, label: t(`version.${version}`) };
}

interface CropImageProps {
  mistake: Mistake;
  version: CropVersion;
  /** Limits the height: a taller crop is centred between white margins. */
  minAspectRatio: number;
}

/** A crop at the width of its parent, never distorted. */
export function CropImage({ mistake, version, minAspectRatio }: CropImageProps) {
  const { source, label } = useCropVersion(mistake, version);
  if (!source) return null;
  const frameWidth = mistake.width * Math.max(1, FULL_WIDTH_FRACTION / mistake.cropRect.width);
  const aspectRatio = clamp(frameWidth / mistake.height, minAspectRatio, MAX_ASPECT_RATIO);
  return <PageImage source={source} label={label} width="100%" style={{ aspectRatio }} />;
}
