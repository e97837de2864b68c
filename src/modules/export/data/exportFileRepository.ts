import { addDays, type LocalDate } from "@/lib/localDate";
import type { FileService } from "@/services/services";

import { parseExportDate } from "../model/exportFileName";

/** The app that receives a file can read it long after the share sheet closes, as a mail draft does. */
const RETENTION_DAY_COUNT = 30;

/** Deletes the CSV files and reports that were made more than RETENTION_DAY_COUNT days ago. */
export async function deleteExpiredExports(files: FileService, today: LocalDate): Promise<void> {
  const earliestRetainedDate = addDays(today, -RETENTION_DAY_COUNT);
  for (const fileName of await files.listFileNames()) {
    const exportDate = parseExportDate(fileName);
    if (exportDate !== null && exportDate < earliestRetainedDate) await files.deleteFile(fileName);
  }
}
