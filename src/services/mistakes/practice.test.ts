import fc from 'fast-check';

import { insertAttempt } from '@/database/attemptRepository';
import { getDueDate, getMastery } from '@/domain/mastery';
import type { Workspace } from '@/services/workspace';

import { listMistakes } from '@dev/controls/mistakeControls';
import { getMistake, seedMistake, seedNotebook, seedPendingMistake } from '@testing/mistakes';
import { openTestSession } from '@testing/session';
import { deleteMistakes } from './mistakes';
import {
  getDueSummary,
  getProgress,
  listDueMistakeIds,
  recordAttempt,
  undoAttempt,
} from './practice';

const EVENING = new Date(2027, 0, 4, 23, 30);
let workspace: Workspace;

beforeEach(async () => {
  ({ workspace } = await openTestSession());
});

/** `results` has a letter for each attempt, oldest first: R for right, W for wrong. */
async function recordAttempts(id: string, results: string, now = EVENING): Promise<void> {
  for (const result of results) await recordAttempt(workspace, id, result === 'R', now);
}

describe('mastery', () => {
  test.each([
    ['', 'new', 0],
    ['W', 'practising', 0],
    ['R', 'practising', 1],
    ['RR', 'practising', 2],
    ['RRR', 'mastered', 3],
    ['RRRR', 'mastered', 4],
    ['RRW', 'practising', 0],
    ['RRRW', 'practising', 0],
    ['RRWRR', 'practising', 2],
  ])('the attempts "%s" give %s with a streak of %i', async (results, mastery, streak) => {
    const id = await seedMistake(workspace);
    await recordAttempts(id, results);
    const mistake = await getMistake(workspace, id);
    expect([getMastery(mistake), mistake.correctStreak]).toEqual([mastery, streak]);
  });

  test('the mastery filter agrees with the displayed mastery after any attempts', async () => {
    const id = await seedMistake(workspace);
    const property = fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 6 }), async (results) => {
      const attempts = [];
      for (const correct of results) attempts.push(await recordAttempt(workspace, id, correct));
      const mastery = getMastery(await getMistake(workspace, id));
      expect(await listMistakes({ workspace }, { tagIds: [], mastery })).toHaveLength(1);
      for (const { attemptId } of attempts) await undoAttempt(workspace, attemptId);
    });
    await fc.assert(property, { seed: 6, numRuns: 30 });
  });

  test('undoing a wrong attempt restores the streak', async () => {
    const id = await seedMistake(workspace);
    await recordAttempts(id, 'RR');
    await undoAttempt(workspace, (await recordAttempt(workspace, id, false)).attemptId);
    expect((await getMistake(workspace, id)).correctStreak).toBe(2);
  });

  test('an attempt made after the clock moved back is still the latest', async () => {
    const id = await seedMistake(workspace);
    await recordAttempts(id, 'R');
    await recordAttempts(id, 'W', new Date(2026, 0, 1));
    expect((await getMistake(workspace, id)).correctStreak).toBe(0);
  });

  test('an earlier attempt that arrives from another device adds to the streak', async () => {
    const id = await seedMistake(workspace);
    await recordAttempts(id, 'RR');
    const attempt = { id: 'remote', correct: true, at: '2027-01-01T00:00:00.000Z' };
    await workspace.database.write((transaction) => insertAttempt(transaction, id, attempt));
    expect(getMastery(await getMistake(workspace, id))).toBe('mastered');
  });

  test('only the third right attempt reports a newly mastered mistake', async () => {
    const id = await seedMistake(workspace);
    const results = await Promise.all([1, 2, 3, 4].map(() => recordAttempt(workspace, id, true)));
    expect(results.map((result) => result.isNewlyMastered)).toEqual([false, false, true, false]);
  });
});

describe('schedule', () => {
  test('a new mistake is due at once', async () => {
    const id = await seedMistake(workspace);
    expect(await listDueMistakeIds(workspace, new Date())).toEqual([id]);
  });

  test.each([
    ['RW', new Date(2027, 0, 5)],
    ['R', new Date(2027, 0, 6)],
    ['RR', new Date(2027, 0, 8)],
    ['RRR', new Date(2027, 1, 3)],
    ['RRRRR', new Date(2027, 1, 3)],
  ])('the attempts "%s" on 4 January make a mistake due from %s', async (results, dueDate) => {
    const id = await seedMistake(workspace);
    await recordAttempts(id, results);
    expect(getDueDate(await getMistake(workspace, id), EVENING)).toEqual(dueDate);
    expect(await listDueMistakeIds(workspace, new Date(dueDate.getTime() - 1))).toEqual([]);
    expect(await listDueMistakeIds(workspace, dueDate)).toEqual([id]);
  });

  test('a mistake without a blank comes last in the queue', async () => {
    const readyId = await seedMistake(workspace);
    const pendingId = await seedPendingMistake(workspace);
    expect(await listDueMistakeIds(workspace, new Date())).toEqual([readyId, pendingId]);
  });

  test('a mistake attempted twice today counts as done once', async () => {
    const [id] = await seedNotebook(workspace, [{}, {}, {}]);
    await recordAttempts(id!, 'WR');
    expect(await getDueSummary(workspace, EVENING)).toEqual({ dueCount: 2, doneCount: 1 });
  });
});

describe('progress', () => {
  test('a mistake mastered before the period is not newly mastered by a review', async () => {
    const [earlyId, recentId] = await seedNotebook(workspace, [{}, {}]);
    await recordAttempts(earlyId!, 'RRR', new Date(2026, 11, 1));
    await recordAttempts(recentId!, 'RR', new Date(2026, 11, 1));
    await recordAttempts(earlyId!, 'R');
    await recordAttempts(recentId!, 'R');
    expect((await getProgress(workspace, 7, EVENING)).newlyMasteredCount).toBe(1);
  });

  test('mastery is counted for each subject', async () => {
    const [, id] = await seedNotebook(workspace, [{ subject: 'english' }, {}, {}]);
    await recordAttempts(id!, 'RRR');
    expect((await getProgress(workspace, 7, EVENING)).subjects).toEqual([
      { subject: 'math', count: 2, masteredCount: 1 },
      { subject: 'english', count: 1, masteredCount: 0 },
    ]);
  });

  test('the attempts of a deleted mistake are not charted', async () => {
    const [keptId, deletedId] = await seedNotebook(workspace, [{}, {}]);
    await recordAttempts(keptId!, 'R');
    await recordAttempts(deletedId!, 'RW');
    await deleteMistakes(workspace, [deletedId!]);
    expect((await getProgress(workspace, 7, EVENING)).days.at(-1)).toMatchObject({
      rightCount: 1,
      wrongCount: 0,
    });
  });
});
