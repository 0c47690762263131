import { listReferencedImageHashes } from '@/database/imageReferences';
import { jobs, papers, pendingBlanks } from '@/database/schema';
import { saveStrokes } from '@/database/touchUpRepository';
import type { Workspace } from '@/services/workspace';

import { purgeDeletedRows } from '../cleanup/purge';
import { deleteUnusedImages } from '../cleanup/unusedImages';
import { listMistakes, seedMistakes } from '@dev/controls/mistakeControls';
import { seedPaper } from '@dev/controls/pageControls';
import { seedDraft } from '@dev/controls/scanControls';
import type { FakePlatform } from '@dev/fakes/fakePlatform';
import { FakeJobServer } from '@testing/fakeJobServer';
import { getBrightness } from '@testing/images';
import {
  createMarkedPage,
  getMistake,
  HANDWRITING_POINT,
  PRINT_POINT,
  seedPendingMistake,
  TEST_REGION,
} from '@testing/mistakes';
import { openTestSession } from '@testing/session';
import { waitUntil } from '@testing/waitUntil';
import { deletePapers } from '../papers/papers';
import { countDraftPhotos } from '../scans/draft';
import { createMistakes, loadDraftSource, loadPaperSource, type MarkedQuestion } from './capture';
import { deleteMistakes, requestBlank } from './mistakes';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const QUESTION: MarkedQuestion = {
  pageIndex: 0,
  region: TEST_REGION,
  details: { subject: 'math', tagIds: [], answerText: '', note: '' },
};

let workspace: Workspace;
let platform: FakePlatform;
let server: FakeJobServer;

beforeEach(async () => {
  server = new FakeJobServer();
  ({ workspace, platform } = await openTestSession());
});

afterEach(() => jest.restoreAllMocks());

/** Returns whether the image has ink at the print and at the handwriting of the marked page. */
async function detectInk(hash: string | null): Promise<{ print: boolean; handwriting: boolean }> {
  const bytes = await workspace.images.read(hash!);
  return {
    print: getBrightness(bytes, PRINT_POINT) < 128,
    handwriting: getBrightness(bytes, HANDWRITING_POINT) < 128,
  };
}

async function saveDraftQuestions(questions: MarkedQuestion[]): Promise<string[]> {
  await seedDraft({ workspace }, [createMarkedPage().original], { mode: 'mistake' });
  return createMistakes(workspace, await loadDraftSource(workspace), questions);
}

function waitForStatus(id: string, status: string): Promise<void> {
  return waitUntil(async () => {
    workspace.jobs.resume();
    expect((await getMistake(workspace, id)).status).toBe(status);
  });
}

async function finishErasing(id: string): Promise<void> {
  await waitForStatus(id, 'processing');
  server.finishJobs();
  await waitForStatus(id, 'done');
}

