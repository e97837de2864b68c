import type { Page } from "@playwright/test";

import { getButton, openSheet, setFaults } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const FAMILY_LIST = { route: "/subjects", scenario: "sampleFamily" } as const;
const FAMILY_MATH = { route: "/subjects/math", scenario: "sampleFamily" } as const;

async function openDeleteTypeDialog(page: Page, typeName: string): Promise<void> {
  await openSheet(getButton(page, `Edit type ${typeName}`));
  await getButton(page, "Delete type").click();
}

async function archiveSubject(page: Page, subjectName: string): Promise<void> {
  await getButton(page, subjectName).click();
  await getButton(page, /^Archive subject/).click();
}

export const screenStates: ScreenState[] = [
  { name: "subjects-list", ...FAMILY_LIST },
  { name: "subjects-list-fresh-install", route: "/subjects" },
  { name: "subjects-list-load-error", ...FAMILY_LIST, faults: ["databaseRead"] },
  {
    name: "subjects-list-stress",
    route: "/subjects",
    scenario: "stressTest",
    prepare: (page) => getButton(page, /^American Government/).scrollIntoViewIfNeeded(),
  },
  {
    name: "subjects-list-archived",
    ...FAMILY_LIST,
    async prepare(page) {
      await archiveSubject(page, "History");
      await getButton(page, "History, Core").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "subjects-list-no-types",
    route: "/subjects",
    async prepare(page) {
      for (const typeName of ["Core", "Elective"]) {
        await openDeleteTypeDialog(page, typeName);
        await getButton(page, "Delete").click();
      }
    },
  },
  { name: "subjects-add", route: "/subjects/new" },
  {
    name: "subjects-add-duplicate",
    route: "/subjects/new",
    scenario: "sampleFamily",
    async prepare(page) {
      await page.getByLabel("Name").fill("math");
      await getButton(page, "Save").click();
    },
  },
  {
    name: "subjects-add-another",
    route: "/subjects/new",
    async prepare(page) {
      await page.getByRole("radio", { name: "Math" }).click();
      await getButton(page, "Save and add another").click();
    },
  },
  { name: "subjects-edit", ...FAMILY_MATH },
  { name: "subjects-edit-stress", route: "/subjects/long", scenario: "stressTest" },
  { name: "subjects-edit-not-found", route: "/subjects/missing" },
  {
    name: "subjects-edit-archived",
    ...FAMILY_LIST,
    async prepare(page) {
      await archiveSubject(page, "History");
      await getButton(page, "History, Core").click();
    },
  },
  {
    name: "subjects-delete-dialog",
    route: "/subjects/math",
    scenario: "singleStudent",
    prepare: (page) => getButton(page, "Delete subject").click(),
  },
  {
    name: "subjects-delete-blocked-dialog",
    ...FAMILY_MATH,
    prepare: (page) => getButton(page, "Delete subject").click(),
  },
  {
    name: "subjects-type-add-sheet",
    route: "/subjects",
    prepare: (page) => openSheet(getButton(page, "Add type")),
  },
  {
    name: "subjects-type-edit-sheet-save-error",
    ...FAMILY_LIST,
    async prepare(page) {
      await openSheet(getButton(page, "Edit type Core"));
      await setFaults(page, ["databaseWrite"]);
      await getButton(page, "Save").click();
    },
  },
  {
    name: "subjects-type-delete-dialog",
    route: "/subjects",
    prepare: (page) => openDeleteTypeDialog(page, "Elective"),
  },
  {
    name: "subjects-type-delete-blocked-dialog",
    ...FAMILY_LIST,
    prepare: (page) => openDeleteTypeDialog(page, "Core"),
  },
];
