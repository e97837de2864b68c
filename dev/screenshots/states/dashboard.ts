import { getButton } from "../../browser/previewPage";
import { scrollToTop } from "../../browser/scrollToTop";
import type { ScreenState } from "../screenState";

export const screenStates: ScreenState[] = [
  { name: "dashboard-first-run" },
  {
    name: "dashboard-first-run-year-added",
    async prepare(page) {
      await getButton(page, "Continue").click();
      await getButton(page, "Save").click();
      await getButton(page, /^Add a school year.*done$/).waitFor();
    },
  },
  { name: "dashboard-family", scenario: "sampleFamily" },
  { name: "dashboard-single-student", scenario: "singleStudent" },
  { name: "dashboard-unlogged-days", scenario: "unloggedDays" },
  {
    name: "dashboard-previous-week",
    scenario: "sampleFamily",
    async prepare(page) {
      await page.getByRole("radio", { name: "Ben" }).click();
      for (let stepCount = 0; stepCount < 3; stepCount += 1) {
        await getButton(page, "Previous week").click();
      }
    },
  },
  { name: "dashboard-stress", scenario: "stressTest" },
  {
    name: "dashboard-stress-card",
    scenario: "stressTest",
    prepare: (page) => scrollToTop(getButton(page, /^Aaliyah/)),
  },
  {
    name: "dashboard-everyone-archived",
    route: "/students/ada",
    scenario: "singleStudent",
    async prepare(page) {
      await getButton(page, /^Archive student/).click();
      await getButton(page, "Restore").waitFor();
      await getButton(page, "Back").click();
    },
  },
  {
    name: "dashboard-no-school-year",
    route: "/school-years/current",
    scenario: "sampleFamily",
    async prepare(page) {
      await getButton(page, "Delete school year").click();
      await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
      await page.waitForURL(/\/school-years$/);
      await getButton(page, "Back").click();
    },
  },
  { name: "dashboard-loading", scenario: "singleStudent", faults: ["databaseDelay"] },
  { name: "dashboard-load-error", scenario: "singleStudent", faults: ["databaseRead"] },
];
