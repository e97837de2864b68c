import type { SubjectType } from "@/modules/subjects/model/subject";

/** `homeMinutes` counts only logs with isAway = false. */
export type GoalMetric = "minutes" | "homeMinutes" | "schoolDays";

/** What a goal measures. */
export interface GoalScope {
  metric: GoalMetric;
  /** Null is the overall total. Always null for schoolDays and never null for homeMinutes. */
  typeId: string | null;
}

export interface LabeledScope extends GoalScope {
  label: string;
}

export interface Goal extends GoalScope {
  /** Null is the default for all students. */
  studentId: string | null;
  /** Days for schoolDays, otherwise minutes. */
  targetValue: number;
}

/** The goals of one school year, with the minimum that its schoolDays goals depend on. */
export interface YearGoals {
  goals: Goal[];
  minimumDayMinutes: number | null;
}

export function getScopeKey({ metric, typeId }: GoalScope): string {
  return `${metric}:${typeId ?? "overall"}`;
}

/** Every scope that can have a goal, in display order. */
export function listScopes(subjectTypes: readonly SubjectType[]): LabeledScope[] {
  return [
    { metric: "minutes", typeId: null, label: "Overall" },
    ...subjectTypes.flatMap(({ id, name }): LabeledScope[] => [
      { metric: "minutes", typeId: id, label: name },
      { metric: "homeMinutes", typeId: id, label: `${name} at home` },
    ]),
    { metric: "schoolDays", typeId: null, label: "School days" },
  ];
}

/** An override replaces the default of its scope, and a targetValue of 0 means no goal. */
export function listEffectiveGoals(goals: readonly Goal[], studentId: string): Goal[] {
  const defaults = goals.filter((goal) => goal.studentId === null);
  const overrides = goals.filter((goal) => goal.studentId === studentId);
  const goalsByScope = new Map(
    [...defaults, ...overrides].map((goal) => [getScopeKey(goal), goal]),
  );
  return [...goalsByScope.values()].filter((goal) => goal.targetValue > 0);
}
