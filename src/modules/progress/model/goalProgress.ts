import type { Goal } from "@/modules/goals/model/goal";

import { type SubjectTotal, sumTypeMinutes } from "./totals";

export interface GoalProgress extends Goal {
  /** In the unit of targetValue. */
  loggedValue: number;
  percent: number;
}

/** Rounds down, so the result is 100 only when loggedValue >= targetValue. */
export function calculateProgressPercent(loggedValue: number, targetValue: number): number {
  return Math.floor((loggedValue * 100) / targetValue);
}

/** subjectTotals and schoolDayCount belong to one student and one school year. */
export function calculateGoalProgress(
  goal: Goal,
  subjectTotals: readonly SubjectTotal[],
  schoolDayCount: number,
): GoalProgress {
  const column = goal.metric === "homeMinutes" ? "homeMinutes" : "totalMinutes";
  const loggedValue =
    goal.metric === "schoolDays"
      ? schoolDayCount
      : sumTypeMinutes(subjectTotals, goal.typeId, column);
  return { ...goal, loggedValue, percent: calculateProgressPercent(loggedValue, goal.targetValue) };
}
