import { ValidationError } from "@/lib/errors";
import { detectFileKind } from "@/lib/fileKind";
import { decodeUtf8 } from "@/lib/fileTypes";
import { toLocalDate } from "@/lib/localDate";
import type { Preferences } from "@/modules/preferences/model/preferences";
import type { PickedDocument } from "@/services/services";

import type { Backup } from "./backup";
import { parseBackup } from "./parseBackup";
import { type RecordSummary, summarizeTables } from "./recordSummary";

/** A validated backup, from a file that the user picked or from a saved copy. */
export interface RestoreSource {
  kind: "pickedFile" | "savedCopy";
  fileName: string;
  backup: Backup;
  summary: RecordSummary;
}

export type FileSelection = RestoreSource | { kind: "csv"; document: PickedDocument };

export function parseRestoreSource(
  kind: RestoreSource["kind"],
  fileName: string,
  text: string,
): RestoreSource {
  const backup = parseBackup(text);
  return { kind, fileName, backup, summary: summarizeTables(backup.tables) };
}

/** Throws a ValidationError when pickedDocument is neither a CSV nor a valid backup. */
export function parsePickedDocument(pickedDocument: PickedDocument): FileSelection {
  const { name, bytes } = pickedDocument;
  if (bytes.length === 0) {
    throw new ValidationError(`${name} has 0 bytes`, {
      userMessage:
        "This file is empty. It may not have finished copying, so try downloading it again.",
    });
  }

  const text = decodeUtf8(bytes) ?? "";
  const fileKind = detectFileKind(text);
  // Import explains what is wrong with a .csv file that is not valid UTF-8.
  if (fileKind === "csv" || (fileKind === "unknown" && /\.csv$/i.test(name))) {
    return { kind: "csv", document: pickedDocument };
  }
  return parseRestoreSource("pickedFile", name, text);
}

/**
 * A picked file was evidently saved, so it becomes the last backup. A saved copy never left the
 * device, so it keeps the backup dates that it was made with.
 */
export function getRestoredPreferences({ kind, backup }: RestoreSource): Preferences {
  if (kind === "savedCopy") return backup.preferences;
  return {
    ...backup.preferences,
    lastBackupDate: toLocalDate(new Date(backup.createdAt)),
    firstUnbackedChangeDate: null,
    backupReminderDismissalDate: null,
  };
}
