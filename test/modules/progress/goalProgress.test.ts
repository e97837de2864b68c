import {
  calculateGoalProgress,
  calculateProgressPercent,
} from "@/modules/progress/model/goalProgress";

const SUBJECT_TOTALS = [
  { studentId: "ada", subjectId: "math", typeId: "core", totalMinutes: 300, homeMinutes: 240 },
  { studentId: "ada", subjectId: "reading", typeId: "core", totalMinutes: 100, homeMinutes: 0 },
  { studentId: "ada", subjectId: "art", typeId: "elective", totalMinutes: 50, homeMinutes: 50 },
];

test.each([
  [1740, 6000, 29],
  [59_999, 60_000, 99],
  [60_000, 60_000, 100],
  [9000, 6000, 150],
])("calculates %i of %i minutes as %i percent", (loggedValue, targetValue, expected) => {
  expect(calculateProgressPercent(loggedValue, targetValue)).toBe(expected);
});

test.each([
  { metric: "minutes", typeId: null, expected: 450 },
  { metric: "minutes", typeId: "core", expected: 400 },
  { metric: "minutes", typeId: "service", expected: 0 },
  { metric: "homeMinutes", typeId: "core", expected: 240 },
  { metric: "schoolDays", typeId: null, expected: 7 },
] as const)("measures $metric of type $typeId as $expected", ({ metric, typeId, expected }) => {
  const goal = { metric, typeId, studentId: null, targetValue: 1000 };

  expect(calculateGoalProgress(goal, SUBJECT_TOTALS, 7).loggedValue).toBe(expected);
});
