import { getButton } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const ROUTE = "/school-years/current/goals";

export const screenStates: ScreenState[] = [
  { name: "goals-empty", route: ROUTE, scenario: "singleStudent" },
  { name: "goals-defaults", route: ROUTE, scenario: "sampleFamily" },
  { name: "goals-override", route: `${ROUTE}?studentId=ben`, scenario: "sampleFamily" },
  { name: "goals-stress", route: `${ROUTE}?studentId=long`, scenario: "stressTest" },
  {
    name: "goals-more",
    route: ROUTE,
    scenario: "sampleFamily",
    async prepare(page) {
      await getButton(page, /^More goals/).click();
      await page.getByRole("textbox", { name: "School days" }).fill("180");
      await page.getByRole("textbox", { name: "Hours that make a school day" }).fill("4");
      await page.getByRole("textbox", { name: "Core at home" }).fill("400");
    },
  },
  {
    name: "goals-errors",
    route: ROUTE,
    scenario: "sampleFamily",
    async prepare(page) {
      await page.getByRole("textbox", { name: "Overall" }).fill("20000");
      await getButton(page, "Save").click();
    },
  },
  {
    name: "goals-save-error",
    route: ROUTE,
    scenario: "sampleFamily",
    faults: ["databaseWrite"],
    prepare: (page) => getButton(page, "Save").click(),
  },
];
