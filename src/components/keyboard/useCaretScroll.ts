import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { getRevealOffset } from './caretScroll';

/** Keeps the caret in the view above the keyboard. `caretFraction` ranges from 0 to 1. */
export type FollowCaret = (viewRef: RefObject<View | null>, caretFraction: number) => void;

interface CaretScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that wraps the scroll view's content. */
  contentRef: RefObject<View | null>;
  scrollHandlers: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
  followCaret: FollowCaret;
}

/** Scrolls to the caret when it moves, and when the keyboard shrinks the scroll view. */
export function useCaretScroll(): CaretScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const caret = useRef<{ viewRef: RefObject<View | null>; fraction: number } | null>(null);

  const followCaret = useCallback<FollowCaret>((viewRef, fraction) => {
    caret.current = { viewRef, fraction };
    if (!contentRef.current) return;
    viewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = getRevealOffset({ top, height }, fraction, viewport.current);
      if (y !== viewport.current.top) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  return {
    scrollRef,
    contentRef,
    followCaret,
    scrollHandlers: {
      onScroll({ nativeEvent }) {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewport.current.height = nativeEvent.layout.height;
        if (caret.current) followCaret(caret.current.viewRef, caret.current.fraction);
      },
    },
  };
}
