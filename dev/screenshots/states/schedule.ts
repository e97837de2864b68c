import type { Page } from "@playwright/test";

import { getButton, openSheet, setFaults } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const FAMILY_SCHEDULE = { route: "/students/ada/schedule", scenario: "sampleFamily" } as const;
const STRESS_SCHEDULE = { route: "/students/long/schedule", scenario: "stressTest" } as const;
const FAMILY_READING = { route: "/subjects/reading", scenario: "sampleFamily" } as const;

async function openScheduleFromTabs(page: Page, studentName: string): Promise<void> {
  await page.getByRole("tab", { name: "Students" }).click();
  await getButton(page, new RegExp(`^${studentName}, `)).click();
  await getButton(page, /^Weekly Schedule/).click();
}

async function archiveSubjectAndOpenSchedule(page: Page): Promise<void> {
  await getButton(page, /^Archive subject/).click();
  await openScheduleFromTabs(page, "Ada");
}

async function selectCopyTargets(page: Page): Promise<void> {
  await openSheet(getButton(page, "Monday, Copy day to…"));
  await page.getByRole("checkbox", { name: /^Wednesday/ }).click();
  await page.getByRole("checkbox", { name: /^Friday/ }).click();
}

export const screenStates: ScreenState[] = [
  { name: "schedule-week", ...FAMILY_SCHEDULE },
  { name: "schedule-week-stress", ...STRESS_SCHEDULE },
  { name: "schedule-empty", ...FAMILY_SCHEDULE, scenario: "singleStudent" },
  { name: "schedule-linked-day", ...FAMILY_SCHEDULE, route: "/students/ada/schedule?weekday=3" },
  {
    name: "schedule-empty-with-sibling",
    route: "/students/new",
    scenario: "sampleFamily",
    async prepare(page) {
      await page.getByLabel("Name").fill("Dora");
      await page.getByRole("radio", { name: "Grade 2" }).click();
      await getButton(page, "Save").click();
      await openScheduleFromTabs(page, "Dora");
    },
  },
  { name: "schedule-archived-subject", ...FAMILY_READING, prepare: archiveSubjectAndOpenSchedule },
  {
    name: "schedule-archived-subject-sheet",
    ...FAMILY_READING,
    async prepare(page) {
      await archiveSubjectAndOpenSchedule(page);
      await openSheet(getButton(page, /^Monday: Reading/));
    },
  },
  { name: "schedule-loading", ...FAMILY_SCHEDULE, faults: ["databaseDelay"] },
  { name: "schedule-not-found", route: "/students/missing/schedule" },
  {
    name: "schedule-add-sheet",
    ...FAMILY_SCHEDULE,
    async prepare(page) {
      await openSheet(getButton(page, "Add to Monday"));
      await page.getByRole("radio", { name: "Science" }).click();
      await page.getByRole("radio", { name: "45 min" }).click();
      await page.getByRole("checkbox", { name: "Wednesday" }).click();
    },
  },
  {
    name: "schedule-add-sheet-errors",
    ...FAMILY_SCHEDULE,
    async prepare(page) {
      await openSheet(getButton(page, "Add to Monday"));
      await page.getByRole("checkbox", { name: "Monday" }).click();
      await getButton(page, "Save").click();
    },
  },
  {
    name: "schedule-edit-sheet",
    ...FAMILY_SCHEDULE,
    prepare: (page) => openSheet(getButton(page, "Monday: Math, 1 h")),
  },
  {
    name: "schedule-edit-sheet-stress",
    ...STRESS_SCHEDULE,
    prepare: (page) => openSheet(getButton(page, /^Monday: /).first()),
  },
  { name: "schedule-copy-day-sheet", ...FAMILY_SCHEDULE, prepare: selectCopyTargets },
  {
    name: "schedule-copy-day-dialog",
    ...FAMILY_SCHEDULE,
    async prepare(page) {
      await selectCopyTargets(page);
      await getButton(page, "Copy").click();
    },
  },
  {
    name: "schedule-copy-week-sheet",
    ...FAMILY_SCHEDULE,
    prepare: (page) => openSheet(getButton(page, "Copy another student's week")),
  },
  {
    name: "schedule-copy-week-dialog-save-error",
    ...FAMILY_SCHEDULE,
    async prepare(page) {
      await openSheet(getButton(page, "Copy another student's week"));
      await getButton(page, /^Ben/).click();
      await setFaults(page, ["databaseWrite"]);
      await getButton(page, "Replace").click();
    },
  },
];
