import type { Page } from "@playwright/test";

import { getButton } from "../../browser/previewPage";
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
  { name: "backfill-stress", route: "/logs/backfill", scenario: "stressTest" },
];
