import { sql } from "drizzle-orm";

import type { DatabaseConnection } from "@/database/connection";
import type { Transaction } from "@/database/database";
import { openDatabase } from "@/database/openDatabase";
import { type Dataset, TABLE_NAMES, TABLES } from "@/database/tables";

import { openSqlJsConnection } from "../../dev/node/sqlJsConnection";
import { generateSequentialId } from "../../dev/scenarios/records";
import type { Seed } from "./seeds";

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** A migrated sql.js database that can fail at a chosen statement. */
export async function createTestDatabase(seed?: Seed) {
  const sqlJsConnection = await openSqlJsConnection();
  let shouldFail: ((statement: string) => boolean) | null = null;

  const connection: DatabaseConnection = {
    async executeStatement(statement, parameters) {
      if (shouldFail?.(statement)) {
        shouldFail = null;
        throw new Error(`Injected failure at: ${statement}`);
      }
      return sqlJsConnection.executeStatement(statement, parameters);
    },
    // The data stays readable after the app closes its connection.
    async close() {},
  };
  const database = await openDatabase(connection, generateSequentialId);
  if (seed) await database.write(seed);

  return {
    ...database,
    connection,
    /** Fails the next statement that matches pattern, once. */
    failNextStatement(pattern: RegExp) {
      shouldFail = (statement) => pattern.test(statement);
    },
    /** Fails the statement at this zero-based index, counted from now, once. */
    failStatementAt(statementIndex: number) {
      let currentIndex = 0;
      shouldFail = () => currentIndex++ === statementIndex;
    },
    /** Returns true when a requested failure had not occurred yet. */
    cancelFailure() {
      const wasPending = shouldFail !== null;
      shouldFail = null;
      return wasPending;
    },
    /** Every table, ordered by its first two columns. Generated ids sort in creation order. */
    readTables() {
      return database.read(async (reader) => {
        const entries = [];
        for (const name of TABLE_NAMES)
          entries.push([
            name,
            await reader
              .select()
              .from(TABLES[name])
              .orderBy(sql`1, 2`),
          ]);
        return Object.fromEntries(entries) as Dataset;
      });
    },
  };
}

/** Fails operation at each of its statements in turn, and expects unchanged tables every time. */
export async function expectAtomicWrite(
  seed: Seed | undefined,
  operation: (transaction: Transaction) => Promise<unknown>,
) {
  const database = await createTestDatabase(seed);
  const initialTables = await database.readTables();

  for (let statementIndex = 0; ; statementIndex += 1) {
    database.failStatementAt(statementIndex);
    const [outcome] = await Promise.allSettled([database.write(operation)]);
    const isPastLastStatement = database.cancelFailure();

    if (isPastLastStatement) {
      if (outcome.status === "rejected") throw outcome.reason;
      expect(await database.readTables()).not.toEqual(initialTables);
      return;
    }
    expect(outcome.status).toBe("rejected");
    expect(await database.readTables()).toEqual(initialTables);
  }
}
