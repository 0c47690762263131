import { seedPaper } from '@dev/controls/pageControls';
import { seedFolder } from '@dev/controls/paperControls';
import { createTestImage } from '@testing/images';
import { openTestSession } from '@testing/session';
import { addDays } from 'date-fns/addDays';

import type { Account } from '@/api/account';
import { saveAccountProfile } from '@/database/accountRepository';
import { findOrCreateFolder } from '@/database/folderRepository';
import type { NewPaper } from '@/database/paperWriter';
import { folders, pages, papers } from '@/database/schema';

import { purgeDeletedRows } from '../cleanup/purge';
import { deleteUnusedImages } from '../cleanup/unusedImages';
import type { Workspace } from '../workspace';
import { deleteFolder, listFolders, listFolderSummaries, saveFolder } from './folders';
import {
  deletePapers,
  findPaper,
  getPaperTotals,
  listPapers,
  movePapers,
  updatePaper,
  type PaperFilter,
} from './papers';

let workspace: Workspace;

beforeEach(async () => {
  ({ workspace } = await openTestSession());
});

async function addPaper(paper: Partial<NewPaper> = {}): Promise<string> {
  const image = createTestImage();
  return (await seedPaper({ workspace }, paper, [{ original: image, processed: image }])).paperId;
}

async function listTitles(filter: PaperFilter = {}): Promise<string[]> {
  return (await listPapers(workspace, filter, 100)).papers.map(({ title }) => title);
}

describe('listPapers', () => {
  test('returns the newest paper first', async () => {
    await addPaper({ title: 'First' });
    await addPaper({ title: 'Second' });
    expect(await listTitles()).toEqual(['Second', 'First']);
  });

  test('filters by subject', async () => {
    await addPaper({ title: 'Algebra', subject: 'math' });
    await addPaper({ title: 'Optics', subject: 'physics' });
    expect(await listTitles({ subject: 'physics' })).toEqual(['Optics']);
  });

  test.each([
    ['ALGEBRA', ['Algebra']],
    ['期中', ['数学期中试卷']],
    ['_', []],
  ])('search for %j finds %j', async (search, expected) => {
    await addPaper({ title: 'Algebra' });
    await addPaper({ title: '数学期中试卷' });
    expect(await listTitles({ search })).toEqual(expected);
  });

  test.each([{}, { search: 'quiz' }])(
    'counts the matches past the limit for %j',
    async (filter) => {
      await addPaper({ title: 'Quiz 1' });
      await addPaper({ title: 'Quiz 2' });
      expect(await listPapers(workspace, filter, 1)).toMatchObject({
        matchCount: 2,
        papers: [{ title: 'Quiz 2' }],
      });
    },
  );

  test('a paper whose folder another device deleted is in Unfiled', async () => {
    await addPaper({ title: 'Orphan', folderId: await seedFolder({ workspace }, 'Tests') });
    await workspace.database.write((transaction) =>
      transaction.update(folders).set({ deleted: true }),
    );
    expect(await listTitles({ folderId: null })).toEqual(['Orphan']);
  });

  test('counts the pages that are not erased yet', async () => {
    const image = createTestImage();
    const { paperId } = await seedPaper({ workspace }, {}, [
      { original: image, processed: image },
      { original: createTestImage([], 'beige') },
    ]);
    expect(await findPaper(workspace, paperId)).toMatchObject({
      unfinishedPageCount: 1,
      failedPageCount: 0,
    });
  });
});

test('getPaperTotals orders the subjects by their paper count', async () => {
  await addPaper({ subject: 'math' });
  await addPaper({ subject: 'physics' });
  await addPaper({ subject: 'physics' });
  expect(await getPaperTotals(workspace)).toEqual({ paperCount: 3, subjects: ['physics', 'math'] });
});

describe('updatePaper', () => {
  test('stores the trimmed title', async () => {
    await updatePaper(workspace, { paperId: await addPaper(), title: '  Final  ' });
    expect(await listTitles()).toEqual(['Final']);
  });

  test('rejects a title of 81 characters', async () => {
    const update = updatePaper(workspace, { paperId: await addPaper(), title: 'x'.repeat(81) });
    await expect(update).rejects.toMatchObject({ problem: 'tooLong', maxLength: 80 });
  });
});

