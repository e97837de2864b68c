import fc from "fast-check";

import { addDays, intersectRanges, isInRange } from "@/lib/localDate";
import { schoolYearInputSchema } from "@/modules/schoolYears/model/schoolYear";
import {
  suggestNextSchoolYear,
  suggestSchoolYear,
} from "@/modules/schoolYears/model/suggestSchoolYear";

import { CURRENT_YEAR, NEXT_YEAR, PREVIOUS_YEAR } from "../../support/schoolYearRecords";

const SEPTEMBER_YEAR = { startDate: "2025-09-02", endDate: "2026-05-29" };

function buildYear(name: string, startDate: string, endDate: string) {
  return { name, startDate, endDate };
}

describe("suggestSchoolYear", () => {
  test.each(["2026-08-01", "2027-01-07", "2027-06-30"])(
    "defaults to August–June for %s",
    (date) => {
      expect(suggestSchoolYear(date, [])).toEqual(buildYear("2026-27", "2026-08-01", "2027-06-30"));
    },
  );

  test("starts on July 1 for a date in July", () => {
    expect(suggestSchoolYear("2026-07-15", [])).toEqual(
      buildYear("2026-27", "2026-07-01", "2027-06-30"),
    );
  });

  test("ends on July 31 for a date in July when the following year exists", () => {
    expect(suggestSchoolYear("2026-07-15", [CURRENT_YEAR])).toEqual(
      buildYear("2025-26", "2025-08-01", "2026-07-31"),
    );
  });

  test("fills the summer between two existing years", () => {
    expect(suggestSchoolYear("2026-07-15", [CURRENT_YEAR, PREVIOUS_YEAR])).toEqual(
      buildYear("Summer 2026", "2026-07-01", "2026-07-31"),
    );
  });

  test("follows the dates of an earlier year", () => {
    expect(suggestSchoolYear("2027-01-07", [SEPTEMBER_YEAR])).toEqual(
      buildYear("2026-27", "2026-09-02", "2027-05-29"),
    );
  });

  test("names a calendar year by its number", () => {
    const calendarYear = { startDate: "2026-01-01", endDate: "2026-12-31" };

    expect(suggestSchoolYear("2027-01-07", [calendarYear])).toEqual(
      buildYear("2027", "2027-01-01", "2027-12-31"),
    );
  });

  test("names a spring term after the school year that it ends", () => {
    const fallTerm = { startDate: "2026-08-01", endDate: "2026-12-31" };

    expect(suggestSchoolYear("2027-01-07", [fallTerm])).toEqual(
      buildYear("2026-27", "2027-01-01", "2027-06-30"),
    );
  });

  test("does not follow the dates of a partial year", () => {
    const partialYear = { startDate: "2026-01-05", endDate: "2026-05-29" };

    expect(suggestSchoolYear("2026-09-01", [partialYear])).toEqual(
      buildYear("2026-27", "2026-08-01", "2027-06-30"),
    );
  });

  test("returns the year after the latest when a year contains the date", () => {
    expect(suggestSchoolYear("2027-01-07", [CURRENT_YEAR, NEXT_YEAR])).toEqual(
      buildYear("2028-29", "2028-08-01", "2029-06-30"),
    );
  });

  test("returns a valid year that overlaps none and leaves the date covered", () => {
    const yearLengths = fc.array(
      fc.record({
        gapDays: fc.integer({ min: 0, max: 500 }).filter((gapDays) => gapDays !== 1),
        dayCount: fc.integer({ min: 2, max: 730 }),
      }),
      { maxLength: 4 },
    );

    fc.assert(
      fc.property(yearLengths, fc.integer({ min: -400, max: 2500 }), (lengths, dayOffset) => {
        let endDate = "2022-12-31";
        const years = lengths.map(({ gapDays, dayCount }) => {
          const startDate = addDays(endDate, gapDays + 1);
          endDate = addDays(startDate, dayCount - 1);
          return { startDate, endDate };
        });
        const date = addDays("2023-01-01", dayOffset);

        const suggestion = suggestSchoolYear(date, years);

        expect(schoolYearInputSchema.safeParse(suggestion).error).toBeUndefined();
        expect(years.filter((year) => intersectRanges(year, suggestion))).toEqual([]);
        expect([...years, suggestion].filter((year) => isInRange(date, year))).toHaveLength(1);
      }),
      { numRuns: 1000 },
    );
  });
});

describe("suggestNextSchoolYear", () => {
  test("keeps the usual start date during the summer break", () => {
    expect(suggestNextSchoolYear("2026-07-15", [SEPTEMBER_YEAR])).toEqual(
      buildYear("2026-27", "2026-09-02", "2027-05-29"),
    );
  });

  test("skips years that ended before today", () => {
    expect(suggestNextSchoolYear("2030-01-07", [CURRENT_YEAR])).toEqual(
      buildYear("2029-30", "2029-08-01", "2030-06-30"),
    );
  });
});
