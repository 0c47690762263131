import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Quad, Rotation } from '@/domain/geometry';
import { SCAN_MODES } from '@/domain/page';
import type { PhotoDefect } from '@/domain/scan';

// These tables never leave the device.

const sheetColumns = {
  sourceHash: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  focalLength: real(),
  detectedCorners: text({ mode: 'json' }).$type<Quad>(),
  defect: text().$type<PhotoDefect>(),
  corners: text({ mode: 'json' }).$type<Quad>().notNull(),
  rotation: integer().$type<Rotation>().notNull(),
};

/** The photos of the one unfinished scan. */
export const draftSheets = sqliteTable('draft_sheets', {
  id: text().primaryKey(),
  index: integer().notNull(),
  /** The same in every row. */
  mode: text({ enum: SCAN_MODES }).notNull(),
  ...sheetColumns,
  dividers: text({ mode: 'json' }).$type<number[]>().notNull(),
});

/** The photo that a saved page was straightened from, so that its corners can be reopened. */
export const pageSources = sqliteTable('page_sources', {
  pageId: text().primaryKey(),
  /** The row applies only while the page still has this original. */
  originalHash: text().notNull(),
  ...sheetColumns,
});