describe('folders', () => {
  test.each([
    ['   ', 'empty'],
    ['x'.repeat(41), 'tooLong'],
    [' ＵＮＩＴ tests', 'duplicate'],
    ['unfiled', 'duplicate'],
  ])('the name %j is rejected as %s', async (name, problem) => {
    await seedFolder({ workspace }, 'Unit tests');
    const saving = saveFolder(workspace, { name, subject: null, reservedNames: ['Unfiled'] });
    await expect(saving).rejects.toMatchObject({ problem });
  });

  test('a folder can be renamed to another case of its own name', async () => {
    const folderId = await seedFolder({ workspace }, 'tests');
    await saveFolder(workspace, { folderId, name: 'Tests', subject: null });
    expect(await listFolders(workspace)).toEqual([{ id: folderId, name: 'Tests', subject: null }]);
  });

  test('the name of a deleted folder can be used again', async () => {
    await deleteFolder(workspace, await seedFolder({ workspace }, 'Tests'));
    await seedFolder({ workspace }, 'Tests');
    expect(await listFolders(workspace)).toMatchObject([{ name: 'Tests' }]);
  });

  test('deleting a folder moves its papers to Unfiled', async () => {
    const folderId = await seedFolder({ workspace }, 'Tests');
    await addPaper({ folderId });
    await deleteFolder(workspace, folderId);
    expect(await workspace.database.reader.select().from(papers)).toMatchObject([
      { folderId: null, deleted: false },
    ]);
  });

  test('movePapers moves only the given papers', async () => {
    const folderId = await seedFolder({ workspace }, 'Tests');
    await addPaper({ title: 'Unmoved' });
    await movePapers(workspace, { paperIds: [await addPaper({ title: 'Moved' })], folderId });
    expect(await listTitles({ folderId })).toEqual(['Moved']);
  });

  test('a summary counts every paper and previews two', async () => {
    const folderId = await seedFolder({ workspace }, 'Tests');
    for (const title of ['A', 'B', 'C']) await addPaper({ title, folderId });
    const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect(await listFolderSummaries(workspace)).toMatchObject([
      { folder: { name: 'Tests' }, paperCount: 3, thumbnailHashes: [hash, hash] },
      { folder: null, paperCount: 0, thumbnailHashes: [] },
    ]);
  });

  test('a subject filter keeps the folders with that subject or with its papers', async () => {
    await seedFolder({ workspace }, 'Algebra', 'math');
    await seedFolder({ workspace }, 'Optics', 'physics');
    await addPaper({ subject: 'math', folderId: await seedFolder({ workspace }, 'Mixed') });
    const summaries = await listFolderSummaries(workspace, 'math');
    expect(summaries.map(({ folder }) => folder?.name)).toEqual(['Algebra', 'Mixed']);
  });

  test('findOrCreateFolder reuses a folder that has any of the names', async () => {
    const folderId = await seedFolder({ workspace }, '已下载');
    const foundId = await workspace.database.write((transaction) =>
      findOrCreateFolder(transaction, ['Downloaded', '已下载']),
    );
    expect(foundId).toBe(folderId);
  });
});

describe('deletion', () => {
  beforeEach(async () => deletePapers(workspace, [await addPaper()]));

  async function countPaperRowsAfterPurge(dayCount: number): Promise<number> {
    await purgeDeletedRows(workspace, addDays(Date.now(), dayCount));
    return (await workspace.database.reader.select().from(papers)).length;
  }

  test('a deleted paper is not listed', async () => {
    expect(await listTitles()).toEqual([]);
  });

  test('the pages of a deleted paper are marked as deleted', async () => {
    expect(await workspace.database.reader.select().from(pages)).toMatchObject([{ deleted: true }]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])('a purge after %i days leaves %i rows', async (dayCount, expected) => {
    expect(await countPaperRowsAfterPurge(dayCount)).toBe(expected);
  });

  test('a purge keeps an account’s deletion that has not synced', async () => {
    const account = { id: 'account-1' } as Account;
    await workspace.database.write((transaction) => saveAccountProfile(transaction, account));
    expect(await countPaperRowsAfterPurge(31)).toBe(1);
  });

  test('a purge keeps a paper that is not deleted', async () => {
    await addPaper();
    expect(await countPaperRowsAfterPurge(31)).toBe(1);
  });

  test('the images of a purged paper are removed', async () => {
    await countPaperRowsAfterPurge(31);
    await deleteUnusedImages(workspace, addDays(Date.now(), 31));
    expect(await workspace.images.list()).toEqual([]);
  });
});
