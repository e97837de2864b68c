import { countPlannedDays } from "@/modules/progress/model/plannedDays";

import { buildDayOff } from "../../support/seeds";

/** Four weeks, from a Monday to a Sunday. */
const YEAR = { startDate: "2027-01-04", endDate: "2027-01-31" };

test("plans Monday to Friday without a schedule, and does not count today as elapsed", () => {
  expect(countPlannedDays(YEAR, [], [], "2027-01-07")).toEqual({
    yearStatus: "inProgress",
    totalCount: 20,
    elapsedCount: 3,
    countPerWeek: 5,
  });
});

test("plans only the scheduled weekdays", () => {
  expect(countPlannedDays(YEAR, [2, 6], [], "2027-01-07")).toMatchObject({
    totalCount: 8,
    elapsedCount: 1,
    countPerWeek: 2,
  });
});

test("subtracts a date in two overlapping days off once", () => {
  const daysOff = [
    buildDayOff({ startDate: "2027-01-08", endDate: "2027-01-11" }),
    buildDayOff({ startDate: "2027-01-11", endDate: "2027-01-12" }),
  ];

  expect(countPlannedDays(YEAR, [], daysOff, "2027-01-07").totalCount).toBe(17);
});

test("has no planned days when the whole year is off", () => {
  expect(countPlannedDays(YEAR, [], [buildDayOff(YEAR)], "2027-01-07").totalCount).toBe(0);
});

test.each([
  ["2027-01-03", "notStarted"],
  ["2027-01-04", "inProgress"],
  ["2027-01-31", "inProgress"],
  ["2027-02-01", "ended"],
])("on %s has yearStatus %s", (today, expected) => {
  expect(countPlannedDays(YEAR, [], [], today).yearStatus).toBe(expected);
});
