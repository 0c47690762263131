import { createParagraph } from '@testing/word';

import { createLayoutEditor } from './layoutEditor';
import { getText, setSegmentText } from './paragraphEditing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function openEditor() {
  const saveParagraphs = jest.fn().mockResolvedValue(undefined);
  const editor = createLayoutEditor(saveParagraphs);
  const original = createParagraph('');
  const getParagraph = () => editor.store.getState().paragraphsByPage.page?.paragraph ?? original;
  function typeText(text: string): void {
    const before = getParagraph();
    editor.applyEdit({ pageId: 'page', before, after: setSegmentText(before, 0, text) }, 'typing');
  }
  return { editor, saveParagraphs, typeText, getCurrentText: () => getText(getParagraph().runs) };
}

test('a burst of typing is undone in one step', () => {
  const { editor, typeText, getCurrentText } = openEditor();
  typeText('a');
  typeText('ab');
  editor.undo();
  expect(getCurrentText()).toBe('');
});

test('a pause in typing starts a new undo step', () => {
  const { editor, typeText, getCurrentText } = openEditor();
  typeText('a');
  jest.advanceTimersByTime(1500);
  typeText('ab');
  editor.undo();
  expect(getCurrentText()).toBe('a');
});

test('redo restores the undone text', () => {
  const { editor, typeText, getCurrentText } = openEditor();
  typeText('a');
  editor.undo();
  editor.redo();
  expect(getCurrentText()).toBe('a');
});

test('a new edit clears the redo steps', () => {
  const { editor, typeText } = openEditor();
  typeText('a');
  editor.undo();
  typeText('b');
  expect(editor.redo()).toBeUndefined();
});

test('a burst of typing is saved once, by itself', async () => {
  const { saveParagraphs, typeText } = openEditor();
  typeText('a');
  typeText('ab');
  await jest.runAllTimersAsync();
  expect(saveParagraphs.mock.calls).toEqual([['page', { paragraph: createParagraph('ab') }]]);
});

test('an edit made during a save is saved too', async () => {
  const { editor, saveParagraphs, typeText } = openEditor();
  saveParagraphs.mockImplementationOnce(async () => typeText('ab'));
  typeText('a');
  await editor.save();
  expect(saveParagraphs).toHaveBeenLastCalledWith('page', { paragraph: createParagraph('ab') });
});

test('a failed save is reported until a later save succeeds', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { editor, saveParagraphs, typeText } = openEditor();
  saveParagraphs.mockRejectedValueOnce(new Error('disk full'));
  typeText('a');
  const statuses = [];
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await editor.save();
    statuses.push(editor.store.getState().saveStatus);
  }
  expect(statuses).toEqual(['failed', 'saved']);
});
