import type { Page } from "@playwright/test";

import { getButton, openSheet } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const NEW_LOG = { route: "/logs/new", scenario: "sampleFamily" } as const;
const HISTORY = { route: "/history", scenario: "sampleFamily" } as const;

async function fillForm(page: Page): Promise<void> {
  await page.getByRole("checkbox", { name: "Ada" }).click();
  await page.getByRole("checkbox", { name: "Ben" }).click();
  await page.getByRole("radio", { name: "Reading" }).click();
  await page.getByRole("radio", { name: "45 min" }).click();
  await page.getByLabel("Note (optional)").fill("Charlotte's Web, chapters 3 and 4");
}

async function openNewestLog(page: Page): Promise<void> {
  await getButton(page, /^PE, Cora/)
    .first()
    .click();
}

export const screenStates: ScreenState[] = [
  { name: "log-activity", ...NEW_LOG, prepare: fillForm },
  { name: "log-activity-single-student", route: "/logs/new", scenario: "singleStudent" },
  { name: "log-activity-stress", route: "/logs/new?studentId=long", scenario: "stressTest" },
  {
    name: "log-activity-stress-subject-selected",
    route: "/logs/new?studentId=ada",
    scenario: "stressTest",
    prepare: (page) => page.getByRole("radio", { name: "Unit study 40" }).click(),
  },
  { name: "log-activity-errors", ...NEW_LOG, prepare: (page) => getButton(page, "Save").click() },
  {
    name: "log-activity-long-note",
    ...NEW_LOG,
    prepare: (page) => page.getByLabel("Note (optional)").fill("We read aloud. ".repeat(40)),
  },
  { name: "log-activity-outside-years", ...NEW_LOG, route: "/logs/new?date=2026-07-04" },
  {
    name: "log-activity-date-picker",
    ...NEW_LOG,
    prepare: (page) => openSheet(getButton(page, "Pick a date")),
  },
  {
    name: "log-activity-save-error",
    ...NEW_LOG,
    faults: ["databaseWrite"],
    async prepare(page) {
      await fillForm(page);
      await getButton(page, "Save").click();
    },
  },
  { name: "log-activity-no-student", route: "/logs/new" },
  {
    name: "log-activity-no-subject",
    route: "/logs/new",
    async prepare(page) {
      await getButton(page, "Add a student").click();
      await page.getByRole("textbox", { name: "Name" }).fill("Ada");
      await page.getByRole("radio", { name: "Grade 3" }).click();
      await getButton(page, "Save").click();
      await getButton(page, "Add a subject").waitFor();
    },
  },
  { name: "log-edit", ...HISTORY, prepare: openNewestLog },
  {
    name: "log-edit-delete-dialog",
    ...HISTORY,
    async prepare(page) {
      await openNewestLog(page);
      await getButton(page, "Delete").click();
    },
  },
  { name: "log-edit-not-found", route: "/logs/missing" },
];
