import path from "node:path";

import type { Page } from "@playwright/test";

import { getButton } from "./previewPage";

/** On /backup, shares a backup and returns the path of the download. Leaves the question open. */
export async function downloadBackup(page: Page): Promise<string> {
  const downloadEvent = page.waitForEvent("download");
  await getButton(page, "Back up now").click();
  const download = await downloadEvent;
  const filePath = path.join(`${await download.path()}-named`, download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

/** On /backup/restore, picks the file at a path, or a file with the given name and text. */
export async function pickRestoreFile(
  page: Page,
  file: string | { name: string; text: string },
): Promise<void> {
  const chooserEvent = page.waitForEvent("filechooser");
  await getButton(page, "Choose backup file").click();
  const chooser = await chooserEvent;
  await chooser.setFiles(
    typeof file === "string"
      ? file
      : { name: file.name, mimeType: "text/plain", buffer: Buffer.from(file.text) },
  );
}

/** From /backup, backs up the current records and opens Restore. Returns the path of the backup. */
export async function backUpAndOpenRestore(page: Page): Promise<string> {
  const backupPath = await downloadBackup(page);
  await getButton(page, "Not yet").click();
  await getButton(page, /^Restore from a backup/).click();
  return backupPath;
}

/** From the preview, answers the question. */
export async function confirmRestore(page: Page): Promise<void> {
  await getButton(page, "Restore this backup").click();
  await getButton(page, /^(Replace|Restore)$/).click();
}
