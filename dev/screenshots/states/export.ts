import type { Page } from "@playwright/test";

import { getButton, openSheet, setFaults } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const CSV = { route: "/export", scenario: "sampleFamily" } as const;
const REPORT = { route: "/export?format=report", scenario: "sampleFamily" } as const;

function selectRadio(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name }).click();
}

async function openQuarterSheet(page: Page): Promise<void> {
  await selectRadio(page, "Quarter 2");
  await openSheet(getButton(page, "Edit quarters"));
}

async function editFirstQuarter(page: Page): Promise<void> {
  await openQuarterSheet(page);
  await openSheet(getButton(page, /^Quarter 1 ends/));
  await page.getByLabel("Date picker").fill("2026-11-15");
  await getButton(page, "Done").click();
}

async function exportUntilFailure(page: Page): Promise<void> {
  await getButton(page, "Export CSV").click();
  await page.getByRole("alert").waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "export-csv", ...CSV },
  { name: "export-csv-stress", ...CSV, scenario: "stressTest" },
  { name: "export-csv-empty", route: "/export" },
  { name: "export-csv-custom-range", ...CSV, prepare: (page) => selectRadio(page, "Custom range") },
  {
    name: "export-csv-reversed-range",
    ...CSV,
    async prepare(page) {
      await selectRadio(page, "Custom range");
      await openSheet(getButton(page, /^End date/));
      await page.getByLabel("Date picker").fill("2026-01-01");
      await getButton(page, "Done").click();
    },
  },
  { name: "export-csv-disk-full", ...CSV, faults: ["fileWrite"], prepare: exportUntilFailure },
  { name: "export-csv-share-error", ...CSV, faults: ["sharing"], prepare: exportUntilFailure },
  {
    name: "export-load-error",
    ...CSV,
    async prepare(page) {
      await page.getByText(/ rows$/).waitFor();
      await setFaults(page, ["databaseRead"]);
      await selectRadio(page, "All dates");
    },
  },
  { name: "export-student-not-found", route: "/export?studentId=missing" },
  { name: "export-report", ...REPORT },
  {
    name: "export-report-stress",
    ...REPORT,
    scenario: "stressTest",
    prepare: (page) =>
      page
        .getByText(/^Totals for/)
        .evaluate((heading) => heading.scrollIntoView({ block: "center" })),
  },
  { name: "export-report-quarter", ...REPORT, prepare: (page) => selectRadio(page, "Quarter 2") },
  { name: "export-report-empty", ...REPORT, prepare: (page) => selectRadio(page, "Quarter 4") },
  {
    name: "export-report-several-years",
    route: "/export?format=report&studentId=ada",
    scenario: "tenYearLogs",
    prepare: (page) => selectRadio(page, "All dates"),
  },
  {
    name: "export-report-errors",
    ...REPORT,
    async prepare(page) {
      await page.getByRole("checkbox", { name: "Summary" }).click();
      await page.getByRole("checkbox", { name: "Attendance" }).click();
      await page.getByLabel("Parent name").fill("Rachel Whitman ".repeat(5));
    },
  },
  { name: "export-quarters-sheet", ...REPORT, prepare: openQuarterSheet },
  { name: "export-quarters-edited", ...REPORT, prepare: editFirstQuarter },
  {
    name: "export-quarters-save-error",
    ...REPORT,
    faults: ["databaseWrite"],
    async prepare(page) {
      await editFirstQuarter(page);
      await getButton(page, "Save").click();
    },
  },
];
