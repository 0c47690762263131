import type { Rectangle } from './geometry';
import type { MistakeDetails } from './mistake';
import { constrainRegion, isRegionLargeEnough, type RegionBox } from './questionRegion';
import type { Subject } from './subject';

/** A marked question that is not saved yet. */
export interface QuestionBox extends RegionBox {
  pageIndex: number;
  details: MistakeDetails;
}

export interface QuestionBoxState {
  /** In the order of drawing, which gives the boxes their numbers. */
  boxes: QuestionBox[];
  selectedId: number | null;
  pageIndex: number;
  /** The boxes before each addition, move, resize and deletion. */
  history: QuestionBox[][];
  nextId: number;
  /** The subject of the first box. */
  defaultSubject: Subject;
}

export type QuestionBoxAction =
  | { type: 'add'; region: Rectangle }
  | { type: 'setRegion'; id: number; region: Rectangle }
  | { type: 'edit'; id: number; changes: Partial<MistakeDetails> }
  | { type: 'delete'; id: number }
  | { type: 'select'; id: number | null }
  | { type: 'showPage'; pageIndex: number }
  | { type: 'undo' };

export function createQuestionBoxState(defaultSubject: Subject, pageIndex = 0): QuestionBoxState {
  return { boxes: [], selectedId: null, pageIndex, history: [], nextId: 1, defaultSubject };
}

function replaceBoxes(
  state: QuestionBoxState,
  boxes: QuestionBox[],
  selectedId: number | null,
): QuestionBoxState {
  return { ...state, boxes, selectedId, history: [...state.history, state.boxes] };
}

function addBox(state: QuestionBoxState, region: Rectangle): QuestionBoxState {
  if (!isRegionLargeEnough(region)) return state;
  const { subject = state.defaultSubject, tagIds = [] } = state.boxes.at(-1)?.details ?? {};
  const box = {
    id: state.nextId,
    pageIndex: state.pageIndex,
    region: constrainRegion(region),
    details: { subject, tagIds, answerText: '', note: '' },
  };
  return { ...replaceBoxes(state, [...state.boxes, box], box.id), nextId: box.id + 1 };
}

/** Restores the previous boxes and shows the page that changed. Text typed since then is kept. */
function undoChange(state: QuestionBoxState): QuestionBoxState {
  const previousBoxes = state.history.at(-1);
  if (!previousBoxes) return state;
  const findCurrent = (id: number) => state.boxes.find((box) => box.id === id);
  const restoredBox = previousBoxes.find(({ id, region }) => findCurrent(id)?.region !== region);
  return {
    ...state,
    boxes: previousBoxes.map((box) => ({ ...box, details: (findCurrent(box.id) ?? box).details })),
    history: state.history.slice(0, -1),
    selectedId: restoredBox?.id ?? null,
    pageIndex: (restoredBox ?? state.boxes.at(-1) ?? state).pageIndex,
  };
}

export function reduceQuestionBoxes(
  state: QuestionBoxState,
  action: QuestionBoxAction,
): QuestionBoxState {
  switch (action.type) {
    case 'add':
      return addBox(state, action.region);
    case 'setRegion': {
      const region = constrainRegion(action.region);
      const boxes = state.boxes.map((box) => (box.id === action.id ? { ...box, region } : box));
      return replaceBoxes(state, boxes, action.id);
    }
    case 'edit': {
      const boxes = state.boxes.map((box) =>
        box.id === action.id ? { ...box, details: { ...box.details, ...action.changes } } : box,
      );
      return { ...state, boxes };
    }
    case 'delete': {
      const boxes = state.boxes.filter(({ id }) => id !== action.id);
      return replaceBoxes(state, boxes, null);
    }
    case 'select':
      return { ...state, selectedId: action.id };
    case 'showPage':
      return { ...state, pageIndex: action.pageIndex, selectedId: null };
    case 'undo':
      return undoChange(state);
  }
}
