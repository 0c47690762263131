import { Column, type BoxProps } from '@/components/ui';
import type { Size } from '@/domain/geometry';
import type { Sheet } from '@/domain/scan';
import { getQuadCenter, rotateQuad, rotateSize } from '@/imaging/quad';

import { SheetPhoto } from './SheetPhoto';

interface SheetThumbnailProps extends BoxProps {
  sheet: Sheet;
  size: Size;
}

/** The part of the photo that the page covers, enlarged to fill `size`. */
export function SheetThumbnail({ sheet, size, children, ...props }: SheetThumbnailProps) {
  const corners = rotateQuad(sheet.corners, sheet.rotation);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const upright = rotateSize(sheet, sheet.rotation);
  const pageWidth = ((topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) / 2) * upright.width;
  const pageHeight = ((bottomLeft.y - topLeft.y + bottomRight.y - topRight.y) / 2) * upright.height;
  const scale = Math.max(
    size.width / Math.max(pageWidth, upright.width / 4),
    size.height / Math.max(pageHeight, upright.height / 4),
  );
  const width = upright.width * scale;
  const height = upright.height * scale;
  const center = getQuadCenter(corners);
  const bounds = {
    x: size.width / 2 - center.x * width,
    y: size.height / 2 - center.y * height,
    width,
    height,
  };
  return (
    <Column clip {...size} radius="thumbnail" background="surfaceMuted" {...props}>
      <SheetPhoto sheet={sheet} bounds={bounds} />
      {children}
    </Column>
  );
}
