import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { waitForTask } from '@testing/controls';
import { PDFDocument } from 'pdf-lib/cjs';

import { deleteMistakes } from '@/services/mistakes/mistakes';
import { listTags } from '@/services/mistakes/tags';

import { copyMistakes, listMistakes } from '@dev/controls/mistakeControls';
import { seedPaper } from '@dev/controls/pageControls';
import {
  createSmallPage,
  getMistake,
  seedMistake,
  seedNotebook,
  seedPendingMistake,
} from '@testing/mistakes';
import { layOutMeasuredAreas, renderApp } from '@testing/renderApp';
import { openTestSession, type TestSession } from '@testing/session';
import { makeVip } from '@testing/vip';

const RIGHT = { correct: true };
const CARD_LABEL = /^\w+ mistake, /;

let session: TestSession['session'];
let workspace: TestSession['workspace'];
let platform: TestSession['platform'];

beforeEach(async () => {
  ({ session, workspace, platform } = await openTestSession());
});

async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

function renderTab(): void {
  renderApp(session, 'Tabs', { screen: 'Mistakes' });
}

async function selectAll(expectedCount: number): Promise<void> {
  renderTab();
  await screen.findAllByLabelText(CARD_LABEL);
  await pressLabel('Select mistakes');
  await screen.findByRole('button', { name: 'Select all', disabled: false });
  await pressLabel('Select all');
  await screen.findByRole('heading', { name: `${expectedCount} selected` });
}

