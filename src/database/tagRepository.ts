import { eq, sql } from 'drizzle-orm';

import type { Tag } from '@/domain/mistake';
import { MAX_TAG_NAME_LENGTH } from '@/domain/names';

import type { Executor } from './database';
import { tags } from './schema';

export function listTags(executor: Executor): Promise<Tag[]> {
  return executor
    .select({ id: tags.id, name: tags.name, color: tags.color })
    .from(tags)
    .where(eq(tags.deleted, false))
    .orderBy(sql`${tags.name} collate nocase`);
}

/** Returns the number of mistakes for each tag id that is in use. */
export async function countMistakesByTag(executor: Executor): Promise<Record<string, number>> {
  const rows = await executor.values<[string, number]>(sql`
    select tag.value, count(*) from mistakes, json_each(mistakes.tag_ids) as tag
    where mistakes.deleted = 0 group by tag.value`);
  return Object.fromEntries(rows);
}

export async function insertTag(transaction: Executor, tag: Tag): Promise<void> {
  await transaction.insert(tags).values(tag);
}

export async function updateTag(
  transaction: Executor,
  id: string,
  changes: Omit<Tag, 'id'>,
): Promise<void> {
  await transaction.update(tags).set(changes).where(eq(tags.id, id));
}

/** Also replaces the name, or `repairRows` would give the mistakes to a later tag of that name. */
export async function softDeleteTag(transaction: Executor, id: string): Promise<void> {
  await transaction
    .update(tags)
    .set({ deleted: true, name: id.slice(0, MAX_TAG_NAME_LENGTH) })
    .where(eq(tags.id, id));
}
