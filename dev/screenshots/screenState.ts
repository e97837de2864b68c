import { readdirSync } from "node:fs";
import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { openPreview, type PreviewOptions } from "../browser/previewPage";

const ANIMATION_MILLISECONDS = 400;

/** One screen, sheet or dialog in one state. Screenshots and the axe test visit every state. */
export interface ScreenState extends PreviewOptions {
  /** Unique, in kebab case, starting with the feature: "students-add-errors". */
  name: string;
  /** Brings the opened route to the state. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Collects the `screenStates` export of every file in ./states. */
export function listScreenStates(): ScreenState[] {
  const statesDirectory = path.join(__dirname, "states");
  return readdirSync(statesDirectory).flatMap(
    (fileName): ScreenState[] => require(path.join(statesDirectory, fileName)).screenStates,
  );
}

export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
  await openPreview(page, state);
  await state.prepare?.(page);
  if (!state.faults?.includes("databaseDelay")) {
    await expect(page.getByTestId("loadingState").filter({ visible: true })).toHaveCount(0);
  }
  await page.waitForTimeout(ANIMATION_MILLISECONDS);
}
