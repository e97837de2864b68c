import { expect, type Page } from "@playwright/test";

import { getButton, openPreview, setFaults } from "../dev/browser/previewPage";
import { test } from "./fixtures";

const SCHEDULE = { route: "/students/ada/schedule", scenario: "sampleFamily" } as const;
/** Longer than the delay after which react-native-web calls onPressIn. */
const PRESS_MILLISECONDS = 300;

function getMondayRows(page: Page) {
  return getButton(page, /^Monday: /);
}

/** Drags Monday's row of subjectName by its handle onto Monday's row of targetSubjectName. */
async function dragMondayRow(page: Page, subjectName: string, targetSubjectName: string) {
  await page.getByLabel(`Drag ${subjectName}`).first().hover();
  const target = await page.getByLabel(`Drag ${targetSubjectName}`).first().boundingBox();
  if (!target) throw new Error(`The drag handle of ${targetSubjectName} has no bounding box`);

  await page.mouse.down();
  await page.waitForTimeout(PRESS_MILLISECONDS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

test("a drag moves a row down", async ({ page }) => {
  await openPreview(page, SCHEDULE);

  await dragMondayRow(page, "Math", "History");

  await expect(getMondayRows(page)).toContainText(["Reading", "History", "Math", "Art", "PE"]);
});

test("a second drag starts from the result of the first", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openPreview(page, SCHEDULE);
  await dragMondayRow(page, "Math", "History");
  await expect(getMondayRows(page).first()).toContainText("Reading");

  await dragMondayRow(page, "PE", "History");

  await expect(getMondayRows(page)).toContainText(["Reading", "PE", "History", "Math", "Art"]);
});

test("a drag whose write fails restores the stored order", async ({ page }) => {
  await openPreview(page, SCHEDULE);
  await setFaults(page, ["databaseWrite"]);

  await dragMondayRow(page, "Math", "History");

  await expect(page.getByText("Couldn't save — try again")).toBeVisible();
  await expect(getMondayRows(page)).toContainText(["Math", "Reading", "History", "Art", "PE"]);
});

for (const delay of [0, PRESS_MILLISECONDS]) {
  test(`a row opens after a ${delay} ms press on its handle`, async ({ page }) => {
    await openPreview(page, SCHEDULE);
    await page.getByLabel("Drag Math").first().click({ delay });

    await getButton(page, "Monday: Math, 1 h").click();

    await expect(page.getByRole("dialog", { name: "Math on Monday" })).toBeVisible();
  });
}

test("the weekday parameter scrolls that day into view", async ({ page }) => {
  await openPreview(page, { ...SCHEDULE, route: `${SCHEDULE.route}?weekday=5` });

  await expect(page.getByRole("heading", { name: "Friday" })).toBeInViewport();
});
