import { formatHours } from "@/lib/duration";
import { formatCount, formatNumber } from "@/lib/numberFormat";

import type { GoalProgress } from "./goalProgress";
import type { GoalPace } from "./pace";

/** Examples: "512.5 h / 1,000 h", "94 / 180 days". */
export function formatGoalProgress({ metric, loggedValue, targetValue }: GoalProgress): string {
  return metric === "schoolDays"
    ? `${formatNumber(loggedValue)} / ${formatCount(targetValue, "day")}`
    : `${formatHours(loggedValue)} / ${formatHours(targetValue)}`;
}

/** Rounds up to one decimal, so hours that are still owed never look fewer than they are. */
export function formatRequiredHours(minutes: number): string {
  return formatHours(Math.ceil(minutes / 6) * 6);
}

/** Examples: "On pace", "41 h behind", "3 days short", "Goal reached". */
export function formatPace({ metric, status, shortfallValue }: GoalPace): string {
  if (status === "reached") return "Goal reached";
  if (status === "onPace") return "On pace";

  const shortfall =
    metric === "schoolDays"
      ? formatCount(Math.ceil(shortfallValue), "day")
      : formatRequiredHours(shortfallValue);
  return status === "behind" ? `${shortfall} behind` : `${shortfall} short`;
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
