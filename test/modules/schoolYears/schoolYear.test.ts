import { findYearContaining, schoolYearInputSchema } from "@/modules/schoolYears/model/schoolYear";

import { CURRENT_YEAR, NEXT_YEAR } from "../../support/schoolYearRecords";

test.each([
  ["2026-08-01", "2026-08-02"],
  ["2026-08-01", "2028-07-31"],
])("accepts a year from %s to %s", (startDate, endDate) => {
  expect(schoolYearInputSchema.safeParse({ name: "A", startDate, endDate }).success).toBe(true);
});

test.each([
  ["2026-08-01", "2026-08-01", "The end date must be after the start date."],
  ["2026-08-01", "2026-07-31", "The end date must be after the start date."],
  ["2026-08-01", "2028-08-01", "A school year can be up to 24 months long."],
  ["0001-08-01", "1800-06-30", "Choose a start date in 1900 or later."],
])("rejects a year from %s to %s", (startDate, endDate, message) => {
  const { error } = schoolYearInputSchema.safeParse({ name: "A", startDate, endDate });

  expect(error?.issues).toMatchObject([{ path: ["endDate"], message }]);
});

test.each([
  ["2027-06-30", CURRENT_YEAR],
  ["2027-07-01", null],
  ["2027-08-01", NEXT_YEAR],
])("findYearContaining includes both end dates: %s", (date, expectedYear) => {
  expect(findYearContaining([CURRENT_YEAR, NEXT_YEAR], date)).toBe(expectedYear);
});
