import { and, eq, isNotNull } from 'drizzle-orm';

import type { Executor } from './database';
import { papers } from './schema';

/** Maps the id of each downloaded library paper to the id of its Paper. */
export async function getDownloadedPaperIds(executor: Executor): Promise<Record<string, string>> {
  const rows = await executor
    .select({ libraryPaperId: papers.libraryPaperId, id: papers.id })
    .from(papers)
    .where(and(isNotNull(papers.libraryPaperId), eq(papers.deleted, false)));
  return Object.fromEntries(rows.map(({ libraryPaperId, id }) => [libraryPaperId, id]));
}
