import { parseDateParts } from "@/modules/import/model/cells/dateCell";
import { parseDuration } from "@/modules/import/model/cells/durationCell";
import { parseGradeLevel } from "@/modules/import/model/cells/gradeCell";

const MINUTES_FORMAT = { numberUnit: "minutes", colonUnit: "hours" } as const;
const HOURS_FORMAT = { numberUnit: "hours", colonUnit: "hours" } as const;

test.each([
  "2026-09-14",
  "2026/9/14",
  "20260914",
  "9/14/2026",
  "09/14/26",
  "9-14-26",
  "Sep 14, 2026",
  "Sept. 14th, 2026",
  "14 September 2026",
  "14-Sep-26",
  "Mon 9/14/2026",
  "Monday, September 14, 2026",
  "9/14/2026 (Mon)",
  "M 9/14/26",
  "9/14/2026 10:05 AM",
  "2026-09-14T23:30:00-05:00",
  "46279",
  "２０２６-０９-１４",
])("reads the date %s", (text) => {
  expect(parseDateParts(text, "monthFirst")).toEqual({ year: 2026, month: 9, day: 14 });
});

test.each([
  "2026-02-31",
  "2/29/2026",
  "9/14/202",
  "9/14/0226",
  "September 2026",
  "Monday",
  "9/14-9/18",
  "Week 3",
  "45",
  "",
])("rejects the date %j", (text) => {
  expect(parseDateParts(text, "monthFirst")).toBeNull();
});

test.each([
  ["45", 45],
  ["45.0", 45],
  ["45 min", 45],
  ["45 Mins.", 45],
  ["1:30", 90],
  [":45", 45],
  ["1h 15m", 75],
  ["1h15", 75],
  ["1 hour and 15 minutes", 75],
  ["1 hr, 5 min", 65],
  ["1,5 h", 90],
  ["1 1/2 hours", 90],
  ["1½ hrs", 90],
  ["01:00:00", 60],
  ["00:44:29", 44],
  ["00:44:30", 45],
  ["44m 40s", 45],
  ["1,200", 1200],
  ["9:00-9:45", 45],
  ["11:30 – 1:00", 90],
  ["1:00 to 2:15 pm", 75],
  ["11:30 PM-12:15 AM", 45],
])("reads the duration %s as %i minutes", (text, expectedMinutes) => {
  expect(parseDuration(text, MINUTES_FORMAT)).toBe(expectedMinutes);
});

test.each([
  ["1.5", 90],
  ["0,75", 45],
  [".5", 30],
  ["0.33", 20],
  ["1,250", 75],
  ["3/4", 45],
  ["7.5E-01", 45],
])("reads %s hours as %i minutes", (text, expectedMinutes) => {
  expect(parseDuration(text, HOURS_FORMAT)).toBe(expectedMinutes);
});

test.each([
  "",
  "a while",
  "about 45",
  "-30",
  "30-45",
  "1-2",
  "1:75",
  "45 pages",
  "NaN",
  "#DIV/0!",
  "10:00-9:45",
  "h",
])("rejects the duration %j", (text) => {
  expect(parseDuration(text, MINUTES_FORMAT)).toBeNull();
});

test.each([
  ["3", "3"],
  ["3rd", "3"],
  ["Grade 10", "10"],
  ["first grade", "1"],
  ["Kindergarten", "K"],
  ["pre k", "Pre-K"],
  ["A", null],
  ["95", null],
  ["", null],
])("reads the grade %j as %j", (text, expectedGradeLevel) => {
  expect(parseGradeLevel(text)).toBe(expectedGradeLevel);
});
