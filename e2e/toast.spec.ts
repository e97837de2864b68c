import { expect } from "@playwright/test";

import { getButton, openPreview } from "../dev/browser/previewPage";
import { test } from "./fixtures";

test("a toast stays above a footer with two buttons", async ({ page }) => {
  await openPreview(page, { route: "/logs/new", scenario: "singleStudent" });
  await page.getByRole("radio", { name: "45 min" }).click();
  await getButton(page, "Save").click();

  await getButton(page, "Log activity").click();
  await getButton(page, "New subject").click();
  await getButton(page, "Save and add another").waitFor();

  await expect(async () => {
    const toastBottom = await getButton(page, "Undo").evaluate(
      (element) => element.getBoundingClientRect().bottom,
    );
    const buttonTop = await getButton(page, "Save").evaluate(
      (element) => element.getBoundingClientRect().top,
    );
    expect(toastBottom).toBeLessThan(buttonTop);
  }).toPass({ timeout: 5000 });
});
