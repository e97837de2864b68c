import { expect, type Page } from "@playwright/test";

import { getButton, openPreview } from "../dev/browser/previewPage";
import { downloadSharedFile, test } from "./fixtures";

const REPORT_ROUTE = "/export?format=report";

/** Exports the report and opens its HTML in place of the app. */
async function openExportedReport(page: Page) {
  const { text } = await downloadSharedFile(getButton(page, "Export PDF"));
  await page.goto("about:blank");
  await page.setContent(text);
}

/** Prints page to a PDF in the test's output directory and returns the size of each PDF page. */
async function printPageSizes(page: Page) {
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath("report.pdf"),
  });
  const mediaBoxes = pdf.toString("latin1").matchAll(/\/MediaBox \[0 0 (\d+) (\d+)\]/g);
  return [...mediaBoxes].map(([, width, height]) => `${width}×${height}`);
}

const PAGE_COUNT_CASES = [
  { scenario: "sampleFamily", periodName: "Whole year", studentCount: 3 },
  { scenario: "sampleFamily", periodName: "Quarter 2", studentCount: 3 },
  { scenario: "stressTest", periodName: "Whole year", studentCount: 12 },
] as const;

for (const { scenario, periodName, studentCount } of PAGE_COUNT_CASES) {
  test(`the report takes two US Letter pages per student: ${scenario}, ${periodName}`, async ({
    page,
  }) => {
    await openPreview(page, { route: REPORT_ROUTE, scenario });
    await page.getByRole("radio", { name: periodName }).click();
    await page.getByLabel("School name").fill("Maple Hill Homeschool");
    await page.getByLabel("Parent name").fill("Rachel Whitman");

    await openExportedReport(page);

    expect(await printPageSizes(page)).toEqual(Array(2 * studentCount).fill("612×792"));
  });
}

test("the report prints a note with HTML as text", async ({ page }) => {
  const note = "<img src=x onerror=alert(1)>";
  await openPreview(page, { route: "/logs/new", scenario: "singleStudent" });
  await page.getByRole("radio", { name: /^45 min/ }).click();
  await page.getByLabel("Note (optional)").fill(note);
  await getButton(page, "Save").click();
  await getButton(page, "Settings").click();
  await getButton(page, /^Export/).click();
  await page.getByRole("radio", { name: "Printable report" }).click();
  await page.getByRole("checkbox", { name: "Material covered" }).click();
  await page.getByRole("checkbox", { name: "Daily log" }).click();

  await openExportedReport(page);

  await expect(page.getByText(note, { exact: true })).toHaveCount(2);
  await expect(page.locator("img")).toHaveCount(0);
  expect(await printPageSizes(page)).toHaveLength(4);
});
