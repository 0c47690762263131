import { Device, syncInOrder } from '@testing/devices';
import { createTestImage } from '@testing/images';
import { startTestServer } from '@testing/server';
import {
  addAttempt,
  addFolder,
  addMistake,
  addPaper,
  addTag,
  addTouchUp,
  dumpRows,
  listLiveRows,
  listTitles,
  readImage,
  renamePaper,
  STROKE,
  waitForLaterTimestamp,
  type TestPaper,
} from '@testing/syncedRows';
import { waitUntil } from '@testing/waitUntil';
import { addMinutes } from 'date-fns/addMinutes';

import type { RemoteJob } from '@/api/jobs';
import { deleteAttempt } from '@/database/attemptRepository';
import { deleteMistakes, updateMistake } from '@/database/mistakeRepository';
import { updatePage } from '@/database/pageRepository';
import { papers, pendingBlanks } from '@/database/schema';

import type { JobConsumer } from '../jobs/jobConsumer';
import { getMistakeCounts } from '../mistakes/mistakes';
import { pendingBlankConsumer } from '../mistakes/pendingBlankConsumer';
import { countMistakesByTag, deleteTag } from '../mistakes/tags';
import { erasedPageConsumer } from '../pages/erasedPageConsumer';
import { listPages } from '../pages/pages';
import { deleteFolder } from '../papers/folders';
import { deletePapers, movePapers } from '../papers/papers';

const server = startTestServer();

let phone: Device;
let tablet: Device;
let paper: TestPaper;

beforeEach(async () => {
  [phone, tablet] = await Device.openPair(server);
  paper = await addPaper(phone, 'Algebra');
  await syncInOrder(phone, tablet);
});

/** Renames the paper on a device whose clock shows `time`. */
function renameAt(device: Device, title: string, time: Date): Promise<void> {
  return device.write(async (transaction) => {
    await transaction.update(papers).set({ title, updatedAt: time.toISOString() });
  });
}

function saveNote(device: Device, mistakeId: string): Promise<void> {
  return device.write((transaction) => updateMistake(transaction, mistakeId, { note: 'Signs!' }));
}

async function addSyncedMistake(): Promise<string> {
  const mistakeId = await addMistake(phone);
  await syncInOrder(phone, tablet);
  return mistakeId;
}

async function expectTitlesOnBoth(expected: string[]): Promise<void> {
  expect([await listTitles(phone), await listTitles(tablet)]).toEqual([expected, expected]);
}

describe('edits of one row', () => {
  beforeEach(async () => {
    await renamePaper(phone, paper.paperId, 'Older');
    await waitForLaterTimestamp();
    await renamePaper(tablet, paper.paperId, 'Newer');
  });

  test('the newest wins when it syncs first', async () => {
    await syncInOrder(tablet, phone, tablet);
    await expectTitlesOnBoth(['Newer']);
  });

  test('the newest wins when it syncs last', async () => {
    await syncInOrder(phone, tablet, phone);
    await expectTitlesOnBoth(['Newer']);
  });

  test('the newest wins when it arrives between the pull and the push of the other', async () => {
    await phone.sync(async (route, send) => {
      if (route === 'PUT /sync') await tablet.sync();
      return send();
    });
    await expectTitlesOnBoth(['Newer']);
  });
});

describe('clocks', () => {
  test('edits at the same time end equal on both devices', async () => {
    const time = addMinutes(new Date(), 1);
    await renameAt(phone, 'A', time);
    await renameAt(tablet, 'B', time);
    await syncInOrder(phone, tablet, phone);
    await expectTitlesOnBoth(['B']);
  });

  test('an edit replaces the version that it saw, although its clock is behind', async () => {
    await renameAt(phone, 'Fast clock', addMinutes(new Date(), 4));
    await syncInOrder(phone, tablet);
    await renamePaper(tablet, paper.paperId, 'Slow clock');
    await syncInOrder(tablet, phone);
    await expectTitlesOnBoth(['Slow clock']);
  });

  test('a version from the far future does not beat a later edit', async () => {
    await renameAt(phone, 'Next year', addMinutes(new Date(), 525_600));
    await phone.sync();
    await renamePaper(tablet, paper.paperId, 'Later');
    await syncInOrder(tablet, phone);
    await expectTitlesOnBoth(['Later']);
  });
});

describe('separate rows', () => {
  test('a late result does not overwrite touch-ups', async () => {
    await addTouchUp(tablet, paper);
    await waitForLaterTimestamp();
    await phone.write((transaction) => updatePage(transaction, paper.pageId, { status: 'done' }));
    await syncInOrder(tablet, phone);
    expect(await listPages(phone.workspace, paper.paperId)).toMatchObject([{ strokes: [STROKE] }]);
  });

  test('practice on two devices adds up, and a note does not undo it', async () => {
    const mistakeId = await addSyncedMistake();
    for (const device of [phone, phone, tablet]) await addAttempt(device, mistakeId);
    await saveNote(tablet, mistakeId);
    await syncInOrder(phone, tablet, phone);
    expect(await getMistakeCounts(phone.workspace)).toEqual({ total: 1, mastered: 1 });
  });
});

