import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Rectangle } from '@/domain/geometry';

/** Keeps the image that a mistake's blank is cut from until this device has had it erased. */
export const pendingBlanks = sqliteTable(
  'pending_blanks',
  {
    mistakeId: text().primaryKey(),
    imageHash: text().notNull(),
    /** The question, as fractions of the image. */
    region: text({ mode: 'json' }).$type<Rectangle>().notNull(),
  },
  (table) => [index('pending_blanks_image').on(table.imageHash)],
);
