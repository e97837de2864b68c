import { getSectionsErrorMessage } from "@/modules/export/model/reportValidation";

test("accepts a daily log of 20,000 entries", () => {
  expect(getSectionsErrorMessage(["dailyLog"], 20_000)).toBeUndefined();
});

test("rejects a daily log of 20,001 entries", () => {
  expect(getSectionsErrorMessage(["dailyLog"], 20_001)).toBe(
    "A daily log can hold up to 20,000 entries. Choose fewer dates or students, or export a spreadsheet.",
  );
});

test("has no log limit without the daily log", () => {
  expect(getSectionsErrorMessage(["summary", "attendance"], 150_000)).toBeUndefined();
});
