import { Platform, type TextStyle } from 'react-native';

import type { Paragraph, Picture } from '@/api/word';
import { clamp } from '@/domain/geometry';

const READING_FONT_SIZE = 13.5;
const MIN_TITLE_FONT_SIZE = 16;
const LINE_SPACING = 1.65;
const MAX_FORMULA_HEIGHT_IN_EMS = 3.2;
const MAX_FORMULA_WIDTH = 180;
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
  // A title is not enlarged like the body, so that it still fits on its line.
  const maxSize = Math.max(MIN_TITLE_FONT_SIZE, paragraph.fontSize * scale.width);
  const fontSize = Math.min(paragraph.fontSize * scale.text, maxSize);
  return { fontSize, lineHeight: fontSize * LINE_SPACING };
}

/** A formula keeps its size relative to the text, and a figure relative to the column. */
export function getPictureScale(picture: Picture, paragraph: Paragraph, scale: PageScale): number {
  if (picture.height > MAX_FORMULA_HEIGHT_IN_EMS * paragraph.fontSize) return scale.width;
  return clamp(MAX_FORMULA_WIDTH / picture.width, scale.width, scale.text);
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
