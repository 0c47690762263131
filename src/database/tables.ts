import { getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from './schema';

export const TABLES = Object.values<unknown>(schema).filter((value) => is(value, SQLiteTable));

const TABLE_NAME_PATTERN = new RegExp(`\\b(?:${TABLES.map(getTableName).join('|')})\\b`, 'g');

/** Returns the names of the tables that an SQL statement mentions, in order. */
export function findTableNames(statement: string): string[] {
  return statement.match(TABLE_NAME_PATTERN) ?? [];
}

/** Returns the name of the table that an insert, update or delete statement changes. */
export function findTargetTableName(statement: string): string | undefined {
  return /^\s*(insert|update|delete)\b/i.test(statement) ? findTableNames(statement)[0] : undefined;
}
