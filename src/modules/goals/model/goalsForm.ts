import { z } from "zod";

import type { SubjectType } from "@/modules/subjects/model/subject";

import {
  getScopeKey,
  type Goal,
  type GoalScope,
  type LabeledScope,
  listScopes,
  type YearGoals,
} from "./goal";
import {
  formatHoursText,
  formatTargetText,
  minimumDayHoursSchema,
  parseTargetText,
} from "./targetText";

/** One input of the goals editor. */
export interface GoalEntry extends LabeledScope, Pick<Goal, "studentId"> {
  text: string;
}

export interface GoalsFormValues {
  entries: GoalEntry[];
  minimumDayHours: string;
}

/** The output is null for an entry that needs no row: blank text, or a default of 0. */
const goalEntrySchema = z
  .custom<GoalEntry>()
  .transform(({ metric, typeId, studentId, text }, context): Goal | null => {
    const { data: targetValue = null, error } = parseTargetText(text, metric);
    for (const issue of error?.issues ?? []) context.addIssue({ ...issue, path: ["text"] });

    if (targetValue === null || (targetValue === 0 && studentId === null)) return null;
    return { metric, typeId, studentId, targetValue };
  });

export const goalsFormSchema: z.ZodType<YearGoals, z.ZodTypeDef, GoalsFormValues> = z
  .object({ entries: z.array(goalEntrySchema), minimumDayHours: minimumDayHoursSchema })
  .transform(({ entries, minimumDayHours }) => ({
    goals: entries.filter((goal) => goal !== null),
    minimumDayMinutes: minimumDayHours,
  }));

/** Builds an entry per scope for the defaults, then for each of studentIds. */
export function buildGoalsFormValues(
  { goals, minimumDayMinutes }: YearGoals,
  studentIds: readonly string[],
  subjectTypes: readonly SubjectType[],
): GoalsFormValues {
  const scopes = listScopes(subjectTypes);
  const entries = [null, ...studentIds].flatMap((studentId) => {
    const ownGoals = goals.filter((goal) => goal.studentId === studentId);
    const targetsByScope = new Map(ownGoals.map((goal) => [getScopeKey(goal), goal.targetValue]));
    return scopes.map((scope) => {
      const targetValue = targetsByScope.get(getScopeKey(scope)) ?? null;
      return { ...scope, studentId, text: formatTargetText(targetValue, scope.metric) };
    });
  });
  return { entries, minimumDayHours: formatHoursText(minimumDayMinutes) };
}

/** The text of the default that entry inherits while it is blank, or "" when there is none. */
export function getInheritedText(entry: GoalEntry, entries: readonly GoalEntry[]): string {
  if (entry.studentId === null) return "";
  const defaultEntry = entries.find(
    (other) => other.studentId === null && getScopeKey(other) === getScopeKey(entry),
  );
  const text = defaultEntry?.text.trim() ?? "";
  return parseTargetText(text, entry.metric).data ? text : "";
}

export function findInvalidEntry(entries: readonly GoalEntry[]): GoalEntry | null {
  return entries.find(({ text, metric }) => !parseTargetText(text, metric).success) ?? null;
}

/** True for the scopes that the editor shows under "More goals". */
export function isOptionalScope({ metric }: GoalScope): boolean {
  return metric !== "minutes";
}
