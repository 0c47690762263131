import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { JobKind } from '@/domain/job';

/**
 * The pages that wait for a recognition job on this device. The image hashes are named `…Digest`
 * so that a request does not keep an image in the store; its job does that.
 */
export const layoutRequests = sqliteTable('layout_requests', {
  pageId: text().primaryKey(),
  /** The request applies only while the page still has this original. */
  originalDigest: text().notNull(),
  jobKind: text().$type<JobKind>().notNull(),
  /** The job's input: the original, or the blank with its touch-ups. */
  inputDigest: text().notNull(),
});
