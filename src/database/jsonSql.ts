import { inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Selects the elements of `values` as `value`, with one parameter however many there are. */
export function selectFromJson(selection: SQL, values: readonly unknown[]): SQL {
  // Without a where clause, SQLite reads the `on` of an upsert as a join condition.
  return sql`select ${selection} from json_each(${JSON.stringify(values)}) where true`;
}

/** Like `inArray`, for a list that may exceed SQLite's parameter limit. */
export function matchAny(column: SQLiteColumn, values: readonly string[]): SQL {
  return inArray(column, sql`(${selectFromJson(sql`value`, values)})`);
}
