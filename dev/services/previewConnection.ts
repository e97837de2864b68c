import type { DatabaseConnection } from "@/database/connection";
import { SCHEMA_VERSION } from "@/database/migrate";
import { openDatabase } from "@/database/openDatabase";
import { MAXIMUM_BACKUP_BYTES } from "@/lib/fileTypes";
import { openSqliteConnection } from "@/services/device/sqliteConnection";

import { parseScenarioName, seedScenario } from "../scenarios/scenarios";
import { isFaultEnabled, throwIfFaultEnabled } from "./faults";

const SIMULATED_DELAY_MILLISECONDS = 60_000;

/** Opens the persistent database, or an in-memory one filled with scenarioName. */
export async function openPreviewConnection(
  scenarioName: string | null,
  randomSeed?: number,
): Promise<DatabaseConnection> {
  throwIfFaultEnabled("databaseOpen");
  const connection = await openSqliteConnection(scenarioName ? ":memory:" : "preview.db");
  if (scenarioName) {
    const database = await openDatabase(connection, () => crypto.randomUUID());
    await database.write((transaction) =>
      seedScenario(transaction, parseScenarioName(scenarioName), randomSeed),
    );
  }
  return addSimulatedFaults(connection);
}

function addSimulatedFaults(connection: DatabaseConnection): DatabaseConnection {
  return {
    ...connection,
    async executeStatement(sql, parameters) {
      if (sql === "PRAGMA user_version" && isFaultEnabled("databaseVersion"))
        return [[SCHEMA_VERSION + 1]];
      if (isFaultEnabled("backupSize") && isFirstStudentBackupPage(sql, parameters))
        return [[" ".repeat(MAXIMUM_BACKUP_BYTES), Number.MAX_SAFE_INTEGER]];
      if (sql === "COMMIT") throwIfFaultEnabled("databaseWrite");
      if (sql.startsWith("select")) throwIfFaultEnabled("databaseRead");
      if (!sql.startsWith("PRAGMA") && isFaultEnabled("databaseDelay")) {
        await new Promise((resolve) => setTimeout(resolve, SIMULATED_DELAY_MILLISECONDS));
      }
      return connection.executeStatement(sql, parameters);
    },
  };
}

/** serializeBackup reads the first page of a table with lastRowId = 0. */
function isFirstStudentBackupPage(sql: string, parameters: readonly unknown[] = []): boolean {
  return sql.includes('row_id from "students"') && parameters.includes(0);
}
