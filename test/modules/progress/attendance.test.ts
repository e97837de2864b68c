import { type Attendance, getAttendanceDay } from "@/modules/progress/model/attendance";

import { buildDayOff, buildSchoolYear } from "../../support/seeds";

function buildAttendance(): Attendance {
  return {
    schoolYear: buildSchoolYear({ startDate: "2026-12-01", minimumDayMinutes: 240 }),
    dailyTotals: [
      { studentId: "ada", date: "2026-12-01", totalMinutes: 240 },
      { studentId: "ada", date: "2026-12-02", totalMinutes: 239 },
      { studentId: "ada", date: "2026-12-22", totalMinutes: 300 },
    ],
    unloggedDates: ["2026-12-03"],
    scheduledWeekdays: [1, 2, 3, 4, 5],
    studentDaysOff: [buildDayOff({ startDate: "2026-12-21", endDate: "2026-12-31" })],
  };
}

test.each([
  ["the date before the year", "outsideYear", "2026-11-30"],
  ["a date at the minimum", "schoolDay", "2026-12-01"],
  ["a date one minute below the minimum", "belowMinimum", "2026-12-02"],
  ["an unlogged date", "unlogged", "2026-12-03"],
  ["a scheduled weekday in a break", "dayOff", "2026-12-21"],
  ["a logged date in a break", "schoolDay", "2026-12-22"],
  ["a Saturday in a break", "empty", "2026-12-26"],
])("classifies %s as %s", (_description, expected, date) => {
  expect(getAttendanceDay(buildAttendance(), date).status).toBe(expected);
});
