import { expect, type Page } from "@playwright/test";

import { getButton, openPreview, openSheet } from "../dev/browser/previewPage";
import { test } from "./fixtures";

test("logs one activity in 4 taps and undoes it in 1", async ({ page }) => {
  await openPreview(page, { scenario: "sampleFamily" });

  await getButton(page, "Log activity for Ada").click();
  await page.getByRole("radio", { name: "Math" }).click();
  await page.getByRole("radio", { name: "45 min" }).click();
  await getButton(page, "Save").click();
  await expect(getButton(page, "Thursday, January 7: 45 minutes")).toBeVisible();

  await getButton(page, "Undo").click();
  await expect(getButton(page, "Thursday, January 7: 0 minutes")).toBeVisible();
});

test("a chart bar opens History on its date", async ({ page }) => {
  await openPreview(page, { scenario: "sampleFamily" });

  await getButton(page, /^Tuesday, January 5:/).click();

  await expect(page.getByTestId("historyList").getByRole("heading")).toHaveText([
    "Tuesday, January 5",
  ]);
});

/** December 23 is on the third page of sampleFamily. */
async function scrollToThirdPage(page: Page) {
  await openPreview(page, { route: "/history", scenario: "sampleFamily" });
  await page.getByTestId("historyList").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByRole("heading", { name: "Dec 23" })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test("History loads older pages on scroll and returns to the top for a new filter", async ({
  page,
}) => {
  await scrollToThirdPage(page);

  await openSheet(getButton(page, "Student"));
  await page.getByRole("dialog").getByRole("radio", { name: "Ben" }).click();

  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeInViewport();
});

test("History keeps its scroll offset after a log is opened and closed", async ({ page }) => {
  await scrollToThirdPage(page);

  await getButton(page, /^Math, /)
    .first()
    .click();
  await getButton(page, "Close").click();

  await expect(getButton(page, "Select")).toBeVisible();
  expect(await page.getByTestId("historyList").evaluate((list) => list.scrollTop)).toBeGreaterThan(
    5000,
  );
});

test("History filters by a custom date range", async ({ page }) => {
  await openPreview(page, { route: "/history", scenario: "sampleFamily" });

  await openSheet(getButton(page, "Dates"));
  await openSheet(getButton(page, /^Start date/));
  await page.getByLabel("Date picker").fill("2027-01-05");
  await getButton(page, "Done").click();
  await getButton(page, "Show these dates").click();

  await expect(getButton(page, "Dates: Jan 5 – Jan 7")).toBeVisible();
});
