import { formatDuration, formatHours, parseDurationInputs } from "@/lib/duration";

test.each([
  [0, "0 min"],
  [45, "45 min"],
  [60, "1 h"],
  [75, "1 h 15 min"],
  [60_001, "1,000 h 1 min"],
])("formatDuration(%i) is %p", (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [5, "0 h"],
  [45, "0.7 h"],
  [59_999, "999.9 h"],
  [60_000, "1,000 h"],
])("formatHours(%i) rounds down to %p", (minutes, expectedText) => {
  expect(formatHours(minutes)).toBe(expectedText);
});

test.each([
  ["", "800", 800],
  ["1", "15", 75],
  ["1.5", "", 90],
  ["4,1", "", 246],
  [" 2 ", " ", 120],
  ["1", "-5", Number.NaN],
  ["", "1e2", Number.NaN],
  [".", "", Number.NaN],
])("parseDurationInputs(%p, %p) is %p", (hoursText, minutesText, expectedMinutes) => {
  expect(parseDurationInputs(hoursText, minutesText)).toBe(expectedMinutes);
});
