import { formatHours } from "@/lib/duration";
import { formatCount, formatNumber } from "@/lib/numberFormat";

import type { GoalProgress } from "./goalProgress";
import type { GoalPace } from "./pace";

/** Examples: "512.5 h / 1,000 h", "94 / 180 days". */
export function formatGoalProgress({ metric, loggedValue, targetValue }: GoalProgress): string {
  if (metric === "schoolDays") {
    return `${formatNumber(loggedValue)} / ${formatCount(targetValue, "day")}`;
  }
  // Rounding targetValue down to one decimal would make 10.2 of 10.25 hours look met.
  const targetHours = Math.round((targetValue * 100) / 60) / 100;
  return `${formatHours(loggedValue)} / ${formatNumber(targetHours)} h`;
}

/** Rounds up to one decimal, so hours that are still owed never look fewer than they are. */
export function formatRequiredHours(minutes: number): string {
  return formatHours(Math.ceil(minutes / 6) * 6);
}

/** Examples: "On pace", "41 h behind", "3 days short", "Goal reached". */
export function formatPace({ metric, status, shortfallValue }: GoalPace): string {
  if (status === "reached") return "Goal reached";
  if (status === "onPace") return "On pace";

  if (metric === "schoolDays") return `${formatCount(Math.ceil(shortfallValue), "day")} ${status}`;
  // While the year runs, shortfallValue is an estimate, so it rounds up to whole hours.
  const minutes = status === "behind" ? Math.ceil(shortfallValue / 60) * 60 : shortfallValue;
  return `${formatRequiredHours(minutes)} ${status}`;
}

/** Example: "Needs 27.8 h a week". Returns null when weeklyValue is null. */
export function formatWeeklyRequirement({ metric, weeklyValue }: GoalPace): string | null {
  if (weeklyValue === null) return null;
  const amount =
    metric === "schoolDays"
      ? formatCount(Math.ceil(weeklyValue * 10) / 10, "day")
      : formatRequiredHours(weeklyValue);
  return `Needs ${amount} a week`;
}
