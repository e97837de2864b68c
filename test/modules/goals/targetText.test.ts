import fc from "fast-check";

import {
  formatTargetText,
  minimumDayHoursSchema,
  parseTargetText,
} from "@/modules/goals/model/targetText";

test.each([
  ["100", 6000],
  [" 100 ", 6000],
  ["1,000", 60_000],
  ["1 000", 60_000],
  ["1,000.5", 60_030],
  ["10,000", 600_000],
  ["7.5", 450],
  ["7,5", 450],
  ["7,25", 435],
  [".5", 30],
  ["7.", 420],
  ["0", 0],
  ["", null],
  ["  ", null],
])("reads the hours %j as %j minutes", (text, expectedMinutes) => {
  expect(parseTargetText(text, "minutes").data).toBe(expectedMinutes);
});

test.each(["-5", "ten", ".", ",", "1e3", "0x10", "1,0000", "1.2.3", "1:30", "0.001", "10000.1"])(
  "rejects the hours %j",
  (text) => {
    expect(parseTargetText(text, "minutes").error?.issues).toMatchObject([
      { message: "Enter a number of hours up to 10,000, such as 900 or 87.5." },
    ]);
  },
);

test.each(["180.5", "1001", "-1"])("rejects the school days %j", (text) => {
  expect(parseTargetText(text, "schoolDays").error?.issues).toMatchObject([
    { message: "Enter a whole number of days up to 1,000." },
  ]);
});

test.each([
  ["4", 240],
  ["24", 1440],
  ["0", null],
  ["", null],
])("reads the minimum %j as %j minutes", (text, expectedMinutes) => {
  expect(minimumDayHoursSchema.parse(text)).toBe(expectedMinutes);
});

test("formats hours without a thousands separator", () => {
  expect(formatTargetText(60_030, "minutes")).toBe("1000.5");
});

test("parses formatted hours back to the same minutes", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 600_000 }), (minutes) => {
      expect(parseTargetText(formatTargetText(minutes, "minutes"), "minutes").data).toBe(minutes);
    }),
    { numRuns: 1000 },
  );
});
