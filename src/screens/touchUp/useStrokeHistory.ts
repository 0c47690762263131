import { useState } from 'react';

import type { Stroke } from '@/domain/touchUp';

export interface StrokeHistory {
  strokes: Stroke[];
  isEdited: boolean;
  canUndo: boolean;
  canRedo: boolean;
  add(stroke: Stroke): void;
  undo(): void;
  redo(): void;
}

/** Undo also reaches the strokes that were saved earlier. */
export function useStrokeHistory(savedStrokes: Stroke[]): StrokeHistory {
  const [initialStrokes] = useState(savedStrokes);
  const [{ strokes, undone }, setState] = useState({
    strokes: initialStrokes,
    undone: [] as Stroke[],
  });
  return {
    strokes,
    isEdited: strokes.length !== initialStrokes.length || strokes.at(-1) !== initialStrokes.at(-1),
    canUndo: strokes.length > 0,
    canRedo: undone.length > 0,
    add: (stroke) => setState((state) => ({ strokes: [...state.strokes, stroke], undone: [] })),
    undo: () =>
      setState((state) => ({
        strokes: state.strokes.slice(0, -1),
        undone: [...state.undone, ...state.strokes.slice(-1)],
      })),
    redo: () =>
      setState((state) => ({
        strokes: [...state.strokes, ...state.undone.slice(-1)],
        undone: state.undone.slice(0, -1),
      })),
  };
}
