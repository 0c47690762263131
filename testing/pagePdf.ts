import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFPage,
  type PDFRawStream,
} from 'pdf-lib/cjs';

import type { Size } from '@/domain/geometry';

export interface PdfPage {
  /** In whole points. */
  sheet: Size;
  /** The size at which the image is drawn, in whole points. */
  drawnSize: Size;
  jpeg: Uint8Array;
}

function readDrawnSize(page: PDFPage): Size {
  const streams = page.node.lookup(PDFName.of('Contents'), PDFArray);
  const operators = Buffer.from(decodePDFRawStream(streams.lookup(0) as PDFRawStream).decode());
  const size = { width: 1, height: 1 };
  for (const [, scaleX, scaleY] of operators.toString().matchAll(/(\S+) 0 0 (\S+) \S+ \S+ cm/g)) {
    size.width *= Number(scaleX);
    size.height *= Number(scaleY);
  }
  return size;
}

function roundSize({ width, height }: Size): Size {
  return { width: Math.round(width), height: Math.round(height) };
}

/** Parses a PDF that has one JPEG on each page. */
export async function readPagePdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const document = await PDFDocument.load(bytes);
  return document.getPages().map((page) => {
    const images = page.node.Resources()!.lookup(PDFName.of('XObject'), PDFDict);
    return {
      sheet: roundSize(page.getSize()),
      drawnSize: roundSize(readDrawnSize(page)),
      jpeg: (images.lookup(images.keys()[0]!) as PDFRawStream).contents,
    };
  });
}
