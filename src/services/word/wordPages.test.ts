import { storeSeedPage } from '@dev/controls/pageControls';
import { createTestImage } from '@testing/images';
import { openTestSession } from '@testing/session';
import { waitUntil } from '@testing/waitUntil';
import {
  createLayout,
  createParagraph,
  FakeWordServer,
  listTexts,
  seedWordPaper,
} from '@testing/word';

import { NetworkError } from '@/api/apiError';
import type { LayoutDocument } from '@/api/word';
import { replacePageImages } from '@/database/paperWriter';
import type { PaperMode } from '@/domain/page';

import { listPages } from '../pages/pages';
import { buildPaperDocx, WordExportError } from './docxExport';
import {
  cancelConversion,
  convertPages,
  findLayout,
  listWordPages,
  saveParagraphs,
  type HandwritingChoice,
} from './wordPages';

const LAYOUT = createLayout([
  createParagraph('First', 'first'),
  createParagraph('Second', 'second'),
]);

let server: FakeWordServer;

beforeEach(() => {
  server = new FakeWordServer();
});
afterEach(() => jest.restoreAllMocks());

async function createPaper(layouts: (LayoutDocument | null)[], mode: PaperMode = 'word') {
  const { workspace } = await openTestSession();
  const { paperId, pageId } = await seedWordPaper(workspace, layouts, mode);

  async function waitForStatuses(...expected: string[]) {
    await waitUntil(async () => {
      workspace.jobs.resume();
      expect((await listWordPages(workspace, paperId)).map((page) => page.status)).toEqual(
        expected,
      );
    });
  }
  async function convertPaper(choice: HandwritingChoice) {
    await convertPages(workspace, { pages: await listPages(workspace, paperId), mode, choice });
    await waitForStatuses('processing');
    return (await listWordPages(workspace, paperId))[0]!;
  }
  async function retakePage() {
    const image = createTestImage([], 'gray');
    const images = await storeSeedPage({ workspace }, { original: image, processed: image });
    await workspace.database.write((transaction) => replacePageImages(transaction, pageId, images));
  }
  const buildDocx = (signal = new AbortController().signal) =>
    buildPaperDocx(workspace, paperId, { signal, onProgress() {} });
  const readTexts = async () => listTexts(await findLayout(workspace, pageId));
  return { workspace, pageId, waitForStatuses, convertPaper, retakePage, buildDocx, readTexts };
}

test('a finished job stores the layout on its page', async () => {
  const { convertPaper, waitForStatuses, readTexts } = await createPaper([null]);
  await convertPaper('keep');
  server.finishJobs();
  await waitForStatuses('done');
  expect(await readTexts()).toEqual(['Recognised text']);
});

test('erasing first asks the server to erase a page that has no blank', async () => {
  const { job } = await (await createPaper([null])).convertPaper('erase');
  expect(job?.kind).toBe('eraseAndOcrWord');
});

test('erasing first reads the existing blank of an erased page', async () => {
  const { job, page } = await (await createPaper([null], 'erase')).convertPaper('erase');
  expect(job).toMatchObject({ kind: 'ocrWord', imageHash: page.processedHash });
});

test('keeping the handwriting reads the original of an erased page', async () => {
  const { job, page } = await (await createPaper([null], 'erase')).convertPaper('keep');
  expect(job).toMatchObject({ kind: 'ocrWord', imageHash: page.originalHash });
});

test('a retaken page loses the layout of its previous photo', async () => {
  const { retakePage, readTexts } = await createPaper([LAYOUT]);
  await retakePage();
  expect(await readTexts()).toEqual([]);
});

test('a failed second conversion can be cancelled to keep the first', async () => {
  const { workspace, pageId, convertPaper, waitForStatuses, readTexts } = await createPaper([
    LAYOUT,
  ]);
  await convertPaper('keep');
  server.endJobs({ state: 'failed', errorCode: 'timeout' });
  await waitForStatuses('failed');
  await cancelConversion(workspace, pageId);
  await waitForStatuses('done');
  expect(await readTexts()).toEqual(['First', 'Second']);
});

test('saving one paragraph keeps the stored version of the others', async () => {
  const { workspace, pageId, readTexts } = await createPaper([LAYOUT]);
  await saveParagraphs(workspace, pageId, { first: createParagraph('One', 'first') });
  await saveParagraphs(workspace, pageId, { second: createParagraph('Two', 'second') });
  expect(await readTexts()).toEqual(['One', 'Two']);
});

test('an edit that makes the layout too large to sync is refused', async () => {
  const { workspace, pageId } = await createPaper([LAYOUT]);
  const first = createParagraph('题'.repeat(400_000), 'first');
  await expect(saveParagraphs(workspace, pageId, { first })).rejects.toThrow('over 1000000');
});

test('an export converts the missing pages and keeps the page order', async () => {
  const { buildDocx, waitForStatuses } = await createPaper([null, LAYOUT]);
  const docx = buildDocx();
  await waitForStatuses('processing', 'done');
  server.finishJobs();
  await waitForStatuses('done', 'done');
  await docx;
  expect(server.exportedPages.map(listTexts)).toEqual([['Recognised text'], ['First', 'Second']]);
});

test('an export leaves out a page without text', async () => {
  const { buildDocx, waitForStatuses } = await createPaper([null, LAYOUT]);
  const docx = buildDocx();
  await waitForStatuses('processing', 'done');
  server.endJobs({ state: 'failed', errorCode: 'no_text' });
  await waitForStatuses('noText', 'done');
  await docx;
  expect(server.exportedPages.map(listTexts)).toEqual([['First', 'Second']]);
});

test('an export names the page whose conversion failed', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  server.refuseNextSubmission(500, 'internal_error');
  const { buildDocx } = await createPaper([LAYOUT, null]);
  await expect(buildDocx()).rejects.toEqual(new WordExportError(2));
});

test('an export does not wait for a conversion while offline', async () => {
  server.isReachable = false;
  await expect((await createPaper([null])).buildDocx()).rejects.toBeInstanceOf(NetworkError);
});

test('an export does not wait for a conversion with an expired session', async () => {
  server.refuseNextSubmission(401, 'unauthorized');
  await expect((await createPaper([null])).buildDocx()).rejects.toMatchObject({
    reason: 'unauthorized',
  });
});

test('an export does not wait for the hourly limit of pages to end', async () => {
  server.refuseNextSubmission(429, 'rate_limited', 3000);
  await expect((await createPaper([null])).buildDocx()).rejects.toMatchObject({
    reason: 'rateLimited',
  });
});

test('a cancelled export stops waiting', async () => {
  await expect((await createPaper([null])).buildDocx(AbortSignal.abort())).rejects.toThrow(
    'cancelled',
  );
});
