import { createContext, useContext, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Paragraph } from '@/api/word';

export interface Selection {
  pageId: string;
  /** The paragraph as it was when selected. */
  paragraph: Paragraph;
  segmentIndex: number;
}

/** What a paragraph calls. The functions are stable, so that typing renders one paragraph. */
export interface EditingActions {
  select(paragraph: Paragraph, segmentIndex: number): void;
  changeText(paragraph: Paragraph, segmentIndex: number, text: string): void;
  /** Keeps the caret in the view above the keyboard. */
  followCaret(viewRef: RefObject<View | null>, caretFraction: number): void;
}

export const EditingContext = createContext<EditingActions | null>(null);

export function useEditingActions(): EditingActions {
  const actions = useContext(EditingContext);
  if (!actions) throw new Error('useEditingActions requires an EditingContext provider');
  return actions;
}
