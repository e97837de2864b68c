import { expect } from "@playwright/test";

import { getButton, openPreview, openSheet } from "../dev/browser/previewPage";
import { test } from "./fixtures";

const SCHEDULE = { route: "/students/ada/schedule", scenario: "sampleFamily" } as const;

// The footer's height arrives during the slide-in, which reduced motion skips.
test("a sheet that slides in ends with its main button on screen", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openPreview(page, { route: "/settings" });

  await openSheet(getButton(page, /^Duration presets/));

  await expect(getButton(page, "Add preset")).toBeInViewport({ ratio: 1 });
});

test("a sheet that shrinks keeps its focused input above the footer", async ({ page }) => {
  await openPreview(page, SCHEDULE);
  await openSheet(getButton(page, "Add to Monday"));
  const input = page.getByLabel("Minutes", { exact: true });
  await input.focus();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(async () => {
    const inputBottom = await input.evaluate((element) => element.getBoundingClientRect().bottom);
    const buttonTop = await getButton(page, "Save").evaluate(
      (element) => element.getBoundingClientRect().top,
    );
    expect(buttonTop).toBeLessThan(400);
    expect(inputBottom).toBeLessThan(buttonTop);
  }).toPass({ timeout: 5000 });
});
