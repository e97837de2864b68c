import type { Page } from "@playwright/test";

import {
  backUpAndOpenRestore,
  confirmRestore,
  downloadBackup,
  pickRestoreFile,
} from "../../browser/backupPage";
import { getButton, openPreview, setFaults } from "../../browser/previewPage";
import type { ScenarioName } from "../../scenarios/scenarios";
import type { FaultName } from "../../services/faults";
import type { ScreenState } from "../screenState";

const SAMPLE_BACKUP = { route: "/backup", scenario: "sampleFamily" } as const;
const OLDER_BACKUP = { route: "/backup", scenario: "unloggedDays" } as const;

async function previewOwnBackup(page: Page): Promise<void> {
  await pickRestoreFile(page, await backUpAndOpenRestore(page));
  await page.getByText("In this backup").waitFor({ timeout: 120_000 });
}

/** Previews a backup of the open scenario on another one, or on a fresh install. */
async function previewBackupOn(page: Page, scenario?: ScenarioName): Promise<void> {
  const backupPath = await downloadBackup(page);
  await openPreview(page, { route: "/backup/restore", scenario });
  await pickRestoreFile(page, backupPath);
  await page.getByText("In this backup").waitFor();
}

async function openRestoreDialog(page: Page, scenario?: ScenarioName): Promise<void> {
  await previewBackupOn(page, scenario);
  await getButton(page, "Restore this backup").click();
}

async function restoreOwnBackup(page: Page, faults: FaultName[] = []): Promise<void> {
  await previewOwnBackup(page);
  await setFaults(page, faults);
  await confirmRestore(page);
  if (faults.length === 0) await page.getByText("Records restored").waitFor();
}

async function openSavedCopies(page: Page): Promise<void> {
  await restoreOwnBackup(page);
  await getButton(page, "Back").click();
  await getButton(page, /^Restore from a backup/).click();
}

/** A scenario is not persisted, so its records are restored on a fresh install before the reload. */
async function reopenWithPreferences(
  page: Page,
  route: string,
  preferences: Record<string, string>,
): Promise<void> {
  await previewBackupOn(page);
  await confirmRestore(page);
  await page.getByText("Records restored").waitFor();
  await page.evaluate(
    (json) => localStorage.setItem("preferences", json),
    JSON.stringify(preferences),
  );
  await openPreview(page, { route });
}

export const screenStates: ScreenState[] = [
  { name: "backup-first", ...SAMPLE_BACKUP },
  { name: "backup-empty", route: "/backup" },
  { name: "backup-load-error", ...SAMPLE_BACKUP, faults: ["databaseRead"] },
  { name: "backup-confirm-dialog", ...SAMPLE_BACKUP, prepare: downloadBackup },
  {
    name: "backup-confirmed",
    ...SAMPLE_BACKUP,
    async prepare(page) {
      await downloadBackup(page);
      await getButton(page, "Mark as saved").click();
    },
  },
  {
    name: "backup-write-error",
    ...SAMPLE_BACKUP,
    faults: ["fileWrite"],
    prepare: (page) => getButton(page, "Back up now").click(),
  },
  {
    name: "backup-size-error",
    ...SAMPLE_BACKUP,
    faults: ["backupSize"],
    async prepare(page) {
      await getButton(page, "Back up now").click();
      await page.getByText("over the 100 MB limit").waitFor();
    },
  },
  {
    name: "backup-share-error",
    ...SAMPLE_BACKUP,
    faults: ["sharing"],
    prepare: (page) => getButton(page, "Back up now").click(),
  },
  {
    name: "backup-reminder",
    ...SAMPLE_BACKUP,
    prepare: (page) => reopenWithPreferences(page, "/", { firstUnbackedChangeDate: "2026-11-01" }),
  },
  {
    name: "backup-outdated",
    ...SAMPLE_BACKUP,
    async prepare(page) {
      await reopenWithPreferences(page, "/backup", {
        lastBackupDate: "2026-12-18",
        firstUnbackedChangeDate: "2026-12-21",
      });
      await page.getByText("You've made changes since then.").waitFor();
    },
  },
  { name: "restore-choose", route: "/backup/restore" },
  {
    name: "restore-truncated-file",
    route: "/backup/restore",
    prepare: (page) =>
      pickRestoreFile(page, { name: "a.json", text: '{"format":"hoursprout-backup",' }),
  },
  {
    name: "restore-csv-dialog",
    route: "/backup/restore",
    prepare: (page) => pickRestoreFile(page, { name: "hours.csv", text: "Date,Minutes" }),
  },
  {
    name: "restore-preview",
    ...OLDER_BACKUP,
    prepare: (page) => previewBackupOn(page, "sampleFamily"),
  },
  { name: "restore-preview-fresh", ...SAMPLE_BACKUP, prepare: (page) => previewBackupOn(page) },
  {
    name: "restore-preview-stress",
    route: "/backup",
    scenario: "stressTest",
    prepare: previewOwnBackup,
  },
  {
    name: "restore-replace-dialog",
    ...OLDER_BACKUP,
    prepare: (page) => openRestoreDialog(page, "sampleFamily"),
  },
  { name: "restore-fresh-dialog", ...SAMPLE_BACKUP, prepare: (page) => openRestoreDialog(page) },
  {
    name: "restore-progress",
    ...SAMPLE_BACKUP,
    prepare: (page) => restoreOwnBackup(page, ["databaseDelay"]),
  },
  {
    name: "restore-copy-error",
    ...SAMPLE_BACKUP,
    prepare: (page) => restoreOwnBackup(page, ["fileWrite"]),
  },
  { name: "restore-result", ...SAMPLE_BACKUP, prepare: (page) => restoreOwnBackup(page) },
  {
    name: "restore-preferences-error",
    ...SAMPLE_BACKUP,
    async prepare(page) {
      await restoreOwnBackup(page, ["preferencesWrite"]);
      await getButton(page, "Try again").waitFor();
    },
  },
  { name: "restore-saved-copies", ...SAMPLE_BACKUP, prepare: openSavedCopies },
  {
    name: "restore-unreadable-copy",
    ...SAMPLE_BACKUP,
    async prepare(page) {
      await openSavedCopies(page);
      await setFaults(page, ["fileRead"]);
      await getButton(page, /^Jan 7, 2027 at/).click();
      await page.getByText("Can't use this copy").waitFor();
    },
  },
  {
    name: "restore-delete-copy-dialog",
    ...SAMPLE_BACKUP,
    async prepare(page) {
      await openSavedCopies(page);
      await getButton(page, /^Jan 7, 2027 at/).click();
      await getButton(page, "Delete this copy").click();
    },
  },
];
