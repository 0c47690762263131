import { seedPaper } from '@dev/controls/pageControls';
import { seedDraft } from '@dev/controls/scanControls';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl, waitForTask } from '@testing/controls';
import { createSmallPage, getMistake, seedMistake } from '@testing/mistakes';
import { layOutMeasuredAreas, renderApp } from '@testing/renderApp';
import { openTestSession, type TestSession } from '@testing/session';
import { makeVip } from '@testing/vip';
import { createLayout, createParagraph, listTexts, seedWordPaper } from '@testing/word';
import { DeviceEventEmitter, Modal } from 'react-native';

import { findPaper } from '@/services/papers/papers';
import { findLayout } from '@/services/word/wordPages';

import { navigationRef } from './navigationRef';

jest.mock('expo-camera', () => {
  const getPermission = async () => ({ granted: true });
  return {
    CameraView: 'CameraView',
    Camera: {
      requestCameraPermissionsAsync: getPermission,
      getCameraPermissionsAsync: getPermission,
    },
  };
});
jest.mock('@/platform/photos', () => ({ isPhotoLibraryDenied: async () => false }));

let device: TestSession;

beforeEach(async () => {
  device = await openTestSession();
});

/** Android sends the press to an open `Modal`, and otherwise to the `BackHandler` listeners. */
async function pressBackButton(): Promise<void> {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForTask(Promise.resolve());
}

function getRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

async function addPaper(): Promise<{ paperId: string; pageId: string }> {
  const { paperId, pageIds } = await seedPaper(device, { title: 'Algebra' }, [createSmallPage()]);
  return { paperId, pageId: pageIds[0]! };
}

async function openWordEditor(): Promise<string> {
  makeVip(device.session);
  const layout = createLayout([createParagraph('Old')]);
  const { paperId, pageId } = await seedWordPaper(device.workspace, [layout]);
  renderApp(device.session, 'WordEditor', { paperId });
  return pageId;
}

describe('in a sheet', () => {
  async function openMoveSheet(): Promise<void> {
    renderApp(device.session, 'PaperDetail', await addPaper());
    await pressControl('Move');
    await screen.findByText('New folder');
  }

  test('it closes the sheet and stays on the screen', async () => {
    await openMoveSheet();
    await pressBackButton();
    expect(screen.queryByText('New folder')).toBeNull();
    expect(getRouteName()).toBe('PaperDetail');
  });

  test('a second press leaves the screen', async () => {
    await openMoveSheet();
    await pressBackButton();
    await pressBackButton();
    expect(getRouteName()).toBe('Papers');
  });

  test('it closes only the upper of two sheets', async () => {
    renderApp(device.session, 'EditMistake', { mistakeId: await seedMistake(device.workspace) });
    fireEvent.press(await screen.findByLabelText('Add tag'));
    await pressControl('New tag');
    await screen.findByLabelText('Tag name');
    await pressBackButton();
    expect(screen.queryByLabelText('Tag name')).toBeNull();
    expect(screen.getByText('New tag')).toBeOnTheScreen();
  });
});

