import { seedPaper } from '@dev/controls/pageControls';
import { seedDraft } from '@dev/controls/scanControls';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestImage } from '@testing/images';
import { createPhotoFile, createTestPhoto, listCoordinates, TILTED_PAGE } from '@testing/photos';
import { layOutMeasuredAreas, renderApp } from '@testing/renderApp';
import { openTestSession } from '@testing/session';
import { Camera } from 'expo-camera';

import { saveStrokes } from '@/database/touchUpRepository';
import type { Sheet } from '@/domain/scan';
import { isPhotoLibraryDenied, pickPhotos } from '@/platform/photos';
import { findPage } from '@/services/pages/pages';
import { preferencesStore } from '@/services/preferences';
import { listDraftSheets } from '@/services/scans/draft';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));
jest.mock('@/platform/photos', () => ({
  pickPhotos: jest.fn(),
  isPhotoLibraryDenied: jest.fn(),
}));

function setCameraGranted(granted: boolean): void {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted } as never);
}

function createPhotos(...widths: number[]): Uint8Array[] {
  return widths.map((width) => createTestImage([], 'white', { width, height: 60 }));
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openAdjust(photos: Uint8Array[], overrides: Partial<Sheet> = {}) {
  const testSession = await openTestSession();
  await seedDraft(testSession, photos, overrides);
  renderApp(testSession.session, 'Adjust');
  await screen.findByText('Adjust edges');
  await layOutMeasuredAreas();
  return { ...testSession, listSheets: () => listDraftSheets(testSession.workspace) };
}

beforeEach(() => {
  jest.clearAllMocks();
  setCameraGranted(true);
  jest.mocked(isPhotoLibraryDenied).mockResolvedValue(false);
  jest.mocked(pickPhotos).mockImplementation(async () => [createPhotoFile(createTestPhoto())]);
  preferencesStore.setState({ hasSeenUploadNotice: true });
});

describe('Capture', () => {
  test('a denied photo library leaves capture only', async () => {
    jest.mocked(isPhotoLibraryDenied).mockResolvedValue(true);
    renderApp((await openTestSession()).session, 'Capture');

    await screen.findByRole('button', { name: 'Take photo' });

    await waitFor(() => expect(screen.queryByText('Import')).toBeNull());
  });

  test('a denied camera still imports in the chosen mode', async () => {
    setCameraGranted(false);
    renderApp((await openTestSession()).session, 'Capture');
    await screen.findByText('Allow the camera to scan');

    await userEvent.press(screen.getByRole('radio', { name: 'Notes' }));
    await pressButton('Import from photos');

    expect(await screen.findByText('Clean up 1 page')).toBeOnTheScreen();
  });

  test('a camera that does not start is explained', async () => {
    renderApp((await openTestSession()).session, 'Capture');
    const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView' as never));

    await act(() => camera.props.onMountError({ message: 'Camera is in use' }));

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  test('an import from the Papers tab does not ask for the camera', async () => {
    renderApp((await openTestSession()).session, 'Capture', { startWithImport: true });

    await screen.findByText('Erase 1 page');

    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('says that a photo was not saved on a full disk', async () => {
    const { session, platform } = await openTestSession();
    platform.documents.isFull = true;
    renderApp(session, 'Capture');

    await pressButton('Import from photos');

    expect(await screen.findByText(/^A photo wasn’t saved/)).toBeOnTheScreen();
  });

  test('Word mode opens the Paywall for a free user', async () => {
    renderApp((await openTestSession()).session, 'Capture');

    await userEvent.press(await screen.findByRole('radio', { name: 'Word, VIP' }));

    expect(await screen.findByText(/Restore purchases/)).toBeOnTheScreen();
  });

  test('a new scan discards the unfinished one after a question', async () => {
    const { session, workspace } = await openTestSession();
    await seedDraft({ workspace }, createPhotos(40));
    renderApp(session, 'Capture');

    await pressButton('Start a new scan');
    await pressButton('Discard');

    await screen.findByRole('button', { name: 'Take photo' });
    expect(await listDraftSheets(workspace)).toEqual([]);
  });
});

describe('Adjust', () => {
  test('a screen reader moves the corner as it is shown on a rotated photo', async () => {
    const { listSheets } = await openAdjust(createPhotos(40), { rotation: 90 });

    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'right' },
    });

    await waitFor(async () =>
      expect(listCoordinates((await listSheets())[0]!.corners)).toEqual([
        0, 0, 1, 0, 1, 1, 0, 0.98,
      ]),
    );
  });

  test('Find edges undoes Full photo', async () => {
    const { listSheets } = await openAdjust(createPhotos(40), {
      corners: TILTED_PAGE,
      detectedCorners: TILTED_PAGE,
    });

    await pressButton('Full photo');
    await pressButton('Find edges');

    await screen.findByText('Full photo');
    expect((await listSheets())[0]!.corners).toEqual(TILTED_PAGE);
  });

  test('a sheet that is split in three counts as three pages', async () => {
    await openAdjust(createPhotos(40));

    await pressButton('Split A3');
    await userEvent.press(screen.getByRole('radio', { name: '3 pages' }));
    await pressButton('Done');

    expect(await screen.findByText('Erase 3 pages')).toBeOnTheScreen();
  });

  test('the selection follows a page that is moved', async () => {
    await openAdjust(createPhotos(40, 41));

    await pressButton('Reorder pages');
    await pressButton('Move later');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('deleting the only page returns to the camera', async () => {
    await openAdjust(createPhotos(40));

    await pressButton('Delete page');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('retaking a blurred photo keeps its position', async () => {
    const { listSheets } = await openAdjust(createPhotos(40, 41), { defect: 'blurred' });

    await pressButton('Retake it');
    await pressButton('Import from photos');

    await waitFor(async () =>
      expect((await listSheets()).map(({ width }) => width)).toEqual([240, 41]),
    );
  });

  test('the first upload waits for the notice', async () => {
    preferencesStore.setState({ hasSeenUploadNotice: false });
    const { listSheets } = await openAdjust(createPhotos(40));

    await pressButton('Erase 1 page');

    expect(await screen.findByText('Before your first page')).toBeOnTheScreen();
    expect(await listSheets()).toHaveLength(1);
  });

  test('says that the photos are safe when the pages cannot be saved', async () => {
    const { platform } = await openAdjust(createPhotos(40));
    platform.documents.isFull = true;

    await pressButton('Erase 1 page');

    expect(await screen.findByText(/Your photos are safe/)).toBeOnTheScreen();
  });
});

describe('a saved page', () => {
  async function createSavedPage() {
    const { session, workspace } = await openTestSession();
    const [image] = createPhotos(40);
    const { pageIds } = await seedPaper({ workspace }, {}, [
      { original: image!, processed: image },
    ]);
    return { session, workspace, page: (await findPage(workspace, pageIds[0]!))! };
  }

  test('is replaced by a retake', async () => {
    const { session, workspace, page } = await createSavedPage();
    renderApp(session, 'RetakePage', { pageId: page.id });

    await pressButton('Import from photos');
    await pressButton('Update page');

    await waitFor(async () => expect((await findPage(workspace, page.id))?.status).toBe('pending'));
  });

  test('warns before a change clears its touch-ups', async () => {
    const { session, workspace, page } = await createSavedPage();
    const stroke = { tool: 'erase' as const, width: 0.1, points: [{ x: 0.5, y: 0.5 }] };
    await workspace.database.write((transaction) =>
      saveStrokes(transaction, page.id, page.originalHash, [stroke]),
    );
    renderApp(session, 'AdjustPage', { pageId: page.id });

    await pressButton('Rotate');
    await pressButton('Update page');

    expect(screen.getByText('Your touch-ups on this page will be cleared.')).toBeOnTheScreen();
  });
});
