import dayjs from "dayjs";

import type { Database } from "@/database/database";
import { ValidationError } from "@/lib/errors";
import { BYTES_PER_MEGABYTE, MAXIMUM_BACKUP_BYTES } from "@/lib/fileTypes";
import type { Preferences } from "@/modules/preferences/model/preferences";
import type { FileService, StoredFile } from "@/services/services";

import { serializeBackup } from "./serializeBackup";

const FILE_NAME_PATTERN = /^hoursprout-backup_\d{8}\.json$/;

/** Writes the file that is shared. Throws a ValidationError for a file that Restore would reject. */
export async function writeBackupFile(
  database: Database,
  files: FileService,
  preferences: Preferences,
  maximumByteCount = MAXIMUM_BACKUP_BYTES,
): Promise<StoredFile> {
  const now = dayjs();
  const header = { createdAt: now.toISOString(), preferences };
  const text = await database.read((reader) => serializeBackup(reader, header));
  if (text.length > maximumByteCount) {
    throw new ValidationError(`Backup has ${text.length} bytes; maximum is ${maximumByteCount}`, {
      userMessage: `Your records are over the ${maximumByteCount / BYTES_PER_MEGABYTE} MB limit for a backup. Use Export to save each school year as a spreadsheet.`,
    });
  }
  return files.writeText(`hoursprout-backup_${now.format("YYYYMMDD")}.json`, text);
}

/** Deletes the files that earlier calls of writeBackupFile left. Saved copies have other names. */
export async function deleteOtherBackupFiles(
  files: FileService,
  currentFileName: string,
): Promise<void> {
  for (const fileName of await files.listFileNames()) {
    if (fileName !== currentFileName && FILE_NAME_PATTERN.test(fileName)) {
      await files.deleteFile(fileName);
    }
  }
}
