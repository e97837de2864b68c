import type { Goal } from "@/modules/goals/model/goal";
import {
  summarizeDayOffLength,
  summarizeDaysOff,
  summarizeGoals,
} from "@/modules/schoolYearOverview/model/summaries";

import { CURRENT_YEAR } from "../../support/schoolYearRecords";
import { buildDayOff } from "../../support/seeds";

const OVERALL_GOAL: Goal = {
  metric: "minutes",
  typeId: null,
  studentId: null,
  targetValue: 60_000,
};

test.each<[string, Goal[]]>([
  ["None yet", [{ ...OVERALL_GOAL, studentId: "ada", targetValue: 0 }]],
  ["1 goal", [{ ...OVERALL_GOAL, typeId: "core" }]],
  [
    "1,000 h overall · 180 school days",
    [OVERALL_GOAL, { ...OVERALL_GOAL, metric: "schoolDays", targetValue: 180 }],
  ],
])("summarizeGoals returns %j", (expectedSummary, goals) => {
  expect(summarizeGoals(goals)).toBe(expectedSummary);
});

test("summarizeDaysOff counts a date in two ranges once", () => {
  const daysOff = [
    buildDayOff({ startDate: "2026-12-21", endDate: "2026-12-25" }),
    buildDayOff({ startDate: "2026-12-25", endDate: "2026-12-26", studentId: "ada" }),
  ];

  expect(summarizeDaysOff(daysOff, CURRENT_YEAR)).toBe("6 days");
});

test.each([
  ["2027-06-29", "2027-06-30", "2 days"],
  ["2027-06-30", "2027-07-01", "Partly outside this year"],
  ["2027-07-01", "2027-07-02", "Outside this year"],
])("summarizeDayOffLength describes %s to %s as %j", (startDate, endDate, expectedSummary) => {
  expect(summarizeDayOffLength(buildDayOff({ startDate, endDate }), CURRENT_YEAR)).toBe(
    expectedSummary,
  );
});
