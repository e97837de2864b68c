import type { Reader } from "@/database/database";
import { ValidationError } from "@/lib/errors";
import { decodeUtf8 } from "@/lib/fileTypes";
import { DEFAULT_PREFERENCES } from "@/modules/preferences/model/preferences";
import type { FileService } from "@/services/services";

import type { BackupHeader } from "../model/backup";
import { hasRecords } from "../model/recordSummary";
import { buildSavedCopyName, parseSavedCopyName, type SavedCopy } from "../model/savedCopy";
import { serializeBackup } from "./serializeBackup";
import { loadRecordSummary } from "./summaryRepository";

/** Newest first. */
export async function listSavedCopies(files: FileService): Promise<SavedCopy[]> {
  return (await files.listFileNames())
    .flatMap((fileName) => parseSavedCopyName(fileName) ?? [])
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

export async function readSavedCopy(files: FileService, fileName: string): Promise<string> {
  const text = decodeUtf8(await files.readBytes(fileName));
  if (text === null) throw new Error(`${fileName} is not valid UTF-8`);
  return text;
}

/** Writes the current data to a new file and returns its name, or null for a fresh install. */
export async function createSavedCopy(
  reader: Reader,
  files: FileService,
  header: BackupHeader,
): Promise<string | null> {
  const summary = await loadRecordSummary(reader);
  // Any commit sets firstUnbackedChangeDate, so this also detects an edit to the subject types.
  const hasDefaults = JSON.stringify(header.preferences) === JSON.stringify(DEFAULT_PREFERENCES);
  if (hasDefaults && !hasRecords(summary)) return null;

  const text = await serializeBackup(reader, header);
  const [newestCopy] = await listSavedCopies(files);
  const sequenceNumber = (newestCopy?.sequenceNumber ?? 0) + 1;
  const fileName = buildSavedCopyName(sequenceNumber, header.createdAt, summary.logCount);
  try {
    await files.writeText(fileName, text);
  } catch (error) {
    throw new ValidationError(`Writing ${fileName} failed: ${String(error)}`, {
      userMessage:
        "Couldn't save a copy of your current records, so nothing was replaced. Check that this phone has free space, then try again.",
    });
  }
  return fileName;
}

/** Deletes the copy that was made with header, provided that the database still equals it. */
export async function deleteRedundantCopy(
  reader: Reader,
  files: FileService,
  header: BackupHeader,
  fileName: string,
): Promise<void> {
  const currentText = await serializeBackup(reader, header);
  if (currentText === (await readSavedCopy(files, fileName))) await files.deleteFile(fileName);
}
