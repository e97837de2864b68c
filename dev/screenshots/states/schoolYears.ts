import type { Page } from "@playwright/test";

import { getButton, openSheet, setFaults } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const LIST = { route: "/school-years", scenario: "sampleFamily" } as const;
const DETAIL = { route: "/school-years/current", scenario: "sampleFamily" } as const;
const DAYS_OFF = { route: "/school-years/current/days-off", scenario: "sampleFamily" } as const;

export const screenStates: ScreenState[] = [
  { name: "years-list-empty", route: "/school-years" },
  { name: "years-list", ...LIST, prepare: addNextYear },
  { name: "years-list-stress", ...LIST, scenario: "stressTest" },
  { name: "years-list-load-error", ...LIST, faults: ["databaseRead"] },
  { name: "years-add-first", route: "/school-years/new" },
  { name: "years-add-later", ...LIST, route: "/school-years/new" },
  {
    name: "years-add-overlap",
    ...LIST,
    route: "/school-years/new?startDate=2027-06-01&endDate=2028-05-31",
    prepare: (page) => getButton(page, "Save").click(),
  },
  {
    name: "years-edit-save-error",
    ...LIST,
    route: "/school-years/current/edit",
    faults: ["databaseWrite"],
    prepare: (page) => getButton(page, "Save").click(),
  },
  { name: "years-detail", ...DETAIL },
  { name: "years-detail-inactive", ...LIST, prepare: openNextYear },
  { name: "years-detail-not-found", route: "/school-years/missing" },
  {
    name: "years-minimum-sheet",
    ...DETAIL,
    prepare: (page) => openSheet(getButton(page, /^School day minimum/)),
  },
  {
    name: "years-delete-dialog",
    ...DETAIL,
    prepare: (page) => getButton(page, "Delete school year").click(),
  },
  { name: "years-days-off-empty", ...DAYS_OFF, scenario: "singleStudent" },
  {
    name: "years-days-off",
    ...DAYS_OFF,
    async prepare(page) {
      await getButton(page, "Add days off").click();
      await page.getByRole("radio", { name: "Ben" }).click();
      await getButton(page, "Save").click();
    },
  },
  {
    name: "years-day-off-add-stress",
    route: "/school-years/current/day-off",
    scenario: "stressTest",
  },
  {
    name: "years-day-off-edit",
    ...DAYS_OFF,
    prepare: (page) => getButton(page, /^Family trip/).click(),
  },
  { name: "years-promotion", ...LIST, prepare: activateNextYear },
  { name: "years-promotion-stress", ...LIST, scenario: "stressTest", prepare: activateNextYear },
  {
    name: "years-promotion-save-error",
    ...LIST,
    async prepare(page) {
      await activateNextYear(page);
      await page.getByRole("checkbox", { name: /^Ben/ }).click();
      await setFaults(page, ["databaseWrite"]);
      await getButton(page, "Update 2 students").click();
    },
  },
  { name: "years-promotion-none", route: "/school-years/promotion" },
  {
    name: "years-notice-switch",
    ...LIST,
    async prepare(page) {
      await activateNextYear(page);
      await pressButtons(page, ["Close", "Back", "Back"]);
    },
  },
  { name: "years-notice-promotion", ...LIST, prepare: replaceWithNextYear },
  {
    name: "years-notice-not-started",
    ...LIST,
    async prepare(page) {
      await replaceWithNextYear(page);
      await pressButtons(page, ["Review", "Keep current grades"]);
      await getButton(page, "Add a year").waitFor();
    },
  },
];

async function pressButtons(page: Page, names: readonly (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

async function addNextYear(page: Page): Promise<void> {
  await pressButtons(page, ["Add a school year", "Save"]);
}

/** Leaves a future year as the active one and returns to the dashboard. */
async function replaceWithNextYear(page: Page): Promise<void> {
  await addNextYear(page);
  await pressButtons(page, [/^2026-27/, "Delete school year", "Delete"]);
  await getButton(page, "Add a school year").waitFor();
  await getButton(page, "Back").click();
}

async function openNextYear(page: Page): Promise<void> {
  await addNextYear(page);
  await getButton(page, /^2027-28/).click();
}

async function activateNextYear(page: Page): Promise<void> {
  await openNextYear(page);
  await getButton(page, "Make active").click();
  await getButton(page, "Keep current grades").waitFor();
}
