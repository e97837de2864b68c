import { expect, type Page } from "@playwright/test";

import { confirmRestore, downloadBackup, pickRestoreFile } from "../dev/browser/backupPage";
import { getButton, openPreview, openSheet, PHONE_CONTEXT } from "../dev/browser/previewPage";
import { downloadSharedFile, test } from "./fixtures";
import { addStudent, clickButtons, clickRadios, completeFirstRun, openTab } from "./steps";

const SIBLING_GRADES = { Ben: "Grade 4", Cora: "Kindergarten", Dan: "Grade 12" };
const AUTUMN_SPREADSHEET =
  "Date,Child,Subject,Time\n9/14/2026,ada,Math,1:30\n9/15/2026,Ben,Piano,45 min\n";
/** The weekdays of January 11 to February 5, 2027, less the week of January 25. */
const LOGGED_DATES = [
  "01-11",
  "01-12",
  "01-13",
  "01-14",
  "01-15",
  "01-18",
  "01-19",
  "01-20",
  "01-21",
  "01-22",
  "02-01",
  "02-02",
  "02-03",
  "02-04",
  "02-05",
];

function openAppOn(page: Page, monthAndDay: string) {
  return openPreview(page, { now: `2027-${monthAndDay}T18:00:00Z` });
}

async function importSpreadsheet(page: Page) {
  await clickButtons(page, "Settings", "Import a spreadsheet");
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    clickButtons(page, "Choose a CSV file"),
  ]);
  await chooser.setFiles({
    name: "autumn.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(AUTUMN_SPREADSHEET),
  });
  await clickButtons(page, "Import 2 logs");
  await expect(getButton(page, "Undo import")).toBeVisible();
}

async function scheduleDailyMath(page: Page) {
  await openAppOn(page, "01-10");
  await openTab(page, "Students");
  await clickButtons(page, /^Ada, /, /^Weekly Schedule/);
  await openSheet(getButton(page, "Add to Monday"));
  await clickRadios(page, "Math", "60 min");
  for (const name of ["Tuesday", "Wednesday", "Thursday", "Friday"])
    await page.getByRole("checkbox", { name }).click();
  await clickButtons(page, "Save", "Back", "Back");

  for (const name of Object.keys(SIBLING_GRADES)) {
    await clickButtons(page, new RegExp(`^${name}, `), /^Weekly Schedule/);
    await openSheet(getButton(page, /^Copy another student's week/));
    await clickButtons(page, /^Ada/, "Back", "Back");
  }
}

async function logMonth(page: Page) {
  for (const monthAndDay of LOGGED_DATES) {
    await openAppOn(page, monthAndDay);
    await clickButtons(page, "Log everyone's day, 4 left", "Log all");
    await expect(getButton(page, "Everyone's day is logged")).toBeVisible();
  }
}

async function exportFirstYear(page: Page) {
  await clickButtons(page, "Settings", /^Export/);
  await clickRadios(page, "2026-27");
  return (await downloadSharedFile(getButton(page, "Export CSV"))).text;
}

test("a family's records survive a year of use and a move to a new phone", async ({
  page,
  browser,
}) => {
  test.slow();

  await test.step("set up four students", async () => {
    await openAppOn(page, "01-10");
    await completeFirstRun(page);
    for (const [name, gradeLabel] of Object.entries(SIBLING_GRADES))
      await addStudent(page, name, gradeLabel);
  });
  await test.step("import the autumn's spreadsheet", () => importSpreadsheet(page));
  await test.step("create schedules", () => scheduleDailyMath(page));
  await test.step("log three of four weeks", () => logMonth(page));

  await test.step("undo a wrong log", async () => {
    await clickButtons(page, "Log activity for Ada");
    await clickRadios(page, "Reading", "90 min");
    await clickButtons(page, "Save");
    await expect(getButton(page, "Friday, February 5: 330 minutes")).toBeVisible();
    await clickButtons(page, "Undo");
    await expect(getButton(page, "Friday, February 5: 240 minutes")).toBeVisible();
  });

  await test.step("backfill the unlogged week", async () => {
    await clickButtons(page, "Catch up");
    for (const day of [25, 26, 27, 28, 29])
      await page.getByRole("checkbox", { name: `January ${day}` }).click();
    await clickButtons(page, "Log 5 days");
    await expect(getButton(page, "Undo")).toBeVisible();
  });

  await test.step("report the second quarter", async () => {
    await openAppOn(page, "02-06");
    await openTab(page, "Students");
    await clickButtons(page, /^Ada, .*21\.5 h/, /^Report/);
    await clickRadios(page, "Quarter 2");
    const report = await downloadSharedFile(getButton(page, "Export PDF"));
    // The quarter ends on January 14, so year to date is 4 scheduled hours and the imported 1:30.
    expect(report.text).toContain("5 h 30 min");
  });

  await openAppOn(page, "08-02");
  const firstYearCsv = await exportFirstYear(page);

  await test.step("start the next school year", async () => {
    await clickButtons(
      page,
      "Back",
      "Back",
      /^Add (a |next )?year/,
      "Save",
      "Switch year",
      "Update 4 students",
    );
    await expect(getButton(page, /^Ada, Grade 8/)).toBeVisible();
  });

  await test.step("restore a backup on a new phone", async () => {
    await clickButtons(page, "Settings", /^Backup & Restore/);
    const backupPath = await downloadBackup(page);
    const newPhone = await browser.newPage(PHONE_CONTEXT);
    await openAppOn(newPhone, "08-02");
    await clickButtons(newPhone, "Restore from a backup");
    await pickRestoreFile(newPhone, backupPath);
    await confirmRestore(newPhone);
    await clickButtons(newPhone, "Go to Dashboard");

    expect(await exportFirstYear(newPhone)).toBe(firstYearCsv);
    await newPhone.close();
  });
});
