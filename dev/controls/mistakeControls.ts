import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'expo-crypto';

import { attempts, mistakes } from '@/database/schema';
import { splitIntoChunks } from '@/domain/chunks';
import type { Rectangle } from '@/domain/geometry';
import { EMPTY_FILTER, suggestTagColor } from '@/domain/mistake';
import { SUBJECTS, type Subject } from '@/domain/subject';
import { createMistakes, loadPaperSource } from '@/services/mistakes/capture';
import { buildMistakePdf } from '@/services/mistakes/mistakePdf';
import { loadNotebook, type Mistake } from '@/services/mistakes/mistakes';
import { recordAttempt } from '@/services/mistakes/practice';
import { listTags, saveTag } from '@/services/mistakes/tags';
import type { Workspace } from '@/services/workspace';

import type { ControlContext } from './context';
import { seedPaper, type SeedPage } from './pageControls';

export { timeNotebookQuery } from './notebookQueries';

type Context = Pick<ControlContext, 'workspace'>;

const DEFAULT_REGION = { x: 0.1, y: 0.1, width: 0.8, height: 0.2 };
const INSERT_BATCH_SIZE = 200;

export interface SeedMistake {
  region?: Rectangle;
  subject?: Subject;
  tagNames?: string[];
  answerText?: string;
  note?: string;
  /** Oldest first. */
  attempts?: { correct: boolean; daysAgo?: number }[];
}

async function findOrCreateTag(workspace: Workspace, name: string): Promise<string> {
  const tags = await listTags(workspace);
  const existingTag = tags.find((tag) => tag.name === name);
  return existingTag?.id ?? saveTag(workspace, { name, color: suggestTagColor(tags) });
}

/** Saves a paper of one `page`, and cuts a mistake from it for each of `seeds`. */
export async function seedMistakes(
  { workspace }: Context,
  page: SeedPage,
  seeds: SeedMistake[],
): Promise<{ paperId: string; mistakeIds: string[] }> {
  const { paperId } = await seedPaper({ workspace }, {}, [page]);
  const questions = [];
  for (const {
    region = DEFAULT_REGION,
    subject = 'math',
    tagNames = [],
    answerText = '',
    note = '',
  } of seeds) {
    const tagIds: string[] = [];
    for (const name of tagNames) tagIds.push(await findOrCreateTag(workspace, name));
    questions.push({ pageIndex: 0, region, details: { subject, tagIds, answerText, note } });
  }
  const mistakeIds = await createMistakes(
    workspace,
    await loadPaperSource(workspace, paperId),
    questions,
  );
  for (const [index, id] of mistakeIds.entries()) {
    for (const { correct, daysAgo = 0 } of seeds[index]?.attempts ?? []) {
      await recordAttempt(workspace, id, correct, subDays(new Date(), daysAgo));
    }
  }
  return { paperId, mistakeIds };
}

/** Lists every mistake in the notebook's order. */
export async function listMistakes(
  { workspace }: Context,
  filter = EMPTY_FILTER,
): Promise<Mistake[]> {
  const query = { filter, collapsedSubjects: [], limit: Number.MAX_SAFE_INTEGER };
  return (await loadNotebook(workspace, query)).sections.flatMap((section) => section.mistakes);
}

/**
 * Copies the saved mistakes until there are `totalCount`. The copies are spread over the subjects
 * and the past year, and have 0 to 6 attempts each.
 */
export async function copyMistakes({ workspace }: Context, totalCount: number): Promise<void> {
  const originals = await workspace.database.reader.select().from(mistakes);
  const getDate = (daysAgo: number) => subDays(new Date(), daysAgo).toISOString();
  const copies = Array.from({ length: totalCount - originals.length }, (_, index) => ({
    ...originals[index % originals.length]!,
    id: randomUUID(),
    subject: SUBJECTS[index % SUBJECTS.length]!,
    createdAt: getDate(7 + (index % 365)),
  }));
  const attemptRows = copies.flatMap(({ id: mistakeId }, index) =>
    Array.from({ length: index % 7 }, (_, step) => ({
      id: randomUUID(),
      mistakeId,
      correct: (index + step) % 4 !== 0,
      at: getDate(6 + (index % 365) - step),
    })),
  );
  await workspace.database.write(async (transaction) => {
    for (const rows of splitIntoChunks(copies, INSERT_BATCH_SIZE))
      await transaction.insert(mistakes).values(rows);
    for (const rows of splitIntoChunks(attemptRows, INSERT_BATCH_SIZE))
      await transaction.insert(attempts).values(rows);
  });
}

/** Builds the PDF of the first `mistakeCount` mistakes, without the Export sheet. */
export async function buildNotebookPdf(
  context: Context,
  mistakeCount: number,
  hasAnswerKey: boolean,
): Promise<Uint8Array> {
  const mistakeIds = (await listMistakes(context)).slice(0, mistakeCount).map(({ id }) => id);
  return buildMistakePdf(
    context.workspace,
    { mistakeIds, title: 'Mistake practice', hasAnswerKey },
    { signal: new AbortController().signal, onProgress: () => undefined },
  );
}
