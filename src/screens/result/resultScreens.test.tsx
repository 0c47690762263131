import { seedPaper, type SeedPage } from '@dev/controls/pageControls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl, waitForTask } from '@testing/controls';
import { createTestImage } from '@testing/images';
import { layOutMeasuredAreas, renderApp } from '@testing/renderApp';
import { openTestSession } from '@testing/session';

import { updatePage } from '@/database/pageRepository';
import { findPage } from '@/services/pages/pages';
import { deletePapers, findPaper } from '@/services/papers/papers';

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
  await pressControl('Back');
  await waitFor(async () => expect((await findPaper(workspace, paperId))!.title).toBe('期中考试'));
});

test('Result names the problem with a title when the user goes back', async () => {
  const { session, paperId } = await createPaper();
  renderApp(session, 'Result', { paperId });

  fireEvent.changeText(await screen.findByLabelText('Title'), 'x'.repeat(81));
  await pressControl('Back');

  expect(await screen.findByLabelText('Discard the new title?')).toHaveTextContent(
    /Use 80 characters or fewer/,
  );
});

test('Result keeps a title that could not be written when the user goes back', async () => {
  const { session, workspace, paperId } = await createPaper();
  renderApp(session, 'Result', { paperId });
  jest.spyOn(workspace.database, 'write').mockRejectedValue(new Error('disk full'));

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Finals');
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Finals');
  expect(screen.getByRole('alert')).toHaveTextContent(/That wasn’t saved/);
});

test('Result closes with the stored title when an invalid one is discarded', async () => {
  const { session, paperId } = await createPaper();
  renderApp(session, 'Result', { paperId });

  fireEvent.changeText(await screen.findByLabelText('Title'), '');
  await pressControl('Back');
  await pressControl('Discard');

  expect(await screen.findByTestId('paper-row')).toHaveTextContent(/Scan/);
});

test('Save paper opens the paper under its new title', async () => {
  const { session, paperId } = await createPaper();
  renderApp(session, 'Result', { paperId });

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Finals');
  await pressControl('Save paper');

  expect(await screen.findByRole('heading', { name: 'Finals' })).toBeOnTheScreen();
});

test('Result says so when its paper is deleted elsewhere', async () => {
  const { session, workspace, paperId } = await createPaper();
  renderApp(session, 'Result', { paperId });
  await screen.findByLabelText('Title');

  await waitForTask(deletePapers(workspace, [paperId]));

  expect(await screen.findByText('This paper was deleted')).toBeOnTheScreen();
});

test('a page that another device left unfinished can be erased on this one', async () => {
  const { session, workspace, paperId, pageId } = await createPaper();
  await workspace.database.write((transaction) =>
    updatePage(transaction, pageId, { status: 'pending', processedHash: null }),
  );
  renderApp(session, 'Result', { paperId });
  await layOutMeasuredAreas();

  await pressControl('Erase on this phone');

  expect(await screen.findByText(/^Waiting for a connection/)).toBeOnTheScreen();
});

test('Result refuses an empty title beside the field', async () => {
  const { session, paperId } = await createPaper();
  renderApp(session, 'Result', { paperId });
  fireEvent.changeText(await screen.findByLabelText('Title'), '  ');
  await pressControl('Save paper');
  expect(await screen.findByRole('alert')).toHaveTextContent(/name/i);
});

test('Touch up saves the strokes that remain after undo and redo', async () => {
  const { workspace, pageId } = await openTouchUp();
  await drawWithScreenReader();
  await pressControl('Restore', 'radio');
  await drawWithScreenReader();
  await pressControl('Undo');
  await pressControl('Undo');
  await pressControl('Redo');
  await pressControl('Done');
  await waitFor(async () =>
    expect((await findPage(workspace, pageId))!.strokes).toMatchObject([{ tool: 'erase' }]),
  );
});

test('Touch up asks before it discards strokes', async () => {
  await openTouchUp();
  await drawWithScreenReader();
  await pressControl('Close');
  expect(await screen.findByText('Discard your touch-ups?')).toBeOnTheScreen();
});

test('Touch up keeps only the spots that were not checked', async () => {
  const { workspace, pageId } = await openTouchUp({ spots: SPOTS });
  await pressControl('2 spots to check');
  await pressControl('Done');
  await waitFor(async () => expect((await findPage(workspace, pageId))!.spots).toEqual([SPOTS[1]]));
});
