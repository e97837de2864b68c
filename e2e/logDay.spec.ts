import { expect } from "@playwright/test";

import { getButton, openPreview, openSheet } from "../dev/browser/previewPage";
import { test } from "./fixtures";

test("logs everyone's day in 2 taps and undoes it in 1", async ({ page }) => {
  await openPreview(page, { scenario: "sampleFamily" });

  await getButton(page, "Log everyone's day, 15 left").click();
  await getButton(page, "Log all").click();

  await expect(getButton(page, "Everyone's day is logged")).toBeVisible();
  await expect(getButton(page, "Thursday, January 7: 675 minutes")).toBeVisible();

  await getButton(page, "Undo").click();

  await expect(getButton(page, "Log everyone's day, 15 left")).toBeVisible();
});

test("logs two unlogged weeks in 3 taps", async ({ page }) => {
  await openPreview(page, { scenario: "unloggedDays" });
  await expect(page.getByText("10 days aren't logged yet.")).toBeVisible();

  await getButton(page, "Catch up").click();
  await page.getByRole("checkbox", { name: "Select all" }).click();
  await getButton(page, "Log 10 days").click();

  await expect(page.getByText("All caught up")).toBeVisible();
  await page.goBack();
  await expect(getButton(page, "Wednesday, January 6: 675 minutes")).toBeVisible();
  await expect(getButton(page, "Catch up")).toBeHidden();
});

test("keeps every key typed into a row's note", async ({ page }) => {
  await openPreview(page, { scenario: "sampleFamily", route: "/logs/day?studentId=ada" });

  await openSheet(getButton(page, "Add note, Math for Ada"));
  await page.getByLabel("Note (optional)").pressSequentially("Fractions, lesson 43");
  await getButton(page, "Done").click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("Fractions, lesson 43")).toBeVisible();
});
