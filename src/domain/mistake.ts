import type { Mastery } from './mastery';
import type { Subject } from './subject';
import { getImageLayers, type ImageLayers, type Stroke } from './touchUp';

/** The limit of an answer and of a note, as on the server. */
export const MAX_MISTAKE_TEXT_LENGTH = 500;
export const MAX_MISTAKES_PER_PDF = 100;

/** Mid-tones that are visible as a dot in both colour schemes. */
export const TAG_COLORS = {
  green: '#10a56f',
  blue: '#3b76f0',
  purple: '#9061e8',
  pink: '#e0529c',
  red: '#e5484d',
  orange: '#e2750f',
  grey: '#7f8da3',
} as const;

export interface Tag {
  id: string;
  name: string;
  color: string;
}

/** The fields of a mistake that the user edits. */
export interface MistakeDetails {
  subject: Subject;
  tagIds: string[];
  answerText: string;
  note: string;
}

export interface MistakeFilter {
  /** Matches the mistakes that have any of these tags. An empty list matches all. */
  tagIds: string[];
  mastery: Mastery | null;
}

export const EMPTY_FILTER: MistakeFilter = { tagIds: [], mastery: null };
export const MASTERED_FILTER: MistakeFilter = { tagIds: [], mastery: 'mastered' };

/** Returns the layers of a mistake's blank, or null while the blank is pending. */
export function getBlankLayers(mistake: {
  originalHash: string;
  blankHash: string | null;
  strokes: Stroke[];
}): ImageLayers | null {
  return getImageLayers({ ...mistake, processedHash: mistake.blankHash });
}

/** Returns the tags named by `tagIds`. A mistake keeps the id of a deleted tag, which is skipped. */
export function resolveTags(tagIds: readonly string[], tags: readonly Tag[]): Tag[] {
  return tags.filter((tag) => tagIds.includes(tag.id));
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Returns the first colour that the fewest of `tags` have. */
export function suggestTagColor(tags: readonly Tag[]): string {
  const countUses = (color: string) => tags.filter((tag) => tag.color === color).length;
  return Object.values<string>(TAG_COLORS).reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}
