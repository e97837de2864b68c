import { addMonths } from "@/lib/localDate";

import { buildGoal, buildLog, buildSchoolYear, createSeed } from "../../support/seeds";
import { buildReportHtml, listElements, readRows, readText, YEAR_RANGE } from "./reportSupport";

/** By default, 45 minutes in the past year, between the years, and in the active year. */
function printRange(
  startDate: string,
  endDate: string,
  logDates = ["2026-05-01", "2026-07-15", "2026-09-01"],
) {
  const pastYear = buildSchoolYear({
    id: "past",
    name: "2025/26",
    startDate: "2025-08-01",
    endDate: "2026-06-30",
    isActive: false,
    minimumDayMinutes: 60,
  });
  const seed = createSeed({
    schoolYears: [pastYear, buildSchoolYear(YEAR_RANGE)],
    studentGrades: [{ studentId: "ada", schoolYearId: "past", gradeLevel: "2" }],
    goals: [buildGoal(), buildGoal({ schoolYearId: "past" })],
    activityLogs: logDates.map((date) => buildLog({ date })),
  });
  return buildReportHtml(seed, { range: { startDate, endDate } });
}

test.each([
  ["spans two years", "2026-01-01", "2026-12-31"],
  ["extends beyond one year", "2026-07-01", "2027-06-30"],
  ["is outside every year", "2026-07-01", "2026-07-31"],
])("a range that %s has no goals and no year to date", async (_description, startDate, endDate) => {
  expect(readText(await printRange(startDate, endDate))).not.toMatch(/goal|year to date/i);
});

describe("a range that spans two years", () => {
  test("sums every log and applies the school day minimum of each date's year", async () => {
    expect(readText(await printRange("2026-01-01", "2026-12-31"))).toContain(
      "2 h 15 min Total hours 2 School days",
    );
  });

  test("names the year of each school day minimum", async () => {
    expect(readText(await printRange("2026-01-01", "2026-12-31"))).toContain(
      "A school day is a date with any logged time (at least 1 h in 2025/26).",
    );
  });

  test("shows the grade of each year", async () => {
    expect(readText(await printRange("2026-01-01", "2026-12-31"))).toContain(
      "Grade 2 (2025/26), Grade 3 (2026/27)",
    );
  });
});

test("a range outside every year shows the current grade and no school year", async () => {
  expect(listElements(await printRange("2026-07-01", "2026-07-31"), "dd")).toEqual([
    "Ada",
    "Grade 3",
  ]);
});

test("a range of more than 14 months omits the months without logs", async () => {
  const [headerRow] = readRows(await printRange("2000-01-01", "2050-12-31"), "calendar");

  expect(headerRow).toEqual(["Day", "May 2026", "Jul 2026", "Sep 2026"]);
});

test("more than 14 logged months continue in a second calendar", async () => {
  const logDates = Array.from({ length: 15 }, (_, index) => addMonths("2025-01-01", index));

  const rows = readRows(await printRange("2025-01-01", "2026-12-31", logDates), "calendar");

  expect(rows).toContainEqual(["Day", "Jan 2026", "Feb 2026", "Mar 2026"]);
});