describe('the job queue', () => {
  const job: RemoteJob = {
    id: 'job',
    kind: 'erase',
    state: 'done',
    resultKey: 'result.jpg',
    layoutKey: null,
    errorCode: null,
    spots: [],
  };

  beforeEach(async () => {
    await phone.write((transaction) =>
      updatePage(transaction, paper.pageId, { status: 'pending', processedHash: null }),
    );
    await syncInOrder(phone, tablet);
  });

  /** Gives the page a new original on the tablet, and returns its hash. */
  async function retakePage(): Promise<string> {
    const originalHash = await tablet.workspace.images.put(createTestImage([], 'gray'));
    await tablet.write((transaction) => updatePage(transaction, paper.pageId, { originalHash }));
    await waitForLaterTimestamp();
    return originalHash;
  }

  function storeResult(consumer: JobConsumer): Promise<void> {
    const result = { job, bytes: createTestImage() };
    return consumer.storeResult(phone.workspace, paper.originalHash, result);
  }

  test('a result reaches the other device', async () => {
    await storeResult(erasedPageConsumer);
    await syncInOrder(phone, tablet);
    expect(await listLiveRows(tablet, 'pages')).toMatchObject([{ status: 'done' }]);
  });

  test('a status does not overwrite an earlier retake that has not synced yet', async () => {
    const originalHash = await retakePage();
    await phone.write((transaction) =>
      erasedPageConsumer.storeStatus!(transaction, paper.originalHash, 'failed'),
    );
    await syncInOrder(phone, tablet);
    expect(await listLiveRows(tablet, 'pages')).toMatchObject([{ originalHash }]);
  });

  test('a result does not overwrite an earlier retake that has not synced yet', async () => {
    const originalHash = await retakePage();
    await storeResult(erasedPageConsumer);
    await syncInOrder(phone, tablet);
    expect(await listLiveRows(tablet, 'pages')).toMatchObject([{ originalHash }]);
  });

  test('a blank does not overwrite an earlier note that has not synced yet', async () => {
    const mistakeId = await addMistake(phone);
    await phone.write(async (transaction) => {
      await updateMistake(transaction, mistakeId, { blankHash: null });
      const region = { x: 0, y: 0, width: 1, height: 1 };
      await transaction
        .insert(pendingBlanks)
        .values({ mistakeId, imageHash: paper.originalHash, region });
    });
    await syncInOrder(phone, tablet);
    await saveNote(tablet, mistakeId);
    await waitForLaterTimestamp();
    await storeResult(pendingBlankConsumer);
    await syncInOrder(phone, tablet);
    expect(await listLiveRows(tablet, 'mistakes')).toMatchObject([{ note: 'Signs!' }]);
  });
});

describe('folders and tags', () => {
  test('folders with equal names are merged, with the papers of both', async () => {
    await addPaper(phone, 'First', { folderId: await addFolder(phone, 'Mid-terms') });
    await addPaper(tablet, 'Second', { folderId: await addFolder(tablet, 'MID-TERMS') });
    await syncInOrder(phone, tablet, phone);

    const folders = await listLiveRows(phone, 'folders');
    const filedPapers = (await listLiveRows(phone, 'papers')).filter(
      (row) => row.folderId === folders[0]?.id,
    );
    expect([folders.length, filedPapers.length]).toEqual([1, 2]);
  });

  test('tags with equal names are merged, with the mistakes of both', async () => {
    for (const device of [phone, tablet]) await addMistake(device, [await addTag(device, 'Signs')]);
    await syncInOrder(phone, tablet, phone);

    const tagIds = (await listLiveRows(phone, 'tags')).map(({ id }) => id);
    expect(tagIds).toHaveLength(1);
    expect(await listLiveRows(phone, 'mistakes')).toMatchObject([{ tagIds }, { tagIds }]);
  });

  test('a new tag with the name of a deleted one does not get its mistakes', async () => {
    const deletedTagId = await addTag(phone, 'Signs');
    await addMistake(phone, [deletedTagId]);
    await deleteTag(phone.workspace, deletedTagId);
    const newTagId = await addTag(phone, 'Signs');
    await phone.sync();
    expect(await countMistakesByTag(phone.workspace)).not.toHaveProperty(newTagId);
  });

  test('a paper whose folder another device deleted is Unfiled', async () => {
    const folderId = await addFolder(phone, 'Mid-terms');
    await syncInOrder(phone, tablet);
    await deleteFolder(phone.workspace, folderId);
    await addPaper(tablet, 'Geometry', { folderId });
    await syncInOrder(phone, tablet, phone);
    expect(await listLiveRows(phone, 'papers')).toMatchObject([
      { folderId: null },
      { folderId: null },
    ]);
  });

  test('deleting a folder does not revive a paper that another device deleted', async () => {
    const folderId = await addFolder(phone, 'Mid-terms');
    await movePapers(phone.workspace, { paperIds: [paper.paperId], folderId });
    await syncInOrder(phone, tablet);
    await deletePapers(tablet.workspace, [paper.paperId]);
    await waitForLaterTimestamp();
    await deleteFolder(phone.workspace, folderId);
    await syncInOrder(phone, tablet, phone);
    await expectTitlesOnBoth([]);
  });

  test('a repair does not beat an earlier edit that has not synced yet', async () => {
    const folderId = await addFolder(phone, 'Mid-terms');
    await syncInOrder(phone, tablet);
    const { paperId } = await addPaper(tablet, 'Geometry', { folderId });
    await tablet.sync();
    await renamePaper(tablet, paperId, 'Renamed');
    await deleteFolder(phone.workspace, folderId);
    await syncInOrder(phone, tablet, phone);
    await expectTitlesOnBoth(['Algebra', 'Renamed']);
  });
});

