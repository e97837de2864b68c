import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { AnySQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Transaction } from "./database";

// Both functions bind their values as one JSON parameter. That avoids SQLite's limit of 32,766
// parameters and the query builder's cost per value.

const INSERT_BATCH_SIZE = 2000;

export type ProgressListener = (insertedRowCount: number) => void;

/** Inserts any number of complete rows, in order. Runs no statement for an empty array. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table["$inferSelect"][],
  onProgress?: ProgressListener,
): Promise<void> {
  const propertyNames = Object.keys(getTableColumns(table));
  const selectList = sql.raw(
    propertyNames.map((_, index) => `row_json ->> '$[${index}]'`).join(", "),
  );

  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows
      .slice(offset, offset + INSERT_BATCH_SIZE)
      .map((row: Record<string, unknown>) => propertyNames.map((name) => row[name]));
    // MATERIALIZED parses each row once. Otherwise json_each encodes it again for every column.
    await transaction.insert(table).select(sql`
      with batch as materialized (
        select jsonb(value) as row_json from json_each(${JSON.stringify(batch)})
      )
      select ${selectList} from batch`);
    onProgress?.(offset + batch.length);
  }
}

/** Equivalent to drizzle's inArray, for any number of values. */
export function isInList(column: AnySQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
