import fc from "fast-check";

import { formatDateRange, formatLongDate, getRelativeDayName } from "@/lib/dateFormat";
import {
  addDays,
  countDays,
  getEnclosingRange,
  getToday,
  intersectRanges,
  isLocalDate,
  listDates,
  splitIntoMonths,
} from "@/lib/localDate";
import { getWeekday, getWeekRange, listWeekdays } from "@/lib/weekday";

test.each(["2026-01-12T00:30", "2026-01-12T23:30"])(
  "getToday at %s is the local date",
  (localTime) => {
    jest.setSystemTime(new Date(localTime));

    expect(getToday()).toBe("2026-01-12");
  },
);

test("2026-01-12 is weekday 1", () => {
  expect(getWeekday("2026-01-12")).toBe(1);
});

test.each([
  [1, { startDate: "2026-01-05", endDate: "2026-01-11" }],
  [7, { startDate: "2026-01-11", endDate: "2026-01-17" }],
] as const)("with weekStart %i, the week of 2026-01-11 is %j", (weekStart, expectedRange) => {
  expect(getWeekRange("2026-01-11", weekStart)).toEqual(expectedRange);
});

test("a week with a daylight saving change lists each date once", () => {
  expect(listDates(getWeekRange("2026-11-01", 7))).toEqual([
    "2026-11-01",
    "2026-11-02",
    "2026-11-03",
    "2026-11-04",
    "2026-11-05",
    "2026-11-06",
    "2026-11-07",
  ]);
});

test("listWeekdays begins with weekStart", () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

describe("against UTC day arithmetic", () => {
  const dayCounts = fc.integer({ min: 1, max: 800 });

  function getUtcDate(dayOffset: number) {
    return new Date(Date.UTC(2024, 0, 1 + dayOffset)).toISOString().slice(0, 10);
  }

  test("addDays agrees", () => {
    fc.assert(
      fc.property(dayCounts, dayCounts, (offset, dayCount) => {
        expect(addDays(getUtcDate(offset), dayCount)).toBe(getUtcDate(offset + dayCount));
      }),
    );
  });

  test("countDays agrees", () => {
    fc.assert(
      fc.property(dayCounts, dayCounts, (offset, dayCount) => {
        expect(
          countDays({ startDate: getUtcDate(offset), endDate: getUtcDate(offset + dayCount - 1) }),
        ).toBe(dayCount);
      }),
    );
  });

  test("listDates agrees", () => {
    fc.assert(
      fc.property(dayCounts, dayCounts, (offset, dayCount) => {
        const expectedDates = Array.from({ length: dayCount }, (_, index) =>
          getUtcDate(offset + index),
        );

        expect(
          listDates({ startDate: getUtcDate(offset), endDate: getUtcDate(offset + dayCount - 1) }),
        ).toEqual(expectedDates);
      }),
    );
  });
});

test("listDates is empty for a reversed range", () => {
  expect(listDates({ startDate: "2026-01-02", endDate: "2026-01-01" })).toEqual([]);
});

test("splitIntoMonths clips the first and last month", () => {
  expect(splitIntoMonths({ startDate: "2028-01-20", endDate: "2028-03-02" })).toEqual([
    { startDate: "2028-01-20", endDate: "2028-01-31" },
    { startDate: "2028-02-01", endDate: "2028-02-29" },
    { startDate: "2028-03-01", endDate: "2028-03-02" },
  ]);
});

test.each(["2026-02-31", "2026-02-29", "9/1/2026", "2026-1-5", ""])(
  "isLocalDate rejects %p",
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test("ranges that share one date intersect", () => {
  expect(
    intersectRanges(
      { startDate: "2026-01-01", endDate: "2026-06-30" },
      { startDate: "2026-06-30", endDate: "2026-12-31" },
    ),
  ).toEqual({ startDate: "2026-06-30", endDate: "2026-06-30" });
});

test("getEnclosingRange spans unordered dates", () => {
  expect(getEnclosingRange(["2026-03-01", "2026-05-01", "2026-01-01"])).toEqual({
    startDate: "2026-01-01",
    endDate: "2026-05-01",
  });
});

test.each([
  ["2027-01-07", "Thursday, January 7"],
  ["2026-12-31", "Thursday, Dec 31, 2026"],
])("in 2027, formatLongDate(%p) is %p", (date, expectedText) => {
  expect(formatLongDate(date, "2027-01-07")).toBe(expectedText);
});

test("getRelativeDayName crosses a year boundary", () => {
  expect(getRelativeDayName("2026-12-31", "2027-01-01")).toBe("Yesterday");
});

test("formatDateRange prints a one-day range once", () => {
  expect(formatDateRange({ startDate: "2026-12-25", endDate: "2026-12-25" })).toBe("Dec 25, 2026");
});
