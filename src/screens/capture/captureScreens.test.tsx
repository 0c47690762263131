import { seedPaper } from '@dev/controls/pageControls';
import { seedDraft } from '@dev/controls/scanControls';
import { seedLayout } from '@dev/controls/wordControls';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@testing/controls';
import { createTestImage } from '@testing/images';
import { createPhotoFile, createTestPhoto, listCoordinates, TILTED_PAGE } from '@testing/photos';
import { layOutMeasuredAreas, renderApp } from '@testing/renderApp';
import { openTestSession } from '@testing/session';
import { createLayout } from '@testing/word';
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

    await pressControl('Notes', 'radio');
    await pressControl('Import from photos');

    expect(await screen.findByText('Clean up 1 page')).toBeOnTheScreen();
  });

  test('a camera that does not start is explained', async () => {
    renderApp((await openTestSession()).session, 'Capture');
    const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView' as never));

    act(() => camera.props.onMountError({ message: 'Camera is in use' }));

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

    await pressControl('Import from photos');

    expect(await screen.findByText(/^A photo wasn’t saved/)).toBeOnTheScreen();
  });

  test('Word mode opens the Paywall for a free user', async () => {
    renderApp((await openTestSession()).session, 'Capture');

    await pressControl('Word, VIP', 'radio');

    expect(await screen.findByText(/Restore purchases/)).toBeOnTheScreen();
  });

  test('a new scan discards the unfinished one after a question', async () => {
    const { session, workspace } = await openTestSession();
    await seedDraft({ workspace }, createPhotos(40));
    renderApp(session, 'Capture');

    await pressControl('Start a new scan');
    await pressControl('Discard');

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

    await pressControl('Full photo');
    await pressControl('Find edges');

    await screen.findByText('Full photo');
    expect((await listSheets())[0]!.corners).toEqual(TILTED_PAGE);
  });

  test('a sheet that is split in three counts as three pages', async () => {
    await openAdjust(createPhotos(40));

    await pressControl('Split A3');
    await pressControl('3 pages', 'radio');
    await pressControl('Done');

    expect(await screen.findByText('Erase 3 pages')).toBeOnTheScreen();
  });

  test('a landscape photo offers to split it', async () => {
    await openAdjust(createPhotos(85));

    await pressControl('Split');

    expect(await screen.findByText('Pages 1–2 of 2')).toBeOnTheScreen();
  });

  test('Back closes the open panel and stays in Adjust', async () => {
    await openAdjust(createPhotos(40, 41));
    await pressControl('Reorder pages');

    await pressControl('Back');

    expect(screen.getByText('Erase 2 pages')).toBeOnTheScreen();
  });

  test('the selection follows a page that is moved', async () => {
    await openAdjust(createPhotos(40, 41));

    await pressControl('Reorder pages');
    await pressControl('Move later');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('deleting the only page returns to the camera', async () => {
    await openAdjust(createPhotos(40));

    await pressControl('Delete page');
    await pressControl('Delete');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('retaking a blurred photo keeps its position', async () => {
    const { listSheets } = await openAdjust(createPhotos(40, 41), { defect: 'blurred' });

    await pressControl('Retake it');
    await pressControl('Import from photos');

    await waitFor(async () =>
      expect((await listSheets()).map(({ width }) => width)).toEqual([240, 41]),
    );
  });

  test('the first upload waits for the notice', async () => {
    preferencesStore.setState({ hasSeenUploadNotice: false });
    const { listSheets } = await openAdjust(createPhotos(40));

    await pressControl('Erase 1 page');

    expect(await screen.findByText('Before your first page')).toBeOnTheScreen();
    expect(await listSheets()).toHaveLength(1);
  });

  test('says that the photos are safe when the pages cannot be saved', async () => {
    const { platform } = await openAdjust(createPhotos(40));
    platform.documents.isFull = true;

    await pressControl('Erase 1 page');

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

    await pressControl('Import from photos');
    await pressControl('Update page');

    await waitFor(async () => expect((await findPage(workspace, page.id))?.status).toBe('pending'));
  });

  test('asks before a retaken photo is dropped', async () => {
    const { session, page } = await createSavedPage();
    renderApp(session, 'RetakePage', { pageId: page.id });
    await pressControl('Import from photos');
    await screen.findByText('Update page');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('warns before a change clears its touch-ups', async () => {
    const { session, workspace, page } = await createSavedPage();
    const stroke = { tool: 'erase' as const, width: 0.1, points: [{ x: 0.5, y: 0.5 }] };
    await workspace.database.write((transaction) =>
      saveStrokes(transaction, page.id, page.originalHash, [stroke]),
    );
    renderApp(session, 'AdjustPage', { pageId: page.id });

    await pressControl('Rotate');
    await pressControl('Update page');

    expect(screen.getByText('Your touch-ups on this page will be cleared.')).toBeOnTheScreen();
  });

  test('warns before a change clears the Word edits of an erased page', async () => {
    const { session, workspace, page } = await createSavedPage();
    await seedLayout({ workspace }, page.id, createLayout([]));
    renderApp(session, 'AdjustPage', { pageId: page.id });

    await pressControl('Rotate');
    await pressControl('Update page');

    expect(screen.getByText(/^Your Word edits .* will be cleared/)).toBeOnTheScreen();
  });
});
