import { Platform, type TextStyle } from 'react-native';

import type { Paragraph } from '@/api/word';
import { clamp } from '@/domain/geometry';

const READING_FONT_SIZE = 13.5;
const MAX_FONT_SIZE = 21;
const MAX_WIDTH_SCALE = 1.4;

/** The closest system font to the .docx file's. */
export const DOCUMENT_FONT = Platform.select({ ios: 'Times New Roman', default: 'serif' });

/** Screen points for each point of the page. Text is enlarged more than widths, and wraps. */
export interface PageScale {
  width: number;
  text: number;
}

export function getReadingScale(
  availableWidth: number,
  columnWidth: number,
  bodyFontSize: number,
): PageScale {
  const width = Math.min(availableWidth / Math.max(1, columnWidth), MAX_WIDTH_SCALE);
  // A figure takes no height of its own, so the text beside it must not shrink more than it does.
  return { width, text: Math.max(width, READING_FONT_SIZE / bodyFontSize) };
}

export function getFontMetrics(
  paragraph: Paragraph,
  scale: PageScale,
): Required<Pick<TextStyle, 'fontSize' | 'lineHeight'>> {
  const fontSize = Math.min(paragraph.fontSize * scale.text, MAX_FONT_SIZE);
  return {
    fontSize,
    lineHeight: fontSize * clamp(paragraph.lineHeight / paragraph.fontSize, 1.4, 1.8),
  };
}

/** Returns the space above a block, less the height that its enlarged line already adds. */
export function getSpaceBefore(paragraph: Paragraph, scale: PageScale): number {
  const addedHeight =
    getFontMetrics(paragraph, scale).lineHeight - paragraph.lineHeight * scale.width;
  return Math.max(0, paragraph.spaceBefore * scale.width - Math.max(0, addedHeight) / 2);
}

/** Shortens long answer lines so that they take the same share of the line as on the page. */
export function scaleBlanks(text: string, scale: PageScale): string {
  return text.replace(/_{6,}/g, (blank) =>
    '_'.repeat(Math.max(5, Math.floor((blank.length * scale.width) / scale.text))),
  );
}
