import type { Page } from "@playwright/test";

import { getButton, openSheet } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const EVERYONE = { route: "/logs/day", scenario: "sampleFamily" } as const;
const ADA = { route: "/logs/day?studentId=ada", scenario: "sampleFamily" } as const;

async function enterNote(page: Page): Promise<void> {
  await openSheet(getButton(page, "Add note, Reading for Ada"));
  await page.getByLabel("Note (optional)").fill("Charlotte's Web, chapters 3 and 4");
  await page.getByRole("switch", { name: "Away from home" }).click();
}

async function enterInvalidDuration(page: Page): Promise<void> {
  await openSheet(getButton(page, /^Duration, Math for Ada/));
  await page.getByLabel("Minutes", { exact: true }).fill("800");
  await getButton(page, "Done").click();
}

export const screenStates: ScreenState[] = [
  { name: "log-day-everyone", ...EVERYONE },
  { name: "log-day-stress", route: "/logs/day", scenario: "stressTest" },
  { name: "log-day-partly-logged", ...EVERYONE, route: "/logs/day?date=2027-01-06" },
  {
    name: "log-day-fully-logged",
    ...EVERYONE,
    async prepare(page) {
      await getButton(page, "Log all").click();
      await getButton(page, "Everyone's day is logged").click();
    },
  },
  { name: "log-day-day-off", ...EVERYONE, route: "/logs/day?date=2026-11-25" },
  { name: "log-day-weekend", ...EVERYONE, route: "/logs/day?date=2027-01-02" },
  { name: "log-day-outside-year", ...ADA, route: `${ADA.route}&date=2026-06-01` },
  { name: "log-day-no-schedule", ...ADA, scenario: "singleStudent" },
  { name: "log-day-no-students", route: "/logs/day" },
  { name: "log-day-not-found", route: "/logs/day?studentId=missing" },
  { name: "log-day-note-sheet", ...ADA, prepare: enterNote },
  { name: "log-day-duration-sheet-error", ...ADA, prepare: enterInvalidDuration },
  {
    name: "log-day-save-error",
    ...ADA,
    faults: ["databaseWrite"],
    async prepare(page) {
      await enterNote(page);
      await getButton(page, "Done").click();
      await getButton(page, "Log all").click();
    },
  },
  {
    name: "log-day-step-dialog",
    ...EVERYONE,
    async prepare(page) {
      await getButton(page, "Skip Ada").click();
      await getButton(page, "Previous day").click();
    },
  },
];
