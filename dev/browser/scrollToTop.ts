import type { Locator } from "@playwright/test";

/** Scrolls target to the top of its scroll view, or as close to it as the content allows. */
export function scrollToTop(target: Locator): Promise<void> {
  return target.evaluate((element) => element.scrollIntoView({ block: "start" }));
}
