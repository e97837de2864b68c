import { getButton, openSheet } from "../../browser/previewPage";
import { scrollToTop } from "../../browser/scrollToTop";
import type { ScreenState } from "../screenState";

const DETAIL = { route: "/students/ada", scenario: "sampleFamily" } as const;

export const screenStates: ScreenState[] = [
  { name: "students-list-empty", route: "/students" },
  {
    name: "students-list",
    route: "/students",
    scenario: "sampleFamily",
    async prepare(page) {
      await getButton(page, /^Cora/).click();
      await getButton(page, /^Archive student/).click();
      await getButton(page, "Restore").waitFor();
      await getButton(page, "Back").click();
    },
  },
  { name: "students-list-stress", route: "/students", scenario: "stressTest" },
  { name: "students-list-load-error", route: "/students", faults: ["databaseRead"] },
  { name: "students-detail", ...DETAIL, scenario: "sampleFamily" },
  { name: "students-detail-no-logs", ...DETAIL, scenario: "singleStudent" },
  {
    name: "students-detail-days-off-and-minimum",
    route: "/school-years/current",
    scenario: "sampleFamily",
    async prepare(page) {
      await openSheet(getButton(page, /^School day minimum/));
      await page.getByRole("textbox").first().fill("4");
      await getButton(page, "Save").click();
      await getButton(page, "Back").click();
      await getButton(page, /^Ben,/).click();
      await getButton(page, "Previous month").click({ clickCount: 2 });
      await scrollToTop(getButton(page, /^Report/));
    },
  },
  {
    name: "students-detail-unlogged-days",
    ...DETAIL,
    scenario: "unloggedDays",
    prepare: (page) => getButton(page, "Previous month").click(),
  },
  {
    name: "students-detail-goals",
    ...DETAIL,
    route: "/students/ben",
    prepare: (page) => scrollToTop(page.getByRole("heading", { name: "Goal progress" })),
  },
  {
    name: "students-detail-archived",
    ...DETAIL,
    async prepare(page) {
      await getButton(page, /^Archive student/).click();
      await getButton(page, "Restore").scrollIntoViewIfNeeded();
    },
  },
  { name: "students-detail-stress", route: "/students/long", scenario: "stressTest" },
  { name: "students-detail-not-found", route: "/students/missing" },
  {
    name: "students-grade-sheet",
    ...DETAIL,
    scenario: "tenYearLogs",
    prepare: (page) => openSheet(getButton(page, /^2025-26/)),
  },
  {
    name: "students-delete-dialog",
    ...DETAIL,
    prepare: (page) => getButton(page, "Delete student").click(),
  },
  {
    name: "students-delete-save-error",
    ...DETAIL,
    faults: ["databaseWrite"],
    async prepare(page) {
      await getButton(page, "Delete student").click();
      await getButton(page, "Delete").click();
    },
  },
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
