import type { TableRow } from "@/database/tables";
import { type Weekday, WEEKDAYS } from "@/lib/weekday";

export type ScheduleItem = TableRow<"scheduleItems">;

export function listScheduledWeekdays(
  items: readonly ScheduleItem[],
  studentId: string,
): Weekday[] {
  return WEEKDAYS.filter((weekday) =>
    items.some((item) => item.studentId === studentId && item.weekday === weekday),
  );
}
