import { expect, type Page } from "@playwright/test";
import type axeCore from "axe-core";

import { listScreenStates, openScreenState } from "../dev/screenshots/screenState";
import { test } from "./fixtures";

declare const axe: typeof axeCore;

async function listSeriousViolations(page: Page) {
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

for (const state of listScreenStates()) {
  test(`${state.name} has no serious axe violation in either theme`, async ({ page }) => {
    await openScreenState(page, state);
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });

    const light = await listSeriousViolations(page);
    await page.emulateMedia({ colorScheme: "dark" });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
    );
    const dark = await listSeriousViolations(page);

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}
