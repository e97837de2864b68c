import { getTableName } from "drizzle-orm";
import { getTableConfig } from "drizzle-orm/sqlite-core";

import type { DatabaseConnection, ExecuteStatement } from "./connection";
import { TABLES } from "./tables";

const LOGS_TABLE_NAME = getTableName(TABLES.activityLogs);
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;
/** A write to a table that a foreign key references can cascade to other tables. */
const PARENT_TABLE_NAMES = Object.values(TABLES)
  .flatMap((table) => getTableConfig(table).foreignKeys)
  .map((foreignKey) => getTableName(foreignKey.reference().foreignTable));

interface SelectCache {
  /** For a select outside a transaction, so that only committed rows are cached. */
  executeSelect: ExecuteStatement;
  /** Bypasses the cache, and evicts the selects that the statement could outdate. */
  executeInTransaction: ExecuteStatement;
  clear: () => void;
}

/**
 * Caches the rows of selects that do not read logs. Students, subjects, goals and schedules make up
 * most of a screen's statements, and they are small and rarely change.
 */
export function createSelectCache(connection: DatabaseConnection): SelectCache {
  const rowsByQuery = new Map<string, unknown[][]>();

  function evictOutdatedRows(writeSql: string): void {
    const tableName = WRITTEN_TABLE_PATTERN.exec(writeSql)?.[1];
    const isSingleTableWrite = tableName !== undefined && !PARENT_TABLE_NAMES.includes(tableName);
    for (const query of rowsByQuery.keys()) {
      if (!isSingleTableWrite || query.includes(tableName)) rowsByQuery.delete(query);
    }
  }

  return {
    async executeSelect(sql, parameters) {
      if (sql.includes(LOGS_TABLE_NAME)) return connection.executeStatement(sql, parameters);

      const query = JSON.stringify([sql, parameters]);
      const rows = rowsByQuery.get(query) ?? (await connection.executeStatement(sql, parameters));
      rowsByQuery.set(query, rows);
      return rows;
    },
    executeInTransaction(sql, parameters) {
      if (!sql.startsWith("select ")) evictOutdatedRows(sql);
      return connection.executeStatement(sql, parameters);
    },
    clear: () => rowsByQuery.clear(),
  };
}
