import { EMPTY_FILTER, TAG_COLORS } from '@/domain/mistake';
import type { Workspace } from '@/services/workspace';

import { listMistakes, seedMistakes } from '@dev/controls/mistakeControls';
import { createSmallPage, getMistake, seedMistake, seedNotebook } from '@testing/mistakes';
import { openTestSession } from '@testing/session';
import { deletePapers } from '../papers/papers';
import {
  deleteMistakes,
  findSourcePaper,
  getMistakeCounts,
  getPaperMistakeSummary,
  loadNotebook,
  updateMistakeDetails,
  type NotebookQuery,
} from './mistakes';
import { countMistakesByTag, deleteTag, listTags, saveTag } from './tags';

const RIGHT = { correct: true };
let workspace: Workspace;

beforeEach(async () => {
  ({ workspace } = await openTestSession());
});

async function getTagId(name: string): Promise<string> {
  return (await listTags(workspace)).find((tag) => tag.name === name)!.id;
}

describe('loadNotebook', () => {
  /** Returns each section as "subject loaded/total", and whether there is more. */
  async function describeNotebook(query: Partial<NotebookQuery>): Promise<[string[], boolean]> {
    const subjects = ['english', 'math', 'math', 'chinese'] as const;
    await seedNotebook(
      workspace,
      subjects.map((subject) => ({ subject })),
    );
    const { sections, hasMore } = await loadNotebook(workspace, {
      filter: EMPTY_FILTER,
      collapsedSubjects: [],
      limit: 10,
      ...query,
    });
    return [
      sections.map(({ subject, mistakes, count }) => `${subject} ${mistakes.length}/${count}`),
      hasMore,
    ];
  }

  test('groups by subject in the order of the curriculum', async () => {
    expect(await describeNotebook({})).toEqual([['chinese 1/1', 'math 2/2', 'english 1/1'], false]);
  });

  test('ends with the section in which the limit is reached', async () => {
    expect(await describeNotebook({ limit: 2 })).toEqual([['chinese 1/1', 'math 1/2'], true]);
  });

  test('does not spend the limit on a collapsed section', async () => {
    expect(await describeNotebook({ limit: 2, collapsedSubjects: ['math'] })).toEqual([
      ['chinese 1/1', 'math 0/2', 'english 1/1'],
      false,
    ]);
  });
});

describe('filters', () => {
  test('several tags match a mistake that has any of them', async () => {
    const [first, second] = await seedNotebook(workspace, [
      { tagNames: ['A'] },
      { tagNames: ['B', 'C'] },
      { tagNames: ['C'] },
    ]);
    const tagIds = [await getTagId('A'), await getTagId('B')];
    const mistakes = await listMistakes({ workspace }, { tagIds, mastery: null });
    expect(mistakes.map(({ id }) => id)).toEqual([first, second]);
  });

  test('a tag and a mastery state must both match', async () => {
    const [id] = await seedNotebook(workspace, [
      { tagNames: ['A'] },
      { tagNames: ['A'], attempts: [RIGHT] },
      {},
    ]);
    const mistakes = await listMistakes(
      { workspace },
      { tagIds: [await getTagId('A')], mastery: 'new' },
    );
    expect(mistakes.map((mistake) => mistake.id)).toEqual([id]);
  });
});

describe('mistakes', () => {
  test('a deleted mistake is not counted', async () => {
    const [id] = await seedNotebook(workspace, [{}, {}, { attempts: [RIGHT, RIGHT, RIGHT] }]);
    await deleteMistakes(workspace, [id!]);
    expect(await getMistakeCounts(workspace)).toEqual({ total: 2, mastered: 1 });
  });

  test('text is trimmed, and blank text is stored as null', async () => {
    const id = await seedMistake(workspace, { note: 'Old note' });
    await updateMistakeDetails(workspace, id, {
      subject: 'math',
      tagIds: [],
      answerText: " x'); -- ",
      note: ' \n',
    });
    expect(await getMistake(workspace, id)).toMatchObject({ answerText: "x'); --", note: null });
  });

  test('a mistake has no source once its paper is deleted', async () => {
    const { paperId, mistakeIds } = await seedMistakes({ workspace }, createSmallPage(), [{}]);
    await deletePapers(workspace, [paperId]);
    expect(await findSourcePaper(workspace, mistakeIds[0]!)).toBeNull();
  });

  test("a paper's summary names each tag of its own mistakes once", async () => {
    await seedMistake(workspace, { tagNames: ['Other paper'] });
    const { paperId } = await seedMistakes({ workspace }, createSmallPage(), [
      { tagNames: ['A'] },
      { tagNames: ['A'] },
    ]);
    expect(await getPaperMistakeSummary(workspace, paperId)).toMatchObject({
      count: 2,
      tags: [{ name: 'A' }],
    });
  });
});

describe('tags', () => {
  test.each([
    ['  ', 'empty'],
    ['错'.repeat(21), 'tooLong'],
    [' CARELESS ', 'duplicate'],
  ])('the name "%s" is refused as %s', async (name, problem) => {
    await saveTag(workspace, { name: 'Careless', color: TAG_COLORS.red });
    await expect(saveTag(workspace, { name, color: TAG_COLORS.red })).rejects.toMatchObject({
      problem,
    });
  });

  test('a tag can be recoloured under its own name', async () => {
    const id = await saveTag(workspace, { name: 'Careless', color: '#e5484d' });
    await saveTag(workspace, { id, name: 'Careless', color: '#3b76f0' });
    expect(await listTags(workspace)).toEqual([{ id, name: 'Careless', color: '#3b76f0' }]);
  });

  test('deleting a tag leaves its mistakes unchanged', async () => {
    const id = await seedMistake(workspace, { tagNames: ['A'] });
    const mistake = await getMistake(workspace, id);
    await deleteTag(workspace, await getTagId('A'));
    expect(await listTags(workspace)).toEqual([]);
    expect(await getMistake(workspace, id)).toEqual(mistake);
  });

  test("a tag's count leaves out deleted mistakes", async () => {
    const [id] = await seedNotebook(workspace, [{ tagNames: ['A'] }, { tagNames: ['A'] }]);
    await deleteMistakes(workspace, [id!]);
    expect(await countMistakesByTag(workspace)).toEqual({ [await getTagId('A')]: 1 });
  });
});
