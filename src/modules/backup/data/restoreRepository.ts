import { insertRows, type ProgressListener } from "@/database/bulk";
import type { Database, Transaction } from "@/database/database";
import { type Dataset, TABLE_NAMES, TABLES } from "@/database/tables";
import { ignoreError } from "@/lib/errors";
import type { Preferences } from "@/modules/preferences/model/preferences";
import type { FileService } from "@/services/services";

import { createSavedCopy, deleteRedundantCopy } from "./savedCopyRepository";

interface RestoreOptions {
  /** Validated by parseBackup. */
  tables: Dataset;
  /** Stored in the saved copy. */
  currentPreferences: Preferences;
  /** Receives the number of logs inserted so far. */
  onProgress?: ProgressListener;
}

/**
 * Saves a copy of the current data, then replaces every table. One transaction spans both steps,
 * so no write can occur between them and a failure in either leaves the database unchanged.
 */
export async function restoreTables(
  database: Database,
  files: FileService,
  { tables, currentPreferences, onProgress }: RestoreOptions,
): Promise<{ hasSavedCopy: boolean }> {
  const header = { createdAt: new Date().toISOString(), preferences: currentPreferences };
  let copyFileName: string | null = null;

  try {
    return await database.write(async (transaction) => {
      copyFileName = await createSavedCopy(transaction, files, header);
      await replaceTables(transaction, tables, onProgress);
      return { hasSavedCopy: copyFileName !== null };
    });
  } catch (error) {
    // Otherwise each retry on a nearly full disk would add another identical copy.
    await database
      .read(async (reader) => {
        if (copyFileName) await deleteRedundantCopy(reader, files, header, copyFileName);
      })
      .catch(ignoreError);
    throw error;
  }
}

export async function replaceTables(
  transaction: Transaction,
  tables: Dataset,
  onProgress?: ProgressListener,
): Promise<void> {
  for (const tableName of [...TABLE_NAMES].reverse()) await transaction.delete(TABLES[tableName]);
  for (const tableName of TABLE_NAMES) {
    const listener = tableName === "activityLogs" ? onProgress : undefined;
    await insertRows(transaction, TABLES[tableName], tables[tableName], listener);
  }
}