describe('deletion', () => {
  test('a deletion reaches the other device', async () => {
    await deletePapers(phone.workspace, [paper.paperId]);
    await syncInOrder(phone, tablet);
    await expectTitlesOnBoth([]);
  });

  test('a paper edited after its deletion keeps its pages and touch-ups', async () => {
    await addTouchUp(phone, paper);
    await deletePapers(phone.workspace, [paper.paperId]);
    await phone.sync();
    await renamePaper(tablet, paper.paperId, 'Still needed');
    await syncInOrder(tablet, phone);
    expect(await listPages(phone.workspace, paper.paperId)).toMatchObject([{ strokes: [STROKE] }]);
  });

  test('a mistake edited after its deletion keeps the attempts that were not undone', async () => {
    const mistakeId = await addSyncedMistake();
    const keptId = await addAttempt(phone, mistakeId);
    const undoneId = await addAttempt(phone, mistakeId);
    await phone.write((transaction) => deleteAttempt(transaction, undoneId));
    await waitForLaterTimestamp();
    await phone.write((transaction) => deleteMistakes(transaction, [mistakeId]));
    await phone.sync();
    await saveNote(tablet, mistakeId);
    await syncInOrder(tablet, phone, tablet);
    expect(await listLiveRows(tablet, 'attempts')).toMatchObject([{ id: keptId }]);
  });
});

describe('a device that was away during a purge', () => {
  /** A recovered row needs its images on the device, because the server has purged them. */
  function downloadImages(expectedCount: number): Promise<void> {
    return tablet.runOnline(async () => {
      await tablet.state.sync.syncNow();
      await waitUntil(async () =>
        expect(await tablet.workspace.images.list()).toHaveLength(expectedCount),
      );
    });
  }

  beforeEach(() => downloadImages(3));

  async function purgePaper(): Promise<void> {
    await deletePapers(phone.workspace, [paper.paperId]);
    await phone.sync();
    await phone.advanceServerDays(31);
  }

  test('revives nothing', async () => {
    await purgePaper();
    await syncInOrder(tablet, phone);
    expect(Object.values(await dumpRows(tablet)).flat()).toEqual([]);
    await expectTitlesOnBoth([]);
  });

  test('turns its unsynced edit into a new paper, with its images', async () => {
    await renamePaper(tablet, paper.paperId, 'Edited while away');
    await purgePaper();
    await syncInOrder(tablet, phone);

    await expectTitlesOnBoth(['Edited while away']);
    const [recovered] = await listLiveRows(phone, 'papers');
    const [page] = await listPages(phone.workspace, recovered!.id);
    expect(recovered!.id).not.toBe(paper.paperId);
    expect(await readImage(phone, page!.originalHash)).toBe('Algebra original');
  });

  test('keeps a paper whose only unsynced edit is a touch-up', async () => {
    await addTouchUp(tablet, paper);
    await purgePaper();
    await syncInOrder(tablet, phone);
    const [recovered] = await listLiveRows(phone, 'papers');
    expect(await listPages(phone.workspace, recovered!.id)).toMatchObject([{ strokes: [STROKE] }]);
  });

  test('turns its unsynced note into a new mistake, with its attempts', async () => {
    const mistakeId = await addSyncedMistake();
    await downloadImages(5);
    await addAttempt(tablet, mistakeId);
    await saveNote(tablet, mistakeId);
    await phone.write((transaction) => deleteMistakes(transaction, [mistakeId]));
    await phone.sync();
    await phone.advanceServerDays(31);
    await syncInOrder(tablet, phone);

    const [recovered] = await listLiveRows(phone, 'mistakes');
    expect(recovered?.note).toBe('Signs!');
    expect(await listLiveRows(phone, 'attempts')).toMatchObject([{ mistakeId: recovered?.id }]);
  });
});
