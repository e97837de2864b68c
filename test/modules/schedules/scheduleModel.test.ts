import { listPlannedDates } from "@/modules/schedules/model/plannedDates";
import { formatWeekdayList } from "@/modules/schedules/model/scheduleCopy";
import {
  listScheduledWeekdays,
  scheduleItemInputSchema,
} from "@/modules/schedules/model/scheduleItem";
import { swapWithNeighbor } from "@/modules/schedules/model/weeklySchedule";

import { buildDayOff, buildScheduleItem } from "../../support/seeds";

test.each([
  [0, false],
  [1, true],
  [720, true],
  [721, false],
  [Number.NaN, false],
])("scheduleItemInputSchema: durationMinutes %d is valid: %s", (durationMinutes, expected) => {
  const input = { subjectId: "math", durationMinutes, isAway: false };

  expect(scheduleItemInputSchema.safeParse(input).success).toBe(expected);
});

test("listScheduledWeekdays returns each weekday of one student once, Monday first", () => {
  const items = [
    buildScheduleItem({ weekday: 7 }),
    buildScheduleItem({ weekday: 2 }),
    buildScheduleItem({ weekday: 2 }),
    buildScheduleItem({ weekday: 3, studentId: "ben" }),
  ];

  expect(listScheduledWeekdays(items, "ada")).toEqual([2, 7]);
});

describe("listPlannedDates", () => {
  // Friday to Friday, across the end of daylight saving time on November 1.
  const range = { startDate: "2026-10-30", endDate: "2026-11-06" };

  test("returns the dates on weekdays, including both ends of the range", () => {
    expect(listPlannedDates(range, [5, 7], [])).toEqual(["2026-10-30", "2026-11-01", "2026-11-06"]);
  });

  test("omits both ends of a day off", () => {
    const dayOff = buildDayOff({ startDate: "2026-10-30", endDate: "2026-11-01" });

    expect(listPlannedDates(range, [5, 7], [dayOff])).toEqual(["2026-11-06"]);
  });

  test("returns no dates when endDate precedes startDate", () => {
    expect(listPlannedDates({ ...range, endDate: "2026-10-23" }, [5], [])).toEqual([]);
  });
});

test.each([
  ["b", -1, "bac"],
  ["b", 1, "acb"],
  ["a", -1, "abc"],
  ["c", 1, "abc"],
  ["missing", 1, "abc"],
] as const)("swapWithNeighbor of %s by %i in abc gives %s", (entryId, offset, expected) => {
  const entries = swapWithNeighbor([{ id: "a" }, { id: "b" }, { id: "c" }], entryId, offset);

  expect(entries.map(({ id }) => id).join("")).toBe(expected);
});

test.each([
  [[5], "Friday"],
  [[5, 3], "Wednesday and Friday"],
  [[2, 7, 3], "Tuesday, Wednesday and Sunday"],
] as const)("formatWeekdayList(%j) is %s", (weekdays, expected) => {
  expect(formatWeekdayList(weekdays)).toBe(expected);
});
