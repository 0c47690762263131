import { integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import type { JobFailure, JobKind } from '@/domain/job';
import type { PageStatus } from '@/domain/page';

/** Server work that this device has to finish. A row is deleted once its result is stored. */
export const jobs = sqliteTable(
  'jobs',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    kind: text().$type<JobKind>().notNull(),
    imageHash: text().notNull(),
    idempotencyKey: text().notNull(),
    status: text().$type<Exclude<PageStatus, 'done'>>().notNull(),
    remoteId: text(),
    failure: text().$type<JobFailure>(),
  },
  (table) => [unique('jobs_kind_image').on(table.kind, table.imageHash)],
);
