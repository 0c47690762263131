import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Rectangle } from '@/domain/geometry';
import { PAGE_STATUSES, PAPER_MODES } from '@/domain/page';
import { SUBJECTS } from '@/domain/subject';
import type { Stroke } from '@/domain/touchUp';

// A column whose name ends in `Hash` holds the SHA-256 of an image in the image store.

function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** Every insert and update sets `updatedAt` and `isDirty` unless the statement sets them. */
const syncColumns = {
  id: text().primaryKey(),
  updatedAt: text()
    .notNull()
    .$defaultFn(getCurrentTimestamp)
    // An edit is later than the version that it replaces, even if the clock moved backwards.
    .$onUpdateFn(
      () =>
        sql`max(${getCurrentTimestamp()}, strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'))`,
    ),
  deleted: integer({ mode: 'boolean' }).notNull().default(false),
  /** True until the server has acknowledged this version. Never leaves the device. */
  isDirty: integer({ mode: 'boolean' })
    .notNull()
    .$onUpdateFn(() => true),
};

const createdAtColumn = { createdAt: text().notNull().$defaultFn(getCurrentTimestamp) };

export const folders = sqliteTable('folders', {
  ...syncColumns,
  ...createdAtColumn,
  name: text().notNull(),
  subject: text({ enum: SUBJECTS }),
});

export const papers = sqliteTable(
  'papers',
  {
    ...syncColumns,
    ...createdAtColumn,
    folderId: text(),
    title: text().notNull(),
    subject: text({ enum: SUBJECTS }).notNull(),
    mode: text({ enum: PAPER_MODES }).notNull(),
    pageCount: integer().notNull(),
    libraryPaperId: text(),
  },
  (table) => [
    index('papers_created_at').on(table.createdAt),
    index('papers_folder').on(table.folderId, table.createdAt),
  ],
);

export const pages = sqliteTable(
  'pages',
  {
    ...syncColumns,
    paperId: text().notNull(),
    index: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    status: text({ enum: PAGE_STATUSES }).notNull(),
    originalHash: text().notNull(),
    processedHash: text(),
    thumbnailHash: text().notNull(),
    /** Where the eraser was least certain, as fractions of the page. */
    spots: text({ mode: 'json' }).$type<Rectangle[]>().notNull().default([]),
  },
  (table) => [
    index('pages_paper').on(table.paperId, table.index),
    index('pages_original').on(table.originalHash),
  ],
);

/** `id` equals `targetId`, so two devices edit the same row. */
export const touchUps = sqliteTable('touch_ups', {
  ...syncColumns,
  targetId: text().notNull(),
  /** The strokes apply only while the target still has this original. */
  originalHash: text().notNull(),
  strokes: text({ mode: 'json' }).$type<Stroke[]>().notNull(),
});

/** `id` equals `pageId`, so two devices edit the same row. */
export const layouts = sqliteTable('layouts', {
  ...syncColumns,
  pageId: text().notNull(),
  originalHash: text().notNull(),
  document: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
});

export const mistakes = sqliteTable(
  'mistakes',
  {
    ...syncColumns,
    ...createdAtColumn,
    subject: text({ enum: SUBJECTS }).notNull(),
    sourcePageId: text(),
    cropRect: text({ mode: 'json' }).$type<Rectangle>().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    originalHash: text().notNull(),
    blankHash: text(),
    answerText: text(),
    note: text(),
    tagIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    index('mistakes_subject').on(table.deleted, table.subject, table.createdAt, table.id),
    index('mistakes_source_page').on(table.sourcePageId),
  ],
);

export const tags = sqliteTable('tags', {
  ...syncColumns,
  name: text().notNull(),
  color: text().notNull(),
});

export const attempts = sqliteTable(
  'attempts',
  {
    ...syncColumns,
    mistakeId: text().notNull(),
    correct: integer({ mode: 'boolean' }).notNull(),
    at: text().notNull(),
  },
  (table) => [
    index('attempts_mistake').on(table.mistakeId, table.deleted, table.at, table.correct),
    index('attempts_at').on(table.at),
  ],
);

export const syncedTables = { folders, papers, pages, touchUps, layouts, mistakes, tags, attempts };
