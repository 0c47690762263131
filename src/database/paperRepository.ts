import { and, count, desc, eq, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';

import { createNameMatcher } from '@/domain/names';
import type { PaperMode } from '@/domain/page';
import type { Subject } from '@/domain/subject';

import type { Executor } from './database';
import { folders, layouts, pages, papers, touchUps } from './schema';
import { matchEditedPaper } from './sync/unsyncedRows';

const PREVIEWS_PER_FOLDER = 2;

export interface Paper {
  id: string;
  title: string;
  subject: Subject;
  mode: PaperMode;
  pageCount: number;
  createdAt: string;
  /** Null in Unfiled, which includes the papers whose folder another device deleted. */
  folderId: string | null;
  folderName: string | null;
  thumbnailHash: string | null;
  unfinishedPageCount: number;
  failedPageCount: number;
  /** The server lacks a change to the paper, its pages, their touch-ups or their layouts. */
  hasLocalChanges: boolean;
}

export interface PaperFilter {
  /** Null selects Unfiled. */
  folderId?: string | null;
  subject?: Subject;
  /** Words that the title must contain. */
  search?: string;
}

export type PaperChanges = Partial<Pick<Paper, 'title' | 'subject' | 'folderId'>>;

const isLivePaper = eq(papers.deleted, false);
const isFolderOfPaper = and(eq(folders.id, papers.folderId), eq(folders.deleted, false));
const isPageOfPaper = and(eq(pages.paperId, papers.id), eq(pages.deleted, false));
const newestFirst = [desc(papers.createdAt), desc(sql`${papers}.rowid`)];

function selectThumbnailHash(paperId: SQL.Aliased | typeof papers.id): SQL<string | null> {
  return sql`(
    select ${pages.thumbnailHash} from ${pages}
    where ${pages.paperId} = ${paperId} and not ${pages.deleted}
    order by ${pages.index} limit 1
  )`;
}

function countPagesOfPaper(condition: SQL): SQL<number> {
  return sql`(select count(*) from ${pages} where ${isPageOfPaper} and ${condition})`;
}

function selectPapers(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<Paper[]> {
  return executor
    .select({
      id: papers.id,
      title: papers.title,
      subject: papers.subject,
      mode: papers.mode,
      pageCount: papers.pageCount,
      createdAt: papers.createdAt,
      folderId: sql<string | null>`${folders.id}`.as('live_folder_id'),
      folderName: folders.name,
      thumbnailHash: selectThumbnailHash(papers.id).as('thumbnail_hash'),
      unfinishedPageCount: countPagesOfPaper(sql`${pages.status} <> 'done'`).as('unfinished_count'),
      failedPageCount: countPagesOfPaper(sql`${pages.status} = 'failed'`).as('failed_count'),
      hasLocalChanges: sql`${matchEditedPaper(executor)}`.mapWith(Boolean).as('has_local_changes'),
    })
    .from(papers)
    .leftJoin(folders, isFolderOfPaper)
    .where(condition)
    .orderBy(...newestFirst)
    .limit(limit);
}

/** Returns the papers with the given ids, newest first. */
export function listPapersById(executor: Executor, paperIds: string[]): Promise<Paper[]> {
  return selectPapers(executor, and(isLivePaper, inArray(papers.id, paperIds)), paperIds.length);
}

function matchFolder(folderId: PaperFilter['folderId']): SQL | undefined {
  if (folderId === undefined) return undefined;
  return folderId === null ? isNull(folders.id) : eq(folders.id, folderId);
}

function matchFolderAndSubject({ folderId, subject }: PaperFilter): SQL | undefined {
  return and(isLivePaper, matchFolder(folderId), subject && eq(papers.subject, subject));
}

/** Returns the ids of the papers that match `filter`, newest first. */
export async function listPaperIds(executor: Executor, filter: PaperFilter): Promise<string[]> {
  const rows = await executor
    .select({ id: papers.id, title: papers.title })
    .from(papers)
    .leftJoin(folders, isFolderOfPaper)
    .where(matchFolderAndSubject(filter))
    .orderBy(...newestFirst);
  // SQLite's LIKE folds only ASCII case, and no full-width forms.
  const isMatch = filter.search ? createNameMatcher(filter.search) : () => true;
  return rows.filter((row) => isMatch(row.title)).map((row) => row.id);
}

export interface PaperList {
  matchCount: number;
  /** The newest matches, up to the limit. */
  papers: Paper[];
}

export async function listPapers(
  executor: Executor,
  filter: PaperFilter,
  limit: number,
): Promise<PaperList> {
  if (filter.search) {
    const paperIds = await listPaperIds(executor, filter);
    const firstPapers = await listPapersById(executor, paperIds.slice(0, limit));
    return { matchCount: paperIds.length, papers: firstPapers };
  }
  const condition = matchFolderAndSubject(filter);
  const total = await executor
    .select({ matchCount: count() })
    .from(papers)
    .leftJoin(folders, isFolderOfPaper)
    .where(condition)
    .get();
  return {
    matchCount: total?.matchCount ?? 0,
    papers: await selectPapers(executor, condition, limit),
  };
}

export interface FolderPreview {
  folderId: string | null;
  paperCount: number;
  thumbnailHash: string | null;
}

/** Returns the newest papers of each folder and of Unfiled, each with its folder's paper count. */
export function listFolderPreviews(
  executor: Executor,
  subject?: Subject,
): Promise<FolderPreview[]> {
  const ranked = executor
    .select({
      paperId: sql<string>`${papers.id}`.as('ranked_paper_id'),
      folderId: sql<string | null>`${folders.id}`.as('live_folder_id'),
      paperCount: sql<number>`count(*) over (partition by ${folders.id})`.as('paper_count'),
      rank: sql<number>`row_number() over (
        partition by ${folders.id} order by ${papers.createdAt} desc
      )`.as('rank'),
    })
    .from(papers)
    .leftJoin(folders, isFolderOfPaper)
    .where(and(isLivePaper, subject && eq(papers.subject, subject)))
    .as('ranked');
  return executor
    .select({
      folderId: ranked.folderId,
      paperCount: ranked.paperCount,
      thumbnailHash: selectThumbnailHash(ranked.paperId).as('thumbnail_hash'),
    })
    .from(ranked)
    .where(lte(ranked.rank, PREVIEWS_PER_FOLDER))
    .orderBy(sql`${ranked.rank}`);
}

export function countPapersBySubject(
  executor: Executor,
): Promise<{ subject: Subject; paperCount: number }[]> {
  return executor
    .select({ subject: papers.subject, paperCount: count() })
    .from(papers)
    .where(isLivePaper)
    .groupBy(papers.subject);
}

export async function updatePapers(
  transaction: Executor,
  paperIds: string[],
  changes: PaperChanges,
): Promise<void> {
  await transaction
    .update(papers)
    .set(changes)
    .where(and(isLivePaper, inArray(papers.id, paperIds)));
}

/** Marks the papers as deleted, with their pages, touch-ups and layouts. Mistakes are kept. */
export async function softDeletePapers(transaction: Executor, paperIds: string[]): Promise<void> {
  const isDeletedPage = inArray(pages.paperId, paperIds);
  const pageIds = transaction.select({ id: pages.id }).from(pages).where(isDeletedPage);
  const deletion = { deleted: true };
  await transaction.update(touchUps).set(deletion).where(inArray(touchUps.targetId, pageIds));
  await transaction.update(layouts).set(deletion).where(inArray(layouts.pageId, pageIds));
  await transaction.update(pages).set(deletion).where(isDeletedPage);
  await transaction.update(papers).set(deletion).where(inArray(papers.id, paperIds));
}
