import { expect } from "@playwright/test";

import { getButton, openPreview } from "../dev/browser/previewPage";
import { downloadSharedFile, test } from "./fixtures";
import { addStudent, clickButtons, clickRadios, completeFirstRun, openTab } from "./steps";

test("a new user sets up, logs for two students, reloads, edits and exports", async ({ page }) => {
  await openPreview(page);
  await completeFirstRun(page);
  await addStudent(page, "Ben", "Grade 4");

  await clickButtons(page, "Log activity");
  await page.getByRole("checkbox", { name: "Everyone" }).click();
  await clickRadios(page, "Reading", "30 min");
  await page.getByLabel("Note (optional)").fill('Read "Holes", ch. 2');
  await clickButtons(page, "Save");
  await openTab(page, "History");
  await page.reload();

  await clickButtons(page, /^Reading, Ben/);
  await clickRadios(page, "45 min");
  await clickButtons(page, "Save", "Export");

  expect(await downloadSharedFile(getButton(page, "Export CSV"))).toEqual({
    name: "school-log_2026-27_20270107.csv",
    text:
      "\uFEFFDate,Student,Grade,Subject,Subject Type,Minutes,Hours,Note,Source\r\n" +
      '2027-01-07,Ada,7,Reading,Core,30,0.50,"Read ""Holes"", ch. 2",manual\r\n' +
      '2027-01-07,Ben,4,Reading,Core,45,0.75,"Read ""Holes"", ch. 2",manual\r\n',
  });
});
