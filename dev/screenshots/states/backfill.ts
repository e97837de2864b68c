import type { Page } from "@playwright/test";

import { getButton, openSheet } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const TWO_WEEKS = { route: "/logs/backfill", scenario: "unloggedDays" } as const;

async function logAllDays(page: Page): Promise<void> {
  await page.getByRole("checkbox", { name: "Select all" }).click();
  await getButton(page, "Log 10 days").click();
}

export const screenStates: ScreenState[] = [
  { name: "backfill-list", ...TWO_WEEKS },
  {
    name: "backfill-day-off-for-one-student",
    ...TWO_WEEKS,
    async prepare(page) {
      await page.getByRole("radio", { name: "Ben" }).click();
      await page.getByRole("checkbox", { name: "January 5, Ben" }).click();
      await getButton(page, "Mark as day off").click();
      await page.getByRole("radio", { name: "Everyone" }).click();
      await page.getByRole("checkbox", { name: "January 5, Ada, Cora" }).click();
    },
  },
  {
    name: "backfill-caught-up",
    ...TWO_WEEKS,
    async prepare(page) {
      await logAllDays(page);
      await page.getByText("All caught up").waitFor();
    },
  },
  { name: "backfill-save-error", ...TWO_WEEKS, faults: ["databaseWrite"], prepare: logAllDays },
  { name: "backfill-no-schedule", route: "/logs/backfill", scenario: "singleStudent" },
  {
    name: "backfill-no-logs",
    route: "/logs/backfill",
    scenario: "singleStudent",
    async prepare(page) {
      await getButton(page, "Add a schedule").click();
      await openSheet(getButton(page, "Add to Monday"));
      await page.getByRole("radio", { name: "Math" }).click();
      await page.getByRole("radio", { name: "45 min" }).click();
      await getButton(page, "Save").click();
      await getButton(page, "Back").click();
    },
  },
  {
    name: "backfill-no-school-year",
    route: "/logs/backfill",
    async prepare(page) {
      await getButton(page, "Add a student").click();
      await page.getByRole("textbox", { name: "Name" }).fill("Ada");
      await page.getByRole("radio", { name: "Grade 3" }).click();
      await getButton(page, "Save").click();
      await page.getByText("No school year yet").waitFor();
    },
  },
  { name: "backfill-stress", route: "/logs/backfill", scenario: "stressTest" },
];
