import { type BrowserContextOptions, expect, type Locator, type Page } from "@playwright/test";

import type { ScenarioName } from "../scenarios/scenarios";
import type { FaultName } from "../services/faults";

/** Thursday, January 7, 2027, in the morning. */
const DEFAULT_TIME = "2027-01-07T09:41:00-06:00";
const STARTUP_TIMEOUT_MILLISECONDS = 120_000;
const SHEET_ANIMATION_MILLISECONDS = 400;

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  timezoneId: "America/Chicago",
  locale: "en-US",
} satisfies BrowserContextOptions;

export interface PreviewOptions {
  route?: string;
  /** Without a scenario the preview is a fresh install that persists across reloads. */
  scenario?: ScenarioName;
  randomSeed?: number;
  faults?: FaultName[];
  /** An ISO timestamp at which the page's clock starts. */
  now?: string;
}

/** Resolves once the first screen has rendered. */
export async function openPreview(
  page: Page,
  { route = "/", scenario, randomSeed, faults = [], now = DEFAULT_TIME }: PreviewOptions = {},
): Promise<void> {
  const url = new URL(route, process.env.PREVIEW_URL);
  if (scenario) url.searchParams.set("scenario", scenario);
  if (randomSeed !== undefined) url.searchParams.set("seed", String(randomSeed));
  for (const fault of faults) url.searchParams.append("fault", fault);

  await shiftClock(page, Date.parse(now) - Date.now());
  await page.goto(url.href);
  await expect(page.getByTestId("screen").last()).toBeVisible({
    timeout: STARTUP_TIMEOUT_MILLISECONDS,
  });
}

/** Shifts Date alone. page.clock also replaces timers and animation frames, which distorts timings. */
async function shiftClock(page: Page, offsetMilliseconds: number): Promise<void> {
  await page.addInitScript(`{
    const SystemDate = (window.SystemDate ??= Date);
    window.Date = class extends SystemDate {
      constructor(...args) { super(...(args.length > 0 ? args : [Date.now()])); }
      static now() { return SystemDate.now() + ${offsetMilliseconds}; }
    };
  }`);
}

export async function setFaults(page: Page, faults: FaultName[]): Promise<void> {
  await page.evaluate((faultNames) => {
    window.previewFaults = faultNames;
  }, faults);
}

/** A string name must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Waits for the slide-in, because Playwright would scroll a sheet that is still off screen. */
export async function openSheet(trigger: Locator): Promise<void> {
  await trigger.click();
  await expect(trigger.page().getByRole("dialog").getByRole("heading").first()).toBeInViewport();
  await trigger.page().waitForTimeout(SHEET_ANIMATION_MILLISECONDS);
}
