import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

/** A4 in points. The HTML must repeat `margin` in an `@page` rule, which Android reads. */
export const PRINT_PAGE = { width: 595, height: 842, margin: 36 } as const;

export interface HtmlToPdf {
  /** Prints a complete HTML document, whose images are data URIs, and returns the PDF. */
  print(html: string): Promise<Uint8Array>;
}

export const expoHtmlToPdf: HtmlToPdf = {
  async print(html) {
    const { width, height, margin } = PRINT_PAGE;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android applies the system's font size, which moves the page breaks.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
