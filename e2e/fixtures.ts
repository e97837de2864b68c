import { readFile } from "node:fs/promises";

import { test as base, expect, type Locator } from "@playwright/test";

/** React logs the error that the render fault throws, although the error boundary catches it. */
const EXPECTED_ERROR_TEXT = "Simulated fault render";

/** Fails a test on any other console error or uncaught exception. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errors.push(message.text());
    });
    await runTest(page);
    expect(errors.filter((error) => !error.includes(EXPECTED_ERROR_TEXT))).toEqual([]);
  },
});

/** Clicks button and returns the file that the preview's share sheet stand-in downloads. */
export async function downloadSharedFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}