describe('Question Crop', () => {
  async function renderWithBox(): Promise<void> {
    const { paperId } = await seedPaper({ workspace }, {}, [createSmallPage()]);
    renderApp(session, 'QuestionCrop', { paperId });
    await layOutMeasuredAreas();
    await pressLabel('Add a box');
  }

  test('a screen reader user adds, moves and saves a box without dragging', async () => {
    await renderWithBox();
    fireEvent(await screen.findByLabelText('Box 1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await pressLabel('Save 1 mistake');
    await screen.findByLabelText(CARD_LABEL);
    expect((await listMistakes({ workspace }))[0]?.cropRect.y).toBeCloseTo(0.14);
  });

  test('a suggested tag is created and assigned in one press', async () => {
    await renderWithBox();
    await pressLabel('Add tag');
    await pressLabel('Careless');
    await screen.findAllByRole('checkbox', { name: 'Careless', checked: true });
    await pressLabel('Done');
    await pressLabel('Save 1 mistake');
    expect(await screen.findByLabelText(/^Math mistake, Careless, /)).toBeOnTheScreen();
  });

  test('a failed save keeps the box and its answer', async () => {
    await renderWithBox();
    fireEvent.changeText(await screen.findByLabelText('Answer'), '75°');
    platform.documents.isFull = true;
    await pressLabel('Save 1 mistake');
    await screen.findByText(/^Nothing was saved/);
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('75°');
  });

  test('leaving with a box asks first', async () => {
    await renderWithBox();
    await pressLabel('Back');
    expect(await screen.findByText('Discard this box?')).toBeOnTheScreen();
  });
});

describe('the Mistakes tab', () => {
  test('explains Mistake mode while it is empty', async () => {
    renderTab();
    expect(await screen.findByLabelText('Scan in Mistake mode')).toBeOnTheScreen();
  });

  test('is empty, not failed, when a full account refused its first push', async () => {
    makeVip(session);
    session.store.getState().sync.store.setState({ failure: 'storageFull' });
    renderTab();
    expect(await screen.findByLabelText('Scan in Mistake mode')).toBeOnTheScreen();
  });

  test('clears a filter that matches nothing', async () => {
    await seedMistake(workspace);
    renderTab();
    await pressLabel('Mastered');
    await pressLabel('Clear filters');
    expect(await screen.findByLabelText(CARD_LABEL)).toBeOnTheScreen();
  });

  test('stops filtering by a tag that is deleted', async () => {
    await seedNotebook(workspace, [{ tagNames: ['Geometry'] }, {}]);
    renderTab();
    await pressLabel('Tags');
    await pressLabel('Geometry');
    await screen.findByLabelText('Math, 1 mistake', { includeHiddenElements: true });
    await pressLabel('Edit Geometry');
    await pressLabel('Delete tag');
    await pressLabel('Delete');
    await pressLabel('Done');
    expect(await screen.findByLabelText('Math, 2 mistakes')).toBeOnTheScreen();
  });

  test('renames and recolours a tag', async () => {
    await seedMistake(workspace, { tagNames: ['Geometry'] });
    renderTab();
    await pressLabel('Tags');
    await pressLabel('Edit Geometry');
    fireEvent.changeText(await screen.findByLabelText('Tag name'), 'Triangles');
    await pressLabel('Purple');
    await pressLabel('Save');
    await screen.findByLabelText('Edit Triangles');
    expect(await listTags(workspace)).toMatchObject([{ name: 'Triangles', color: '#9061e8' }]);
  });

  test('selects the mistakes of one subject', async () => {
    await seedNotebook(workspace, [{}, {}, { subject: 'physics' }]);
    await selectAll(3);
    await pressLabel('Select all in Math');
    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
  });

  test('deletes the selected mistakes after a confirmation', async () => {
    await seedNotebook(workspace, [{}, {}]);
    await selectAll(2);
    await pressLabel('Delete selected');
    await pressLabel('Delete');
    expect(await screen.findByText('No mistakes yet')).toBeOnTheScreen();
  });
});

describe('Build PDF', () => {
  test('opens the Paywall for a free user', async () => {
    await seedMistake(workspace);
    await selectAll(1);
    await pressLabel('Build PDF');
    expect(await screen.findByText(/^Restore purchase/)).toBeOnTheScreen();
  });

  test('shares a PDF for a VIP user', async () => {
    platform.htmlToPdf.print = async () => (await PDFDocument.create()).save();
    makeVip(session);
    await seedMistake(workspace);
    await selectAll(1);
    await pressLabel('Build PDF');
    await pressLabel('Share PDF');
    await waitFor(() =>
      expect(platform.output.deliveries).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
  });

  test('is refused past 100 mistakes, with the limit', async () => {
    await seedMistake(workspace);
    await copyMistakes({ workspace }, 101);
    await selectAll(101);
    expect(screen.getByText('One PDF holds up to 100 mistakes.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Build PDF')).toBeDisabled();
  });

  test('offers to keep 100 of a larger selection', async () => {
    await seedMistake(workspace);
    await copyMistakes({ workspace }, 101);
    await selectAll(101);
    fireEvent.press(screen.getByText('Keep 100'));
    expect(screen.getByLabelText('Build PDF')).toBeEnabled();
  });

  test('is refused when no selected mistake has a blank', async () => {
    await seedPendingMistake(workspace);
    await selectAll(1);
    await screen.findByText('1 has no blank yet and won’t be printed.');
    expect(screen.getByLabelText('Build PDF')).toBeDisabled();
  });
});

describe('Mistake Detail', () => {
  test('hides the answer until it is pressed', async () => {
    renderApp(session, 'MistakeDetail', {
      mistakeId: await seedMistake(workspace, { answerText: '75°' }),
    });
    await screen.findByLabelText('Show answer');
    expect(screen.queryByText('75°')).toBeNull();
    await pressLabel('Show answer');
    expect(screen.getByText('75°')).toBeOnTheScreen();
  });

  test('enlarges the restored blank', async () => {
    renderApp(session, 'MistakeDetail', { mistakeId: await seedMistake(workspace) });
    await pressLabel('Restore blank');
    await pressLabel('Enlarge');
    await layOutMeasuredAreas();
    expect(await screen.findByRole('radio', { name: 'Blank', checked: true })).toBeOnTheScreen();
  });

  test('Undo takes back a wrong attempt', async () => {
    renderApp(session, 'MistakeDetail', {
      mistakeId: await seedMistake(workspace, { attempts: [RIGHT, RIGHT] }),
    });
    await pressLabel('Got it wrong');
    await screen.findByText('0 of 3 in a row');
    fireEvent.press(await screen.findByText('Undo'));
    expect(await screen.findByText('2 of 3 in a row')).toBeOnTheScreen();
  });

  test('saves an edited answer', async () => {
    const mistakeId = await seedMistake(workspace);
    renderApp(session, 'MistakeDetail', { mistakeId });
    await pressLabel('Add an answer or a note');
    fireEvent.changeText(await screen.findByLabelText('Answer'), 'x = 9');
    await pressLabel('Save');
    await screen.findByLabelText('Show answer');
    expect((await getMistake(workspace, mistakeId)).answerText).toBe('x = 9');
  });

  test('says so when its mistake is deleted elsewhere', async () => {
    const mistakeId = await seedMistake(workspace);
    renderApp(session, 'MistakeDetail', { mistakeId });
    await screen.findByLabelText('Got it right');
    await waitForTask(deleteMistakes(workspace, [mistakeId]));
    expect(await screen.findByText('This mistake was deleted')).toBeOnTheScreen();
  });
});

describe('Practise', () => {
  async function answerQuestion(position: string, choice: string): Promise<void> {
    await screen.findByText(position);
    await screen.findByLabelText('Blank question');
    await pressLabel(choice);
  }

  test('ends with a summary that offers the wrong ones again', async () => {
    await seedNotebook(workspace, [{}, {}]);
    renderApp(session, 'Practice');
    await answerQuestion('Question 1 of 2', 'Got it wrong');
    await answerQuestion('Question 2 of 2', 'Got it right');
    await screen.findByLabelText('1 of 2 right');
    await pressLabel('Try the wrong one again');
    expect(await screen.findByText('Question 1 of 1')).toBeOnTheScreen();
  });

  test('Undo returns to the previous question and removes its attempt', async () => {
    const mistakeId = await seedMistake(workspace);
    renderApp(session, 'Practice');
    await answerQuestion('Question 1 of 1', 'Got it right');
    await screen.findByText('Every one right');
    await pressLabel('Undo');
    await screen.findByText('Question 1 of 1');
    expect((await getMistake(workspace, mistakeId)).lastAttemptAt).toBeNull();
  });

  test('does not show the answered crop in place of a pending blank', async () => {
    await seedPendingMistake(workspace);
    renderApp(session, 'Practice');
    await screen.findByText('No blank yet');
    expect(screen.queryByLabelText('Enlarge')).toBeNull();
  });
});

test('Progress sums up the attempts of the period', async () => {
  const wrongLongAgo = { correct: false, daysAgo: 20 };
  await seedNotebook(workspace, [{ attempts: [wrongLongAgo, RIGHT, RIGHT, RIGHT] }]);
  renderApp(session, 'Progress');
  await screen.findByLabelText('Right: 100%');
  await pressLabel('Last 7 days');
  fireEvent.press(await screen.findByText('Last 30 days'));
  expect(await screen.findByLabelText('Right: 75%')).toBeOnTheScreen();
});
