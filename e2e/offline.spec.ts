import { expect } from "@playwright/test";

import { getButton, openPreview } from "../dev/browser/previewPage";
import { downloadSharedFile, test } from "./fixtures";
import { clickButtons, clickRadios, openTab } from "./steps";

test("acceptance 11: logs, edits and exports with the network off", async ({ page, context }) => {
  await openPreview(page, { scenario: "singleStudent" });
  await page.waitForLoadState("networkidle");
  // Chromium requests the tab's icon again on each navigation, which logs an error offline.
  await page.locator("link[rel=icon]").evaluate((link) => link.setAttribute("href", "data:,"));
  await context.setOffline(true);

  await clickButtons(page, "Log activity");
  await clickRadios(page, "45 min");
  await clickButtons(page, "Save");
  await openTab(page, "History");
  await clickButtons(page, "Math, Ada, 45 min");
  await clickRadios(page, "30 min");
  await clickButtons(page, "Save", "Export");

  const { text } = await downloadSharedFile(getButton(page, "Export CSV"));
  expect(text).toContain("\r\n2027-01-07,Ada,3,Math,Core,30,0.50,,manual\r\n");
});
