import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import {
  backUpAndOpenRestore,
  confirmRestore,
  downloadBackup,
  pickRestoreFile,
} from "../dev/browser/backupPage";
import { getButton, openPreview } from "../dev/browser/previewPage";
import { test } from "./fixtures";

async function readTables(backupPath: string) {
  return JSON.parse(await readFile(backupPath, "utf8")).tables;
}

test("a backup of sampleFamily restored from first run gives identical tables after a reload", async ({
  page,
}) => {
  await openPreview(page, { route: "/backup", scenario: "sampleFamily" });
  const backupPath = await downloadBackup(page);

  await openPreview(page);
  await getButton(page, "Restore from a backup").click();
  await pickRestoreFile(page, backupPath);
  await confirmRestore(page);
  await getButton(page, "Go to Dashboard").click();
  await expect(page.getByRole("progressbar", { name: "Overall for Cora" })).toBeVisible();

  await openPreview(page, { route: "/backup" });
  expect(await readTables(await downloadBackup(page))).toEqual(await readTables(backupPath));
});

test("restoring the saved copy brings back the replaced tables", async ({ page }) => {
  await openPreview(page, { route: "/backup", scenario: "singleStudent" });
  const otherBackupPath = await downloadBackup(page);
  await openPreview(page, { route: "/backup", scenario: "sampleFamily" });
  const originalTables = await readTables(await backUpAndOpenRestore(page));
  await pickRestoreFile(page, otherBackupPath);
  await confirmRestore(page);
  await expect(page.getByText("Records restored")).toBeVisible();
  await getButton(page, "Back").click();

  await getButton(page, /^Restore from a backup/).click();
  await getButton(page, /^Jan 7, 2027 at/).click();
  await confirmRestore(page);
  await expect(page.getByText("Records restored")).toBeVisible();
  await getButton(page, "Back").click();

  expect(await readTables(await downloadBackup(page))).toEqual(originalTables);
});

test("Settings shows the date of a confirmed backup", async ({ page }) => {
  await openPreview(page, { route: "/settings", scenario: "singleStudent" });
  await getButton(page, "Backup & Restore, No backup yet").click();

  await downloadBackup(page);
  await getButton(page, "Mark as saved").click();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Backup & Restore, Last backup Jan 7")).toBeVisible();
});

test("a CSV picked in Restore opens in Import", async ({ page }) => {
  await openPreview(page, { route: "/backup/restore", scenario: "singleStudent" });

  await pickRestoreFile(page, {
    name: "hours.csv",
    text: "Date,Student,Subject,Minutes\n2027-01-04,Ada,Math,45\n",
  });
  await getButton(page, "Open in Import").click();

  await expect(getButton(page, "Import 1 log")).toBeVisible();
});