describe('from a paper', () => {
  test('the two crops show the same region with and without handwriting', async () => {
    const { mistakeIds } = await seedMistakes({ workspace }, createMarkedPage(), [
      { region: TEST_REGION },
    ]);
    const mistake = await getMistake(workspace, mistakeIds[0]!);
    expect(mistake).toMatchObject({ width: 100, height: 60 });
    expect(await detectInk(mistake.originalHash)).toEqual({ print: true, handwriting: true });
    expect(await detectInk(mistake.blankHash)).toEqual({ print: true, handwriting: false });
  });

  test('the blank includes the touch-ups of its page', async () => {
    const { paperId, pageIds } = await seedPaper({ workspace }, {}, [createMarkedPage()]);
    const { originalHash } = (await loadPaperSource(workspace, paperId)).pages[0]!;
    const points = [
      { x: 0, y: 41 / 297 },
      { x: 1, y: 41 / 297 },
    ];
    await workspace.database.write((transaction) =>
      saveStrokes(transaction, pageIds[0]!, originalHash, [{ tool: 'erase', width: 0.1, points }]),
    );
    const [id] = await createMistakes(workspace, await loadPaperSource(workspace, paperId), [
      QUESTION,
    ]);
    expect((await detectInk((await getMistake(workspace, id!)).blankHash)).print).toBe(false);
  });

  test.each(['notes', 'word'] as const)(
    'a %s page, which keeps its handwriting, is not used as a blank',
    async (mode) => {
      const { original } = createMarkedPage();
      const { paperId } = await seedPaper({ workspace }, { mode }, [
        { original, processed: original },
      ]);
      const [id] = await createMistakes(workspace, await loadPaperSource(workspace, paperId), [
        QUESTION,
      ]);
      expect(await getMistake(workspace, id!)).toMatchObject({
        blankHash: null,
        hasLocalJob: true,
      });
    },
  );

  test('questions are listed in the order of their numbers, across pages', async () => {
    const { paperId } = await seedPaper({ workspace }, {}, [
      createMarkedPage(),
      createMarkedPage(),
    ]);
    const questions = [1, 0, 1].map((pageIndex, index) => ({
      ...QUESTION,
      pageIndex,
      details: { ...QUESTION.details, note: `Box ${index + 1}` },
    }));
    await createMistakes(workspace, await loadPaperSource(workspace, paperId), questions);
    expect((await listMistakes({ workspace })).map(({ note }) => note)).toEqual([
      'Box 1',
      'Box 2',
      'Box 3',
    ]);
  });

  test('a mistake keeps both crops after its paper is purged', async () => {
    const { paperId, mistakeIds } = await seedMistakes({ workspace }, createMarkedPage(), [
      { region: TEST_REGION },
    ]);
    await deletePapers(workspace, [paperId]);
    await purgeDeletedRows(workspace, new Date(Date.now() + YEAR_MS));
    await deleteUnusedImages(workspace, new Date(Date.now() + YEAR_MS));
    const { originalHash, blankHash } = await getMistake(workspace, mistakeIds[0]!);
    const storedHashes = await workspace.images.list();
    expect(storedHashes.sort()).toEqual([originalHash, blankHash].sort());
  });

  test('a pending blank arrives after its paper is deleted', async () => {
    const page = { original: createMarkedPage().original };
    const { paperId, mistakeIds } = await seedMistakes({ workspace }, page, [
      { region: TEST_REGION },
    ]);
    await deletePapers(workspace, [paperId]);
    await finishErasing(mistakeIds[0]!);
    expect(
      (await detectInk((await getMistake(workspace, mistakeIds[0]!)).blankHash)).handwriting,
    ).toBe(false);
  });
});

describe('from the scan draft', () => {
  test('saving replaces the draft and creates no paper', async () => {
    await saveDraftQuestions([QUESTION]);
    expect(await countDraftPhotos(workspace)).toBe(0);
    expect(await workspace.database.reader.select().from(papers)).toEqual([]);
  });

  test('a failed save keeps the draft', async () => {
    await seedDraft({ workspace }, [createMarkedPage().original], { mode: 'mistake' });
    const source = await loadDraftSource(workspace);
    platform.documents.isFull = true;
    await expect(createMistakes(workspace, source, [QUESTION])).rejects.toThrow();
    expect(await countDraftPhotos(workspace)).toBe(1);
  });

  test('two questions of one page share one upload', async () => {
    const [firstId, secondId] = await saveDraftQuestions([QUESTION, QUESTION]);
    await finishErasing(firstId!);
    expect((await getMistake(workspace, secondId!)).status).toBe('done');
    expect(server.submittedKeys).toHaveLength(1);
  });

  test('the page image is released once the blank is cut', async () => {
    const [id] = await saveDraftQuestions([QUESTION]);
    await finishErasing(id!);
    await waitUntil(async () => {
      expect((await listReferencedImageHashes(workspace.database.reader)).size).toBe(2);
    });
  });

  test('the page of a mistake deleted while offline is never uploaded', async () => {
    server.isReachable = false;
    await deleteMistakes(workspace, await saveDraftQuestions([QUESTION]));
    await waitUntil(async () => {
      workspace.jobs.resume();
      expect(await workspace.database.reader.select().from(jobs)).toEqual([]);
    });
  });
});

describe('requestBlank', () => {
  test('submits a failed page again', async () => {
    const id = await seedPendingMistake(workspace);
    await waitForStatus(id, 'processing');
    server.endJobs({ state: 'failed', errorCode: 'timeout' });
    await waitForStatus(id, 'failed');
    await requestBlank(workspace, await getMistake(workspace, id));
    await finishErasing(id);
    expect(server.submittedKeys).toHaveLength(2);
  });

  test('erases the answered crop on a device that lacks the page', async () => {
    server.isReachable = false;
    const [id] = await saveDraftQuestions([QUESTION]);
    await workspace.database.write(async (transaction) => {
      await transaction.delete(pendingBlanks);
      await transaction.delete(jobs);
    });
    const mistake = await getMistake(workspace, id!);
    await requestBlank(workspace, mistake);
    expect(await workspace.database.reader.select().from(jobs)).toMatchObject([
      { imageHash: mistake.originalHash },
    ]);
  });
});
