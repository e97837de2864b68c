import path from "node:path";

import { type Page, test } from "@playwright/test";

import { fontScaleLimits } from "@/theme/tokens";

import { listScreenStates, openScreenState } from "./screenState";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const LAYOUT_DELAY_MILLISECONDS = 350;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

for (const state of listScreenStates()) {
  test(state.name, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 24, bottom: 20 } });
    await openScreenState(page, state);

    const imagesByVariant = new Map<string, Buffer>();
    async function captureVariant(variantName: string): Promise<void> {
      await page.waitForTimeout(LAYOUT_DELAY_MILLISECONDS);
      const outputPath = path.join(OUTPUT_DIRECTORY, variantName, `${state.name}.png`);
      imagesByVariant.set(variantName, await page.screenshot({ path: outputPath }));
    }

    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await captureVariant(`${viewportName}-${colorScheme}`);
      }
    }
    await page.setViewportSize(VIEWPORTS.phone);
    await simulateLargeText(page);
    await captureVariant("large-text");

    await saveContactSheet(page, imagesByVariant, path.join(OUTPUT_DIRECTORY, `${state.name}.png`));
  });
}

/** Scales text as a phone does at 200%. A browser has no font scale for react-native-web to read. */
async function simulateLargeText(page: Page): Promise<void> {
  await page.evaluate((limits) => {
    for (const element of document.querySelectorAll<HTMLElement>(
      "div[dir=auto], h1, input, textarea",
    )) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes("Figtree")) continue;
      const scale = element.dataset.testid === "compactText" ? limits.compact : limits.standard;
      element.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
    }
  }, fontScaleLimits);
}

/** Saves every variant of one state side by side in one image. */
async function saveContactSheet(
  page: Page,
  imagesByVariant: Map<string, Buffer>,
  outputPath: string,
): Promise<void> {
  const imageTags = [...imagesByVariant].map(
    ([variantName, image]) =>
      `<img style="grid-area: ${variantName}; width: 100%" src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await page.goto("about:blank");
  await page.setViewportSize({ width: 1858, height: 860 });
  await page.setContent(`
    <body style='display: grid; gap: 8px; margin: 8px; background: gray;
      grid-template-columns: repeat(3, 390px) repeat(4, 156px);
      grid-template-areas:
        "phone-light phone-dark large-text small-light small-light small-dark small-dark"
        "phone-light phone-dark large-text tablet-light tablet-dark . ."'>${imageTags.join("")}</body>`);
  await page.screenshot({ path: outputPath });
}
