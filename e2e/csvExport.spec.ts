import { expect } from "@playwright/test";

import { getButton, openPreview } from "../dev/browser/previewPage";
import { downloadSharedFile, test } from "./fixtures";

test("the CSV of all 150,000 stressTest logs fits the 50 MB import limit", async ({ page }) => {
  await openPreview(page, { route: "/export", scenario: "stressTest" });
  await page.getByRole("radio", { name: "All dates" }).click();
  page.setDefaultTimeout(120_000);

  const { text } = await downloadSharedFile(getButton(page, "Export CSV"));

  expect(text.match(/,manual\r\n/g)?.length).toBe(150_000);
  expect(Buffer.byteLength(text)).toBeLessThan(50_000_000);
});
