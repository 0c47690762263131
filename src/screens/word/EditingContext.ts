import { createContext, useContext } from 'react';

import type { Paragraph } from '@/api/word';
import type { FollowCaret } from '@/components/keyboard/useCaretScroll';

export interface Selection {
  pageId: string;
  /** The paragraph as it was when selected. */
  paragraph: Paragraph;
  segmentIndex: number;
}

/** What a paragraph calls. The functions are stable, so that typing renders one paragraph. */
export interface EditingActions {
  selectSegment(paragraph: Paragraph, segmentIndex: number): void;
  changeText(paragraph: Paragraph, segmentIndex: number, text: string): void;
  followCaret: FollowCaret;
}

export const EditingContext = createContext<EditingActions | null>(null);

export function useEditingActions(): EditingActions {
  const actions = useContext(EditingContext);
  if (!actions) throw new Error('useEditingActions requires an EditingContext provider');
  return actions;
}
