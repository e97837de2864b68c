import {
  formatGoalProgress,
  formatPace,
  formatWeeklyRequirement,
} from "@/modules/progress/model/progressFormat";

import { buildGoalPace } from "./buildGoalPace";

test.each([
  ["999.9 h / 1,000 h", { loggedValue: 59_999, targetValue: 60_000 }],
  ["94 / 180 days", { metric: "schoolDays", loggedValue: 94, targetValue: 180 }],
] as const)("formats progress as %s", (expected, values) => {
  expect(formatGoalProgress(buildGoalPace(values))).toBe(expected);
});

test("does not show equal hours one minute before a goal of 10.25 hours", () => {
  const goal = buildGoalPace({ loggedValue: 614, targetValue: 615 });

  expect(formatGoalProgress(goal)).toBe("10.2 h / 10.25 h");
});

test.each([
  ["On pace", { status: "onPace" }],
  ["Goal reached", { status: "reached" }],
  ["50 h behind", { status: "behind", shortfallValue: 3000 }],
  ["26 h behind", { status: "behind", shortfallValue: 1501 }],
  ["0.1 h short", { status: "short", shortfallValue: 1 }],
  ["7 days behind", { metric: "schoolDays", status: "behind", shortfallValue: 6.2 }],
  ["1 day short", { metric: "schoolDays", status: "short", shortfallValue: 1 }],
] as const)("formats a pace as %s", (expected, values) => {
  expect(formatPace(buildGoalPace(values))).toBe(expected);
});

test.each([
  ["Needs 27.8 h a week", { weeklyValue: 1666.67 }],
  ["Needs 4.6 days a week", { metric: "schoolDays", weeklyValue: 4.51 }],
  [null, { weeklyValue: null }],
] as const)("formats a weekly requirement as %s", (expected, values) => {
  expect(formatWeeklyRequirement(buildGoalPace(values))).toBe(expected);
});