describe('in a selection', () => {
  async function selectPaper(): Promise<void> {
    await addPaper();
    renderApp(device.session, 'PaperList', {});
    fireEvent(await screen.findByRole('button', { name: /Algebra/ }), 'longPress');
    await screen.findByText('1 selected');
  }

  test('it ends a selection of papers and stays in the list', async () => {
    await selectPaper();
    await pressBackButton();
    expect(screen.queryByText('1 selected')).toBeNull();
    expect(getRouteName()).toBe('PaperList');
  });

  test('it ends a selection of mistakes and stays on the tab', async () => {
    await seedMistake(device.workspace);
    renderApp(device.session, 'Tabs', { screen: 'Mistakes' });
    fireEvent(await screen.findByLabelText(/^Math mistake, /), 'longPress');
    await screen.findByText('Build PDF');
    await pressBackButton();
    expect(screen.queryByText('Build PDF')).toBeNull();
    expect(getRouteName()).toBe('Mistakes');
  });

  test('it closes the Paywall, then the Export sheet, and keeps the selection', async () => {
    await selectPaper();
    await pressControl('Export');
    await pressControl('Word, VIP', 'radio');
    await screen.findByText('Restore purchases');

    await pressBackButton();
    await screen.findByText('Quality');
    await pressBackButton();

    expect(screen.queryByText('Quality')).toBeNull();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});

describe('in a panel', () => {
  test('it returns from Split to the tools of Adjust', async () => {
    await seedDraft(device, [createSmallPage().original]);
    renderApp(device.session, 'Adjust');
    await pressControl('Split A3');
    await screen.findByText('Split the sheet');
    await pressBackButton();
    expect(await screen.findByText('Adjust edges')).toBeOnTheScreen();
  });

  test('it returns from the camera to the saved page', async () => {
    renderApp(device.session, 'AdjustPage', await addPaper());
    await pressControl('Retake');
    await screen.findByRole('button', { name: 'Take photo' });
    await pressBackButton();
    expect(await screen.findByText('Update page')).toBeOnTheScreen();
  });

  test('it returns from a second conversion to the Word document', async () => {
    await openWordEditor();
    await pressControl('Convert this page again');
    await screen.findByText('Erase it first');
    await pressBackButton();
    expect(await screen.findByRole('button', { name: 'Old' })).toBeOnTheScreen();
  });
});

describe('with an unsaved answer', () => {
  let mistakeId: string;

  beforeEach(async () => {
    mistakeId = await seedMistake(device.workspace);
    renderApp(device.session, 'EditMistake', { mistakeId });
    fireEvent.changeText(await screen.findByLabelText('Answer'), 'x = 9');
    await pressBackButton();
    await screen.findByText('Discard your changes?');
  });

  test('a second press closes the question and keeps the text', async () => {
    await pressBackButton();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('x = 9');
  });

  test('Discard leaves without saving', async () => {
    await pressControl('Discard');
    expect(getRouteName()).toBe('Papers');
    expect((await getMistake(device.workspace, mistakeId)).answerText).toBeNull();
  });
});

describe('with other unsaved edits', () => {
  test('it asks before it drops a question box', async () => {
    renderApp(device.session, 'QuestionCrop', await addPaper());
    await layOutMeasuredAreas();
    await pressControl('Add a box');
    await pressBackButton();
    expect(await screen.findByText('Discard this box?')).toBeOnTheScreen();
  });

  test('it asks before it drops a brush stroke', async () => {
    renderApp(device.session, 'TouchUp', { target: 'page', id: (await addPaper()).pageId });
    await layOutMeasuredAreas();
    fireEvent(await screen.findByLabelText('Drawing area'), 'accessibilityAction', {
      nativeEvent: { actionName: 'draw' },
    });
    await pressBackButton();
    expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
  });

  test('it asks before it drops the rotation of a saved page', async () => {
    renderApp(device.session, 'AdjustPage', await addPaper());
    await pressControl('Rotate');
    await pressBackButton();
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('it saves a typed title and leaves Result', async () => {
    const { paperId } = await addPaper();
    renderApp(device.session, 'Result', { paperId });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Finals');
    await pressBackButton();
    await waitFor(() => expect(getRouteName()).toBe('Papers'));
    expect((await findPaper(device.workspace, paperId))?.title).toBe('Finals');
  });

  test('it saves a typed paragraph and leaves the Word Editor', async () => {
    const pageId = await openWordEditor();
    await pressControl('Old');
    fireEvent.changeText(screen.getByDisplayValue('Old'), 'New');
    await pressBackButton();
    await waitFor(() => expect(getRouteName()).toBe('Papers'));
    expect(listTexts(await findLayout(device.workspace, pageId))).toEqual(['New']);
  });
});
