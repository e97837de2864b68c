import { expect, type Page } from "@playwright/test";
import type axeCore from "axe-core";

import { listScreenStates, openScreenState } from "../dev/screenshots/screenState";
import { test } from "./fixtures";

declare const axe: typeof axeCore;

/**
 * Runs in the page. An avatar's initial is a symbol, which WCAG 2.5.3 excludes from a control's
 * visible label, so that one rule runs with the initials hidden. Every other rule sees them.
 */
async function runAxe() {
  const labelRuleId = "label-content-name-mismatch";
  const otherResults = await axe.run({
    resultTypes: ["violations"],
    rules: { [labelRuleId]: { enabled: false } },
  });

  const style = document.head.appendChild(document.createElement("style"));
  style.textContent = "[data-testid=initialTile] { visibility: hidden }";
  const labelResults = await axe.run({ resultTypes: ["violations"], runOnly: [labelRuleId] });
  style.remove();
  return [...otherResults.violations, ...labelResults.violations];
}

async function listSeriousViolations(page: Page) {
  const violations = await page.evaluate(runAxe);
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
