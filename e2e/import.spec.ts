import { readFileSync } from "node:fs";
import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { pickSpreadsheet } from "../dev/browser/importPage";
import { getButton, openPreview, openSheet } from "../dev/browser/previewPage";
import { downloadSharedFile, test } from "./fixtures";

const FIXTURE_DIRECTORY = path.join(__dirname, "../test/fixtures");
const SCHOOL_YEAR_CSV = readFileSync(path.join(FIXTURE_DIRECTORY, "school-year.csv"), "utf8");

async function importSchoolYear(page: Page) {
  await openPreview(page, { route: "/import" });
  await pickSpreadsheet(page, SCHOOL_YEAR_CSV);
  await getButton(page, "Import 3,238 logs").click();
  await page.getByText("3,238 logs imported").waitFor();
}

test("a year imported into a fresh install exports byte for byte", async ({ page }) => {
  await importSchoolYear(page);

  await openPreview(page, { route: "/export" });
  await page.getByText("3,238 rows").waitFor();
  const { text } = await downloadSharedFile(getButton(page, "Export CSV"));

  expect(text).toBe(SCHOOL_YEAR_CSV);
});

test("undo leaves no logs", async ({ page }) => {
  await importSchoolYear(page);

  await getButton(page, "Undo import").click();
  await getButton(page, "Import 3,238 logs").waitFor();
  await openPreview(page, { route: "/history" });

  await expect(page.getByText("No activities logged yet.")).toBeVisible();
});

test("a column per subject is imported for a student typed in the preview", async ({ page }) => {
  await openPreview(page, { route: "/import" });
  await pickSpreadsheet(
    page,
    readFileSync(path.join(FIXTURE_DIRECTORY, "import/subject-columns.csv")),
  );

  await openSheet(getButton(page, "Choose the student"));
  await page.getByLabel("New student's name").pressSequentially("Dora");
  await page.getByRole("radio", { name: "Grade 2" }).click();
  await getButton(page, "Done").click();
  await getButton(page, "Import 4 logs").click();
  await getButton(page, "Go to Dashboard").click();
  await page.getByRole("tab", { name: "Students" }).click();

  await expect(getButton(page, /Dora, Grade 2.*4\.2 h/)).toBeVisible();
});
