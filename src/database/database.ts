import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { DatabaseConnection, ExecuteStatement } from "./connection";
import { runTransaction } from "./runTransaction";
import { createSelectCache } from "./selectCache";

/** The first parameter of a repository function that only reads. */
export type Reader = Pick<SqliteRemoteDatabase, "select" | "selectDistinct" | "values" | "$count">;

/** The first parameter of a repository function that writes. Assignable to Reader. */
export interface Transaction
  extends Reader, Pick<SqliteRemoteDatabase, "insert" | "update" | "delete" | "run"> {
  generateId: () => string;
}

/** One mutex serializes reads and writes, so starting one inside an operation deadlocks. */
export interface Database {
  read: <T>(operation: (reader: Reader) => Promise<T>) => Promise<T>;
  /** Reads through the SelectCache. Rejects at the first statement after signal is aborted. */
  readCached: <T>(operation: (reader: Reader) => Promise<T>, signal?: AbortSignal) => Promise<T>;
  clearCache: () => void;
  /** Commits when operation resolves and rolls back when it rejects. */
  write: <T>(operation: (transaction: Transaction) => Promise<T>) => Promise<T>;
  /** Returns a function that removes the listener. */
  addCommitListener: (listener: () => void) => () => void;
}

export function createDatabase(connection: DatabaseConnection, generateId: () => string): Database {
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  const cache = createSelectCache(connection);
  const reader: Reader = createQueryBuilder((sql, parameters) =>
    connection.executeStatement(sql, parameters),
  );
  const transaction: Transaction = Object.assign(createQueryBuilder(cache.executeInTransaction), {
    generateId,
  });

  return {
    read(operation) {
      return mutex.runExclusive(() => operation(reader));
    },
    readCached(operation, signal) {
      return mutex.runExclusive(() => operation(createQueryBuilder(cache.executeSelect, signal)));
    },
    clearCache: cache.clear,
    async write(operation) {
      const result = await mutex.runExclusive(() =>
        runTransaction(connection, () => operation(transaction)),
      );
      // A listener that throws must not make a committed write look failed.
      await Promise.allSettled([...commitListeners].map(async (listener) => listener()));
      return result;
    },
    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}

function createQueryBuilder(
  executeStatement: ExecuteStatement,
  signal?: AbortSignal,
): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    if (signal?.aborted) throw new Error("signal was aborted before the statement ran");
    const rows = await executeStatement(sql, parameters);
    // For "get", the proxy driver expects the first row itself, or undefined.
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });
}
