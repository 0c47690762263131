/** The space kept above and below the caret, which also covers the error of its estimate. */
const CARET_MARGIN = 56;

export interface VerticalSpan {
  top: number;
  height: number;
}

/**
 * Returns the nearest scroll offset that shows the edited text, or the caret's part of it when it
 * is taller than the viewport. `caretFraction` is the caret's position in the text, from 0 to 1.
 */
export function getRevealOffset(
  text: VerticalSpan,
  caretFraction: number,
  viewport: VerticalSpan,
): number {
  const margin = Math.min(CARET_MARGIN, viewport.height / 3);
  const fitsViewport = text.height + 2 * margin <= viewport.height;
  const target = fitsViewport ? text : { top: text.top + caretFraction * text.height, height: 0 };
  const minOffset = target.top + target.height + margin - viewport.height;
  const maxOffset = target.top - margin;
  return Math.max(0, Math.min(Math.max(viewport.top, minOffset), maxOffset));
}
