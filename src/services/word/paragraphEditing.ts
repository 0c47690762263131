import type { Paragraph, Run, TextRun } from '@/api/word';

/** Represents an inline picture in a text input. Deleting it deletes the picture. */
const PICTURE_PLACEHOLDER = '▣';

export type TextStyle = 'bold' | 'italic' | 'underline';

const ALIGNMENTS: Paragraph['alignment'][] = ['left', 'center', 'right', 'justify'];
const STYLE_KEYS = ['bold', 'italic', 'underline', 'script', 'color'] as const;
/** Control characters other than tab and line feed, and unpaired surrogates. */
const INVALID_CHARACTER_PATTERN = /^[\0-\b\v-\x1f\x7f\ud800-\udfff\ufffe\uffff]$/;
const EMPTY_RUN: TextRun = {
  kind: 'text',
  text: '',
  bold: false,
  italic: false,
  underline: false,
  script: null,
  color: null,
};

function isTextRun(run: Run | undefined): run is TextRun {
  return run?.kind === 'text';
}

/** Returns one run for each code point and each picture. */
function splitCharacters(runs: Run[]): Run[] {
  return runs.flatMap<Run>((run) =>
    isTextRun(run) ? Array.from(run.text, (text) => ({ ...run, text })) : run,
  );
}

function mergeRuns(runs: Run[]): Run[] {
  const merged: Run[] = [];
  for (const run of runs) {
    const last = merged.at(-1);
    if (isTextRun(run) && isTextRun(last) && STYLE_KEYS.every((key) => run[key] === last[key])) {
      merged[merged.length - 1] = { ...last, text: last.text + run.text };
    } else {
      merged.push(run);
    }
  }
  return merged;
}

function getFirstTextRun(paragraph: Paragraph): TextRun {
  return paragraph.runs.find(isTextRun) ?? EMPTY_RUN;
}

/** Returns the runs between the paragraph's tabs. A paragraph without tabs has one segment. */
export function splitSegments(paragraph: Paragraph): Run[][] {
  const segments: Run[][] = [[]];
  for (const run of paragraph.runs) {
    const parts = isTextRun(run) ? run.text.split('\t').map((text) => ({ ...run, text })) : [run];
    parts.forEach((part, index) => (index ? segments.push([part]) : segments.at(-1)?.push(part)));
  }
  return segments;
}

export function getText(runs: Run[]): string {
  return runs.map((run) => (isTextRun(run) ? run.text : PICTURE_PLACEHOLDER)).join('');
}

function countMatches(limit: number, isMatch: (offset: number) => boolean): number {
  let count = 0;
  while (count < limit && isMatch(count)) count += 1;
  return count;
}

/** Unchanged characters keep their style; new ones take the style of their neighbour. */
function replaceText(runs: Run[], text: string, defaultStyle: TextRun): Run[] {
  const previous = splitCharacters(runs);
  const next = Array.from(text.replaceAll('\t', ' ')).filter(
    (character) => !INVALID_CHARACTER_PATTERN.test(character),
  );
  const previousText = previous.map((run) => getText([run]));
  const limit = Math.min(previous.length, next.length);
  const start = countMatches(limit, (offset) => previousText[offset] === next[offset]);
  const suffixLength = countMatches(
    limit - start,
    (offset) => previousText.at(-1 - offset) === next.at(-1 - offset),
  );
  const end = previous.length - suffixLength;
  const removed = previous.slice(start, end);
  const style =
    [removed[0], previous[start - 1], previous[end]].find(isTextRun) ??
    runs.find(isTextRun) ??
    defaultStyle;
  const pictures = removed.filter((run) => !isTextRun(run));
  const inserted = next.slice(start, next.length - suffixLength).map<Run>((character) => {
    const picture = character === PICTURE_PLACEHOLDER ? pictures.shift() : undefined;
    return picture ?? { ...style, text: character };
  });
  const result = [...previous.slice(0, start), ...inserted, ...previous.slice(end)];
  return result.length > 0 ? result : [{ ...style, text: '' }];
}

export function setSegmentText(paragraph: Paragraph, index: number, text: string): Paragraph {
  const firstRun = getFirstTextRun(paragraph);
  const runs = splitSegments(paragraph).flatMap((segment, segmentIndex) => [
    ...(segmentIndex > 0 ? [{ ...firstRun, text: '\t' }] : []),
    ...(segmentIndex === index ? replaceText(segment, text, firstRun) : segment),
  ]);
  return { ...paragraph, runs: mergeRuns(runs) };
}

/** Tells whether all of the text has `style`. Empty text has the style that typing would get. */
export function hasStyle(runs: Run[], style: TextStyle): boolean {
  const textRuns = runs.filter(isTextRun);
  const visibleRuns = textRuns.filter((run) => run.text.trim());
  const checkedRuns = visibleRuns.length > 0 ? visibleRuns : textRuns;
  return checkedRuns.length > 0 && checkedRuns.every((run) => run[style]);
}

export function toggleStyle(paragraph: Paragraph, style: TextStyle): Paragraph {
  const isEnabled = !hasStyle(paragraph.runs, style);
  const runs = paragraph.runs.map((run) => (isTextRun(run) ? { ...run, [style]: isEnabled } : run));
  return { ...paragraph, runs: mergeRuns(runs) };
}

export function cycleAlignment(paragraph: Paragraph): Paragraph {
  const nextIndex = (ALIGNMENTS.indexOf(paragraph.alignment) + 1) % ALIGNMENTS.length;
  return { ...paragraph, alignment: ALIGNMENTS[nextIndex] ?? 'left' };
}
