import type { LocalDate } from "@/lib/localDate";
import {
  getScopeKey,
  type Goal,
  type GoalScope,
  listEffectiveGoals,
  listScopes,
} from "@/modules/goals/model/goal";
import { listScheduledWeekdays, type ScheduleItem } from "@/modules/schedules/model/scheduleItem";
import { type DayOff, filterDaysOffForStudent } from "@/modules/schoolYears/model/dayOff";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { SubjectType } from "@/modules/subjects/model/subject";

import { calculateGoalProgress, type GoalProgress } from "./goalProgress";
import { calculatePace, calculateWeeklyMinutes, findFurthestBehind, type GoalPace } from "./pace";
import { countPlannedDays } from "./plannedDays";
import { type SubjectTotal, sumTypeMinutes } from "./totals";

/** Everything that progress in one school year depends on. */
export interface YearRecords {
  schoolYear: SchoolYear;
  subjectTypes: SubjectType[];
  goals: Goal[];
  scheduleItems: ScheduleItem[];
  daysOff: DayOff[];
  subjectTotals: SubjectTotal[];
  schoolDayCountsByStudentId: Map<string, number>;
}

export interface ScopeProgress {
  scopeKey: string;
  label: string;
  /** Every minute logged for the scope's type, whatever its metric. */
  totalMinutes: number;
  goal: GoalProgress | null;
  pace: GoalPace | null;
}

export interface StudentProgress {
  schoolYearId: string;
  totalMinutes: number;
  schoolDayCount: number;
  hasGoals: boolean;
  hasSchedule: boolean;
  /** The overall total and every type, plus each at-home or school day scope that has a goal. */
  scopes: ScopeProgress[];
  /** The pace of the goal that is furthest behind. */
  pace: GoalPace | null;
  requiredWeeklyMinutes: number | null;
}

export function calculateStudentProgress(
  records: YearRecords,
  studentId: string,
  today: LocalDate,
): StudentProgress {
  const subjectTotals = records.subjectTotals.filter((total) => total.studentId === studentId);
  const schoolDayCount = records.schoolDayCountsByStudentId.get(studentId) ?? 0;
  const scheduledWeekdays = listScheduledWeekdays(records.scheduleItems, studentId);
  const daysOff = filterDaysOffForStudent(records.daysOff, studentId);
  const plannedDays = countPlannedDays(records.schoolYear, scheduledWeekdays, daysOff, today);

  const goals = listEffectiveGoals(records.goals, studentId).map((goal) =>
    calculateGoalProgress(goal, subjectTotals, schoolDayCount),
  );
  const paces = goals.flatMap((goal) => {
    const pace = calculatePace(goal, plannedDays);
    return pace ? [{ ...goal, ...pace }] : [];
  });
  const scopes = listScopes(records.subjectTypes).flatMap(({ label, ...scope }) => {
    const goal = findByScope(goals, scope);
    if (!goal && scope.metric !== "minutes") return [];
    const totalMinutes = sumTypeMinutes(subjectTotals, scope.typeId);
    const pace = findByScope(paces, scope);
    return [{ scopeKey: getScopeKey(scope), label, totalMinutes, goal, pace }];
  });

  return {
    schoolYearId: records.schoolYear.id,
    totalMinutes: sumTypeMinutes(subjectTotals, null),
    schoolDayCount,
    hasGoals: goals.length > 0,
    hasSchedule: scheduledWeekdays.length > 0,
    scopes,
    pace: findFurthestBehind(paces),
    requiredWeeklyMinutes: calculateWeeklyMinutes(paces),
  };
}

function findByScope<T extends GoalScope>(items: readonly T[], scope: GoalScope): T | null {
  return items.find((item) => getScopeKey(item) === getScopeKey(scope)) ?? null;
}
