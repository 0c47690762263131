import { eq } from 'drizzle-orm';

import type { Executor } from './database';
import { mistakes, pages, pageSources } from './schema';

function collectHashes(rows: Record<string, string | null>[]): Set<string | null> {
  return new Set(rows.flatMap((row) => Object.values(row)));
}

/** Includes the photos that the pages were straightened from. */
export async function listPaperImageHashes(executor: Executor): Promise<Set<string | null>> {
  const { originalHash, processedHash, thumbnailHash } = pages;
  return collectHashes(
    await executor
      .select({ originalHash, processedHash, thumbnailHash, sourceHash: pageSources.sourceHash })
      .from(pages)
      .leftJoin(pageSources, eq(pageSources.pageId, pages.id))
      .where(eq(pages.deleted, false)),
  );
}

export async function listMistakeImageHashes(executor: Executor): Promise<Set<string | null>> {
  const { originalHash, blankHash, deleted } = mistakes;
  return collectHashes(
    await executor.select({ originalHash, blankHash }).from(mistakes).where(eq(deleted, false)),
  );
}
