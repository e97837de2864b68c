import { groupBy, sumBy } from "@/lib/collections";

import type { GoalProgress } from "./goalProgress";
import type { PlannedDays } from "./plannedDays";

/** A shortfall of at most this many planned days' share of the goal is on pace. */
const TOLERANCE_DAY_COUNT = 5;

/** Values are unrounded and in the unit of the goal's targetValue. */
interface Pace {
  /** `short` is a goal that was not reached by the end of the year. */
  status: "reached" | "onPace" | "behind" | "short";
  /** 0 unless status is `behind` or `short`. */
  shortfallValue: number;
  /** Needed each week to reach the goal. Null once it is reached or no planned day remains. */
  weeklyValue: number | null;
}

export interface GoalPace extends GoalProgress, Pace {}

/** Returns null before the year starts, and for an open goal in a year with no planned days. */
export function calculatePace(
  { loggedValue, targetValue }: Pick<GoalProgress, "loggedValue" | "targetValue">,
  { yearStatus, totalCount, elapsedCount, countPerWeek }: PlannedDays,
): Pace | null {
  if (yearStatus === "notStarted") return null;
  const remainingValue = targetValue - loggedValue;
  if (remainingValue <= 0) return { status: "reached", shortfallValue: 0, weeklyValue: null };
  if (yearStatus === "ended") {
    return { status: "short", shortfallValue: remainingValue, weeklyValue: null };
  }
  if (totalCount === 0) return null;

  const remainingCount = totalCount - elapsedCount;
  const weeklyValue = remainingCount > 0 ? (remainingValue * countPerWeek) / remainingCount : null;
  const expectedValue = (targetValue * elapsedCount) / totalCount;
  const minimumValue = (targetValue * (elapsedCount - TOLERANCE_DAY_COUNT)) / totalCount;
  return loggedValue >= minimumValue
    ? { status: "onPace", shortfallValue: 0, weeklyValue }
    : { status: "behind", shortfallValue: expectedValue - loggedValue, weeklyValue };
}

/**
 * The hour goal with the largest shortfall, or the school day goal when that lacks a larger share
 * of its targetValue. Without any shortfall, a goal that is on pace precedes one that is reached.
 */
export function findFurthestBehind(paces: readonly GoalPace[]): GoalPace | null {
  const laggingPaces = paces
    .filter(({ shortfallValue }) => shortfallValue > 0)
    .sort((first, second) => second.shortfallValue - first.shortfallValue);
  const hourPace = laggingPaces.find(({ metric }) => metric !== "schoolDays");
  const dayPace = laggingPaces.find(({ metric }) => metric === "schoolDays");

  if (hourPace && dayPace) {
    return getShortfallShare(dayPace) > getShortfallShare(hourPace) ? dayPace : hourPace;
  }
  return hourPace ?? dayPace ?? paces.find(({ status }) => status === "onPace") ?? paces[0] ?? null;
}

/**
 * The fewest minutes a week that reach every hour goal, or null when none needs any. A log counts
 * toward the overall goal and the goals of one type, so only the needs of different types add up.
 */
export function calculateWeeklyMinutes(paces: readonly GoalPace[]): number | null {
  const hourPaces = paces.filter(({ metric }) => metric !== "schoolDays");
  const pacesByType = groupBy(
    hourPaces.filter(({ typeId }) => typeId !== null),
    ({ typeId }) => typeId,
  );
  const weeklyMinutes = Math.max(
    getMaximumWeeklyValue(hourPaces),
    sumBy([...pacesByType.values()], getMaximumWeeklyValue),
  );
  return weeklyMinutes > 0 ? weeklyMinutes : null;
}

function getShortfallShare({ shortfallValue, targetValue }: GoalPace): number {
  return shortfallValue / targetValue;
}

function getMaximumWeeklyValue(paces: readonly GoalPace[]): number {
  return Math.max(0, ...paces.map(({ weeklyValue }) => weeklyValue ?? 0));
}
