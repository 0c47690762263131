import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@testing/controls';
import { renderApp } from '@testing/renderApp';
import { openTestSession } from '@testing/session';
import { makeVip } from '@testing/vip';
import {
  createCell,
  createLayout,
  createParagraph,
  FakeWordServer,
  listParagraphs,
  listTexts,
  seedWordPaper,
} from '@testing/word';

import type { LayoutDocument, Table } from '@/api/word';
import { findLayout } from '@/services/word/wordPages';

const TABLE: Table = {
  kind: 'table',
  spaceBefore: 0,
  leftIndent: 0,
  columnWidths: [100, 100],
  rowHeights: [20, 20],
  cells: [
    createCell('Speed', { rowSpan: 2 }),
    createCell('12', { columnIndex: 1 }),
    createCell('20', { rowIndex: 1, columnIndex: 1 }),
  ],
};
const LAYOUT = createLayout([createParagraph('Find the speed.'), TABLE]);

let server: FakeWordServer;

beforeEach(() => {
  server = new FakeWordServer();
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

async function openEditor(...layouts: (LayoutDocument | null)[]) {
  const { session, workspace } = await openTestSession();
  makeVip(session);
  const { paperId, pageId } = await seedWordPaper(workspace, layouts);
  renderApp(session, 'WordEditor', { paperId });
  async function readSavedLayout() {
    await screen.findByText(/ · saved$/);
    return findLayout(workspace, pageId);
  }
  return { workspace, readSavedLayout };
}

async function replaceText(name: string, text: string) {
  await pressControl(name);
  fireEvent.changeText(screen.getByDisplayValue(/./), text);
}

async function startConversion() {
  await pressControl('Convert to Word');
  await screen.findByText('Reading the page');
}

test('an edited paragraph saves itself', async () => {
  const { readSavedLayout } = await openEditor(LAYOUT);
  await replaceText('Find the speed.', 'Find the time.');
  expect(listTexts(await readSavedLayout())).toEqual(['Find the time.', 'Speed', '12', '20']);
});

test('an edited table cell saves itself', async () => {
  const { readSavedLayout } = await openEditor(LAYOUT);
  await replaceText('Row 2, column 2: 20', '25');
  expect(listTexts(await readSavedLayout())).toEqual(['Find the speed.', 'Speed', '12', '25']);
});

test('the toolbar formats the selected paragraph', async () => {
  const { readSavedLayout } = await openEditor(LAYOUT);
  await pressControl('Find the speed.');
  await pressControl('Italic', 'switch');
  await pressControl('Alignment: left');
  expect(listParagraphs(await readSavedLayout())[0]).toMatchObject({
    alignment: 'center',
    runs: [{ italic: true }],
  });
});

test('undo returns to the page of the undone edit', async () => {
  await openEditor(LAYOUT, createLayout([createParagraph('Next page', 'next')]));
  await replaceText('Find the speed.', 'Find the time.');
  await pressControl('Page 2', 'radio');
  await pressControl('Undo');
  expect(await screen.findByRole('button', { name: 'Find the speed.' })).toBeOnTheScreen();
});

test('the photo is shown beside the text', async () => {
  await openEditor(LAYOUT);
  await pressControl('Compare with the photo', 'switch');
  expect(await screen.findByLabelText('Photo of page 1')).toBeOnTheScreen();
});

test('leaving with an edit that cannot be saved asks first', async () => {
  const { workspace } = await openEditor(LAYOUT);
  jest.spyOn(workspace.database, 'write').mockRejectedValue(new Error('disk full'));
  await replaceText('Find the speed.', 'Find the time.');
  await pressControl('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('an export includes an edit that was made just before it', async () => {
  await openEditor(createLayout([createParagraph('Old')]));
  await replaceText('Old', 'New');
  await pressControl('Export .docx');
  await pressControl('Share Word file');
  await waitFor(() => expect(server.exportedPages.map(listTexts)).toEqual([['New']]));
});

test('an export past the hourly limit says how long to wait', async () => {
  const headers = { 'Retry-After': '610' };
  server.exportRefusal = Response.json({ code: 'rate_limited' }, { status: 429, headers });
  await openEditor(LAYOUT);
  await pressControl('Export .docx');
  await pressControl('Share Word file');
  expect(await screen.findByText(/Word files in one hour.* in 11 minutes/)).toBeOnTheScreen();
});

test('an export with an expired session asks to sign in again', async () => {
  server.exportRefusal = Response.json({ code: 'unauthorized' }, { status: 401 });
  await openEditor(LAYOUT);
  await pressControl('Export .docx');
  await pressControl('Share Word file');
  expect(await screen.findByText(/^Your sign-in has expired/)).toBeOnTheScreen();
});

test('a conversion started offline says that the pages are safe', async () => {
  server.isReachable = false;
  await openEditor(null);
  await pressControl('Convert to Word');
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('a page without text says so', async () => {
  await openEditor(null);
  await startConversion();
  server.endJobs({ state: 'failed', errorCode: 'no_text' });
  expect(await screen.findByText('No text on this page')).toBeOnTheScreen();
});

test('Retry converts a page whose job failed', async () => {
  await openEditor(null);
  await startConversion();
  server.endJobs({ state: 'failed', errorCode: 'timeout' });
  await pressControl('Retry');
  await screen.findByText('Reading the page');
  server.finishJobs();
  expect(await screen.findByRole('button', { name: 'Recognised text' })).toBeOnTheScreen();
});
