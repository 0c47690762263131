import { Image } from 'expo-image';

import type { Rectangle } from '@/domain/geometry';
import type { Sheet } from '@/domain/scan';
import { useImageUri } from '@/hooks/useImageUri';
import { rotateSize } from '@/imaging/quad';
import { radii } from '@/theme';

/** The sheet's photo, rotated and then positioned to fill `bounds` within its parent. */
export function SheetPhoto({ sheet, bounds }: { sheet: Sheet; bounds: Rectangle }) {
  const { data: uri } = useImageUri(sheet.sourceHash);
  const { width, height } = rotateSize(bounds, sheet.rotation);
  return (
    <Image
      source={uri ? { uri } : null}
      accessibilityLabel=""
      contentFit="fill"
      cachePolicy="none"
      style={{
        position: 'absolute',
        left: bounds.x + (bounds.width - width) / 2,
        top: bounds.y + (bounds.height - height) / 2,
        width,
        height,
        borderRadius: radii.page,
        transform: [{ rotate: `${sheet.rotation}deg` }],
      }}
    />
  );
}
