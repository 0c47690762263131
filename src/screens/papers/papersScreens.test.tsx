import { seedPaper } from '@dev/controls/pageControls';
import { seedFolder } from '@dev/controls/paperControls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl, waitForTask } from '@testing/controls';
import { createTestImage } from '@testing/images';
import { layOutMeasuredAreas, renderApp } from '@testing/renderApp';
import { openTestSession, type TestSession } from '@testing/session';
import { makeVip } from '@testing/vip';
import { captureRef } from 'react-native-view-shot';

import type { NewPaper } from '@/database/paperWriter';
import { setRowsDirty, SYNC_TABLE_NAMES } from '@/database/sync/syncRows';
import { saveStrokes } from '@/database/touchUpRepository';
import { listPages } from '@/services/pages/pages';
import { findPaper } from '@/services/papers/papers';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

let device: TestSession;

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.mocked(captureRef).mockResolvedValue(Buffer.from(createTestImage()).toString('base64'));
  device = await openTestSession();
});

async function addPaper(paper: Partial<NewPaper> = {}): Promise<string> {
  const image = createTestImage();
  const pages = [{ original: image, processed: image }];
  return (await seedPaper(device, { title: 'Algebra', ...paper }, pages)).paperId;
}

describe('Papers tab', () => {
  test('without papers it offers to scan one', async () => {
    renderApp(device.session, 'Tabs');
    expect(await screen.findByRole('button', { name: 'Scan your first paper' })).toBeOnTheScreen();
  });

  test('a search without matches offers to clear the filters', async () => {
    await addPaper();
    renderApp(device.session, 'Tabs');
    fireEvent.changeText(await screen.findByLabelText('Search by title'), 'optics');
    await pressControl('Clear filters');
    expect(await screen.findByText('Algebra')).toBeOnTheScreen();
  });

  test('a duplicate folder name is refused beside the field, which keeps its text', async () => {
    await seedFolder(device, 'Tests');
    renderApp(device.session, 'Tabs');
    await pressControl('New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'ＴＥＳＴＳ');
    await pressControl('Create');
    expect(await screen.findByText('That name is already in use.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('ＴＥＳＴＳ');
  });
});

describe('the Not synced badge', () => {
  async function addSyncedPaper(): Promise<string> {
    const paperId = await addPaper();
    await device.workspace.database.write(async (transaction) => {
      for (const name of SYNC_TABLE_NAMES) await setRowsDirty(transaction, name, false);
    });
    return paperId;
  }

  test('marks only the paper that the server lacks', async () => {
    makeVip(device.session);
    await addSyncedPaper();
    await addPaper({ title: 'Optics' });
    renderApp(device.session, 'Tabs');
    expect(await screen.findByRole('button', { name: /Optics/ })).toHaveTextContent(/Not synced/);
    expect(screen.getByRole('button', { name: /Algebra/ })).not.toHaveTextContent(/Not synced/);
  });

  test('appears in Paper Detail when a page is touched up', async () => {
    makeVip(device.session);
    const paperId = await addSyncedPaper();
    const { id, originalHash } = (await listPages(device.workspace, paperId))[0]!;
    renderApp(device.session, 'PaperDetail', { paperId });
    await screen.findByText('Rename');
    await waitForTask(
      device.workspace.database.write((transaction) =>
        saveStrokes(transaction, id, originalHash, []),
      ),
    );
    expect(await screen.findByText('Not synced')).toBeOnTheScreen();
  });

  test('is not shown to a guest', async () => {
    await addPaper();
    renderApp(device.session, 'Tabs');
    await screen.findByText('Algebra');
    expect(screen.queryByText('Not synced')).toBeNull();
  });
});

test('selected papers are deleted after one confirmation', async () => {
  const selectedPaperIds = [await addPaper(), await addPaper()];
  renderApp(device.session, 'PaperList', { selectedPaperIds });
  await pressControl('Delete');
  expect(await screen.findByText('Delete 2 papers?')).toBeOnTheScreen();
  await pressControl('Delete');
  expect(await screen.findByText('No papers yet')).toBeOnTheScreen();
});

test('an empty folder can be filled from the list of all papers', async () => {
  const paperId = await addPaper();
  renderApp(device.session, 'PaperList', { folderId: await seedFolder(device, 'Finals') });
  await pressControl('Add papers');
  await pressControl(/Algebra/, 'checkbox');
  await pressControl('Move to Finals');
  await screen.findByText('Moved to Finals');
  expect(await findPaper(device.workspace, paperId)).toMatchObject({ folderName: 'Finals' });
});

describe('Paper Detail', () => {
  test('the version control shows the original', async () => {
    renderApp(device.session, 'PaperDetail', { paperId: await addPaper() });
    await layOutMeasuredAreas();
    await pressControl('Original', 'radio');
    expect(await screen.findByLabelText('Original, page 1')).toBeOnTheScreen();
  });

  test('Move can create the destination folder', async () => {
    const paperId = await addPaper();
    renderApp(device.session, 'PaperDetail', { paperId });
    await pressControl('Move');
    await pressControl('New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Finals');
    await pressControl('Create');
    await screen.findByText('Moved to Finals');
    expect(await findPaper(device.workspace, paperId)).toMatchObject({ folderName: 'Finals' });
  });
});

describe('Export sheet', () => {
  async function openExportSheet(paperId: string) {
    renderApp(device.session, 'PaperDetail', { paperId });
    await pressControl('Export');
  }

  test('screen readers cannot reach the screen under it until it closes', async () => {
    await openExportSheet(await addPaper());
    await screen.findByText('Quality');
    expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();

    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  test('the allowance falls after an export', async () => {
    await openExportSheet(await addPaper());
    await pressControl('E-mail');
    await waitFor(() => expect(screen.queryByText('Quality')).not.toBeOnTheScreen());
    await pressControl('Export');
    expect(await screen.findByText('2 of 3 free exports left today')).toBeOnTheScreen();
  });

  test('Save PDF is offered when printing is unavailable', async () => {
    device.platform.output.behaviors.print = 'unavailable';
    await openExportSheet(await addPaper());
    await screen.findByText('Quality');
    await pressControl('Print');
    await pressControl('Save PDF');
    await screen.findByText('PDF saved');
    expect(device.platform.output.deliveries).toMatchObject([
      { channel: 'save', name: 'Algebra.pdf' },
    ]);
  });

  test('Word opens the Paywall for a free user', async () => {
    await openExportSheet(await addPaper());
    await pressControl('Word, VIP', 'radio');
    expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
  });

  test('a full disk is named as the cause', async () => {
    device.platform.cache.isFull = true;
    await openExportSheet(await addPaper());
    await pressControl('Share PDF');
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  test('a page that is not erased yet disables sharing until the user chooses', async () => {
    await openExportSheet((await seedPaper(device, {}, [{ original: createTestImage() }])).paperId);
    expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeDisabled();
    await pressControl('Include with answers', 'radio');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });
});
