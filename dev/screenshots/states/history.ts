import type { Page } from "@playwright/test";

import { getButton, openSheet } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const SAMPLE = { route: "/history", scenario: "sampleFamily" } as const;
const STRESS = { route: "/history", scenario: "stressTest" } as const;

async function setFilter(page: Page, filterName: string, choiceName: string): Promise<void> {
  await openSheet(getButton(page, filterName));
  await page.getByRole("dialog").getByRole("radio", { name: choiceName }).click();
}

async function selectYesterday(page: Page): Promise<void> {
  await getButton(page, "Select").click();
  await page.getByRole("checkbox", { name: "Yesterday" }).click();
}

async function openDeleteDialog(page: Page): Promise<void> {
  await selectYesterday(page);
  await getButton(page, "Delete").click();
}

async function deleteYesterday(page: Page): Promise<void> {
  await openDeleteDialog(page);
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
}

export const screenStates: ScreenState[] = [
  { name: "history", ...SAMPLE },
  { name: "history-stress", ...STRESS },
  { name: "history-empty", route: "/history", scenario: "singleStudent" },
  { name: "history-loading", ...SAMPLE, faults: ["databaseDelay"] },
  { name: "history-error", ...SAMPLE, faults: ["databaseRead"] },
  ...["Student", "Subject", "Type", "Dates"].map((filterName): ScreenState => ({
    name: `history-${filterName.toLowerCase()}-sheet`,
    ...SAMPLE,
    prepare: (page) => openSheet(getButton(page, filterName)),
  })),
  {
    name: "history-filtered",
    ...SAMPLE,
    async prepare(page) {
      await setFilter(page, "Student", "Ada");
      await setFilter(page, "Dates", "This week");
    },
  },
  {
    name: "history-stress-filtered",
    ...STRESS,
    async prepare(page) {
      await setFilter(page, "Student", "Aaliyah");
      await setFilter(page, "Subject", "American Government");
      await page.getByLabel("Search notes").fill("creek");
    },
  },
  {
    name: "history-search",
    ...SAMPLE,
    prepare: (page) => page.getByLabel("Search notes").fill("charlotte’s"),
  },
  {
    name: "history-no-matches",
    ...SAMPLE,
    prepare: (page) => page.getByLabel("Search notes").fill("volcano"),
  },
  {
    name: "history-selection",
    ...SAMPLE,
    async prepare(page) {
      await setFilter(page, "Student", "Ada");
      await selectYesterday(page);
    },
  },
  { name: "history-delete-dialog", ...SAMPLE, prepare: openDeleteDialog },
  { name: "history-delete-error", ...SAMPLE, faults: ["databaseWrite"], prepare: deleteYesterday },
  {
    name: "history-undo-toast",
    ...SAMPLE,
    async prepare(page) {
      await deleteYesterday(page);
      await getButton(page, "Undo").waitFor();
    },
  },
];
