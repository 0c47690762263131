import { seedPaper, type SeedPage } from '@dev/controls/pageControls';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestImage } from '@testing/images';
import { layOutMeasuredAreas, renderApp } from '@testing/renderApp';
import { openTestSession } from '@testing/session';

import { findPage } from '@/services/pages/pages';
import { findPaper } from '@/services/papers/papers';

const SPOTS = [
  { x: 0.1, y: 0.1, width: 0.1, height: 0.05 },
  { x: 0.6, y: 0.7, width: 0.1, height: 0.05 },
];

async function createPaper(changes: Partial<SeedPage> = {}) {
  const { session, workspace } = await openTestSession();
  const page = { original: createTestImage(), processed: createTestImage(), ...changes };
  const { paperId, pageIds } = await seedPaper({ workspace }, { title: 'Scan' }, [page]);
  return { session, workspace, paperId, pageId: pageIds[0]! };
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openTouchUp(changes: Partial<SeedPage> = {}) {
  const paper = await createPaper(changes);
  renderApp(paper.session, 'TouchUp', { target: 'page', id: paper.pageId });
  await layOutMeasuredAreas();
  return paper;
}

async function drawWithScreenReader() {
  fireEvent(await screen.findByLabelText('Drawing area'), 'accessibilityAction', {
    nativeEvent: { actionName: 'draw' },
  });
}

test('Processing says that pages are safe while offline', async () => {
  const { session, paperId } = await createPaper({ processed: undefined });
  renderApp(session, 'Processing', { paperId });
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('Processing opens Result once every page is done', async () => {
  const { session, paperId } = await createPaper();
  renderApp(session, 'Processing', { paperId });
  await layOutMeasuredAreas();
  expect(await screen.findByRole('slider', { name: 'Before and after' })).toBeOnTheScreen();
});

test('Result keeps a typed title when the user goes back without saving', async () => {
  const { session, workspace, paperId } = await createPaper();
  renderApp(session, 'Result', { paperId });
  fireEvent.changeText(await screen.findByLabelText('Title'), ' 期中考试 ');
  await pressButton('Back');
  await waitFor(async () => expect((await findPaper(workspace, paperId))!.title).toBe('期中考试'));
});

test('Result refuses an empty title beside the field', async () => {
  const { session, paperId } = await createPaper();
  renderApp(session, 'Result', { paperId });
  fireEvent.changeText(await screen.findByLabelText('Title'), '  ');
  await pressButton('Save paper');
  expect(await screen.findByRole('alert')).toHaveTextContent(/name/i);
});

test('Touch up saves the strokes that remain after undo and redo', async () => {
  const { workspace, pageId } = await openTouchUp();
  await drawWithScreenReader();
  await userEvent.press(screen.getByRole('radio', { name: 'Restore' }));
  await drawWithScreenReader();
  await pressButton('Undo');
  await pressButton('Undo');
  await pressButton('Redo');
  await pressButton('Done');
  await waitFor(async () =>
    expect((await findPage(workspace, pageId))!.strokes).toMatchObject([{ tool: 'erase' }]),
  );
});

test('Touch up asks before it discards strokes', async () => {
  await openTouchUp();
  await drawWithScreenReader();
  await pressButton('Close');
  expect(await screen.findByText('Discard your touch-ups?')).toBeOnTheScreen();
});

test('Touch up keeps only the spots that were not checked', async () => {
  const { workspace, pageId } = await openTouchUp({ spots: SPOTS });
  await pressButton('2 spots to check');
  await pressButton('Done');
  await waitFor(async () => expect((await findPage(workspace, pageId))!.spots).toEqual([SPOTS[1]]));
});
