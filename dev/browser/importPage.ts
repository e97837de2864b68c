import type { Page } from "@playwright/test";

import { getButton } from "./previewPage";

/** On /import, picks a file with the given content. */
export async function pickSpreadsheet(
  page: Page,
  content: string | Buffer,
  name = "Our school hours.csv",
): Promise<void> {
  const chooserEvent = page.waitForEvent("filechooser");
  await getButton(page, /^(Choose a CSV|Import another) file$/).click();
  await (await chooserEvent).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}
