import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { DatabaseConnection } from "./connection";
import { runTransaction } from "./runTransaction";

/** The first parameter of a repository function that only reads. */
export type Reader = Pick<SqliteRemoteDatabase, "select" | "selectDistinct" | "values" | "$count">;

/** The first parameter of a repository function that writes. Assignable to Reader. */
export interface Transaction
  extends Reader, Pick<SqliteRemoteDatabase, "insert" | "update" | "delete" | "run"> {
  generateId: () => string;
}

/** One mutex serializes read and write, so calling either inside an operation deadlocks. */
export interface Database {
  /** Rejects at the first statement after signal is aborted, which releases the mutex. */
  read: <T>(operation: (reader: Reader) => Promise<T>, signal?: AbortSignal) => Promise<T>;
  /** Commits when operation resolves and rolls back when it rejects. */
  write: <T>(operation: (transaction: Transaction) => Promise<T>) => Promise<T>;
  /** Returns a function that removes the listener. */
  addCommitListener: (listener: () => void) => () => void;
}

export function createDatabase(connection: DatabaseConnection, generateId: () => string): Database {
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  const transaction: Transaction = Object.assign(createQueryBuilder(connection), { generateId });

  return {
    read(operation, signal) {
      return mutex.runExclusive(() => operation(createQueryBuilder(connection, signal)));
    },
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
  connection: DatabaseConnection,
  signal?: AbortSignal,
): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    if (signal?.aborted) throw new Error("signal was aborted before the statement ran");
    const rows = await connection.executeStatement(sql, parameters);
    // For "get", the proxy driver expects the first row itself, or undefined.
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });
}
