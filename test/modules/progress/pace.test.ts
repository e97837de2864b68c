import fc from "fast-check";

import {
  calculatePace,
  calculateWeeklyMinutes,
  findFurthestBehind,
} from "@/modules/progress/model/pace";
import type { PlannedDays } from "@/modules/progress/model/plannedDays";

import { buildGoalPace } from "./buildGoalPace";

const HALF_YEAR: PlannedDays = {
  yearStatus: "inProgress",
  totalCount: 180,
  elapsedCount: 90,
  countPerWeek: 5,
};

/** The goal is 900 hours, so one planned day is worth 300 minutes. */
function calculateHourPace(loggedMinutes: number, overrides: Partial<PlannedDays> = {}) {
  return calculatePace(
    { loggedValue: loggedMinutes, targetValue: 54_000 },
    { ...HALF_YEAR, ...overrides },
  );
}

describe("calculatePace", () => {
  test.each([
    { loggedMinutes: 24_000, status: "behind", shortfallValue: 3000 },
    { loggedMinutes: 25_499, status: "behind", shortfallValue: 1501 },
    { loggedMinutes: 25_500, status: "onPace", shortfallValue: 0 },
    { loggedMinutes: 53_999, status: "onPace", shortfallValue: 0 },
    { loggedMinutes: 54_000, status: "reached", shortfallValue: 0 },
  ])(
    "is $status at $loggedMinutes minutes after half the year",
    ({ loggedMinutes, ...expected }) => {
      expect(calculateHourPace(loggedMinutes)).toMatchObject(expected);
    },
  );

  test.each([
    [0, "onPace"],
    [5, "onPace"],
    [6, "behind"],
  ])("with no logs after %i planned days is %s", (elapsedCount, expected) => {
    expect(calculateHourPace(0, { elapsedCount })?.status).toBe(expected);
  });

  test("spreads the remaining minutes over the remaining planned weeks", () => {
    expect(calculateHourPace(24_000)?.weeklyValue).toBeCloseTo(1666.67);
  });

  test("uses the student's planned days per week for weeklyValue", () => {
    expect(calculateHourPace(27_000, { countPerWeek: 3 })?.weeklyValue).toBe(900);
  });

  test("has no weeklyValue when no planned day remains", () => {
    expect(calculateHourPace(48_000, { elapsedCount: 180 })).toEqual({
      status: "behind",
      shortfallValue: 6000,
      weeklyValue: null,
    });
  });

  test("returns null before the year starts", () => {
    expect(calculateHourPace(0, { yearStatus: "notStarted", elapsedCount: 0 })).toBeNull();
  });

  test.each([
    { loggedMinutes: 53_999, status: "short", shortfallValue: 1 },
    { loggedMinutes: 54_000, status: "reached", shortfallValue: 0 },
  ])(
    "is $status at $loggedMinutes minutes after the year ends",
    ({ loggedMinutes, ...expected }) => {
      const pace = calculateHourPace(loggedMinutes, { yearStatus: "ended", elapsedCount: 180 });

      expect(pace).toEqual({ ...expected, weeklyValue: null });
    },
  );

  test("returns null for an open goal in a year with no planned days", () => {
    expect(calculateHourPace(600, { totalCount: 0, elapsedCount: 0 })).toBeNull();
  });

  test("reports a reached goal in a year with no planned days", () => {
    expect(calculateHourPace(54_000, { totalCount: 0, elapsedCount: 0 })?.status).toBe("reached");
  });

  test("agrees with exact integer arithmetic at the tolerance boundary", () => {
    const dayCount = fc.integer({ min: 6, max: 400 });
    fc.assert(
      fc.property(
        fc.integer({ min: 1000, max: 600_000 }),
        dayCount,
        fc.nat(400),
        (targetValue, elapsedCount, remainingCount) => {
          const totalCount = elapsedCount + remainingCount;
          const plannedDays = { ...HALF_YEAR, totalCount, elapsedCount };
          const scaledMinimum = BigInt(targetValue * (elapsedCount - 5));
          const largestBehindValue = Number((scaledMinimum - 1n) / BigInt(totalCount));

          const statuses = [largestBehindValue, largestBehindValue + 1].map(
            (loggedValue) => calculatePace({ loggedValue, targetValue }, plannedDays)?.status,
          );

          expect(statuses).toEqual(["behind", "onPace"]);
        },
      ),
    );
  });
});

describe("findFurthestBehind", () => {
  const overall = buildGoalPace({ status: "behind", targetValue: 60_000, shortfallValue: 3000 });
  const schoolDays = buildGoalPace({ metric: "schoolDays", status: "behind", targetValue: 180 });

  test("selects the hour goal with the largest shortfall", () => {
    const core = buildGoalPace({ typeId: "core", status: "behind", shortfallValue: 1200 });

    expect(findFurthestBehind([buildGoalPace(), core, overall])).toBe(overall);
  });

  test.each([
    [9, "minutes"],
    [10, "schoolDays"],
  ])(
    "compares %i of 180 days with 50 of 1,000 hours and selects %s",
    (shortfallValue, expected) => {
      expect(findFurthestBehind([overall, { ...schoolDays, shortfallValue }])?.metric).toBe(
        expected,
      );
    },
  );

  test("selects an open goal before a reached one", () => {
    const paces = [buildGoalPace({ status: "reached" }), buildGoalPace({ status: "onPace" })];

    expect(findFurthestBehind(paces)?.status).toBe("onPace");
  });

  test("returns null without goals", () => {
    expect(findFurthestBehind([])).toBeNull();
  });
});

describe("calculateWeeklyMinutes", () => {
  const core = buildGoalPace({ typeId: "core", weeklyValue: 900 });
  const elective = buildGoalPace({ typeId: "elective", weeklyValue: 600 });

  test.each([
    [1200, 1500],
    [1800, 1800],
  ])("combines an overall need of %i with type needs of 1500 as %i", (weeklyValue, expected) => {
    expect(calculateWeeklyMinutes([buildGoalPace({ weeklyValue }), core, elective])).toBe(expected);
  });

  test("counts at-home minutes toward the goal of the same type", () => {
    const coreAtHome = buildGoalPace({ metric: "homeMinutes", typeId: "core", weeklyValue: 1000 });

    expect(calculateWeeklyMinutes([core, coreAtHome])).toBe(1000);
  });

  test("ignores the school day goal", () => {
    expect(
      calculateWeeklyMinutes([buildGoalPace({ metric: "schoolDays", weeklyValue: 5 })]),
    ).toBeNull();
  });
});
