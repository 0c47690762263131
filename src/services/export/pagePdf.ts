import { PageSizes, PDFDocument } from 'pdf-lib/cjs';

import { fitSize } from '@/domain/geometry';

const [A4_SHORT_EDGE, A4_LONG_EDGE] = PageSizes.A4;

/** Returns a PDF with each JPEG centred on an A4 page of its orientation, without re-encoding. */
export async function buildPagePdf(
  title: string,
  jpegs: readonly Uint8Array[],
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(title);
  document.setCreator('Reblank');
  for (const jpeg of jpegs) {
    // pdf-lib reads the header from the start of the underlying buffer, ignoring `byteOffset`.
    const image = await document.embedJpg(jpeg.byteOffset === 0 ? jpeg : new Uint8Array(jpeg));
    const sheet =
      image.width > image.height
        ? { width: A4_LONG_EDGE, height: A4_SHORT_EDGE }
        : { width: A4_SHORT_EDGE, height: A4_LONG_EDGE };
    const size = fitSize(image, sheet);
    document.addPage([sheet.width, sheet.height]).drawImage(image, {
      x: (sheet.width - size.width) / 2,
      y: (sheet.height - size.height) / 2,
      ...size,
    });
  }
  return document.save();
}
