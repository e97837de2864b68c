import { type Weekday, WEEKDAY_NAMES, WEEKDAYS } from "@/lib/weekday";

/** `replace` deletes the target's items first. `append` keeps them, even when they are duplicates. */
export type CopyMode = "replace" | "append";

export interface DayCopy {
  studentId: string;
  sourceWeekday: Weekday;
  targetWeekdays: readonly Weekday[];
  mode: CopyMode;
}

export interface WeekCopy {
  sourceStudentId: string;
  targetStudentId: string;
  mode: CopyMode;
}

/** Monday first. Examples: "Friday", "Tuesday, Wednesday and Friday". */
export function formatWeekdayList(weekdays: readonly Weekday[]): string {
  const sortedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  const names = sortedWeekdays.map((weekday) => WEEKDAY_NAMES[weekday]);
  if (names.length <= 2) return names.join(" and ");
  return `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}
