import {
  createQuestionBoxState,
  reduceQuestionBoxes,
  type QuestionBoxAction,
  type QuestionBoxState,
} from './questionBoxes';

const REGION = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };
const ADD: QuestionBoxAction = { type: 'add', region: REGION };
const UNDO: QuestionBoxAction = { type: 'undo' };

function applyActions(...actions: QuestionBoxAction[]): QuestionBoxState {
  return actions.reduce(reduceQuestionBoxes, createQuestionBoxState('physics'));
}

test('the first box takes the default subject', () => {
  expect(applyActions(ADD).boxes[0]?.details.subject).toBe('physics');
});

test('a new box inherits the subject and tags of the last one, and none of its text', () => {
  const changes = { subject: 'math' as const, tagIds: ['tag'], answerText: '75°', note: 'Angle C' };
  const { boxes } = applyActions(ADD, { type: 'edit', id: 1, changes }, ADD);
  expect(boxes[1]?.details).toEqual({ subject: 'math', tagIds: ['tag'], answerText: '', note: '' });
});

test('a tiny box is ignored', () => {
  expect(applyActions({ type: 'add', region: { ...REGION, height: 0.001 } }).boxes).toEqual([]);
});

test('a box belongs to the page that is shown', () => {
  const { boxes } = applyActions(ADD, { type: 'showPage', pageIndex: 2 }, ADD);
  expect(boxes.map(({ pageIndex }) => pageIndex)).toEqual([0, 2]);
});

test('undo restores a deleted box with its answer', () => {
  const { boxes } = applyActions(
    ADD,
    { type: 'edit', id: 1, changes: { answerText: 'B' } },
    { type: 'delete', id: 1 },
    UNDO,
  );
  expect(boxes).toMatchObject([{ region: REGION, details: { answerText: 'B' } }]);
});

test('undo of a move keeps the text typed after it', () => {
  const { boxes } = applyActions(
    ADD,
    { type: 'setRegion', id: 1, region: { ...REGION, x: 0 } },
    { type: 'edit', id: 1, changes: { note: 'Sign' } },
    UNDO,
  );
  expect(boxes).toMatchObject([{ region: REGION, details: { note: 'Sign' } }]);
});

test('undo shows the page that it changes', () => {
  expect(applyActions(ADD, { type: 'showPage', pageIndex: 1 }, UNDO).pageIndex).toBe(0);
});
