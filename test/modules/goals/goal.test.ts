import { type Goal, listEffectiveGoals } from "@/modules/goals/model/goal";

const DEFAULT_GOAL: Goal = {
  metric: "minutes",
  typeId: "core",
  studentId: null,
  targetValue: 6000,
};
const OVERRIDE: Goal = { ...DEFAULT_GOAL, studentId: "ada", targetValue: 12_000 };

test("an override replaces the default", () => {
  expect(listEffectiveGoals([OVERRIDE, DEFAULT_GOAL], "ada")).toEqual([OVERRIDE]);
});

test("an override does not apply to another student", () => {
  expect(listEffectiveGoals([OVERRIDE, DEFAULT_GOAL], "ben")).toEqual([DEFAULT_GOAL]);
});

test("an override needs no default", () => {
  expect(listEffectiveGoals([OVERRIDE], "ada")).toEqual([OVERRIDE]);
});

test("an override of 0 removes the goal", () => {
  expect(listEffectiveGoals([DEFAULT_GOAL, { ...OVERRIDE, targetValue: 0 }], "ada")).toEqual([]);
});

test("an at-home override keeps the default for all hours of that type", () => {
  const homeOverride: Goal = { ...OVERRIDE, metric: "homeMinutes" };

  expect(listEffectiveGoals([DEFAULT_GOAL, homeOverride], "ada")).toEqual([
    DEFAULT_GOAL,
    homeOverride,
  ]);
});
