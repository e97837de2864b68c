import { getButton } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

export const screenStates: ScreenState[] = [
  { name: "students-add", route: "/students/new" },
  {
    name: "students-add-errors",
    route: "/students/new",
    prepare: (page) => getButton(page, "Save").click(),
  },
  {
    name: "students-add-discard-dialog",
    route: "/students/new",
    async prepare(page) {
      await page.getByLabel("Name").fill("Dora");
      await getButton(page, "Close").click();
    },
  },
  {
    name: "students-edit-save-error",
    route: "/students/ada/edit",
    scenario: "sampleFamily",
    faults: ["databaseWrite"],
    prepare: (page) => getButton(page, "Save").click(),
  },
  { name: "students-edit-not-found", route: "/students/missing/edit" },
];
