import type { GoalPace } from "@/modules/progress/model/pace";

export function buildGoalPace(overrides: Partial<GoalPace> = {}): GoalPace {
  return {
    metric: "minutes",
    typeId: null,
    studentId: null,
    targetValue: 6000,
    loggedValue: 0,
    percent: 0,
    status: "onPace",
    shortfallValue: 0,
    weeklyValue: null,
    ...overrides,
  };
}
