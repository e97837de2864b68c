import { z } from "zod";

import type { TableRow } from "@/database/tables";
import { durationSchema } from "@/lib/duration";
import { isWeekday, type Weekday, WEEKDAYS } from "@/lib/weekday";

export type ScheduleItem = TableRow<"scheduleItems">;

/** The effect of one removal or copy, sufficient to revert it. */
export interface ScheduleChange {
  addedItemIds: string[];
  removedItems: ScheduleItem[];
}

export const scheduleItemInputSchema = z.object({
  subjectId: z.string().min(1, "Choose a subject."),
  durationMinutes: durationSchema,
  isAway: z.boolean(),
});
export type ScheduleItemInput = z.infer<typeof scheduleItemInputSchema>;

/** Describes one item for each of weekdays. */
export const weekdayItemsInputSchema = scheduleItemInputSchema.extend({
  weekdays: z.array(z.custom<Weekday>(isWeekday)).min(1, "Choose at least one day."),
});
export type WeekdayItemsInput = z.infer<typeof weekdayItemsInputSchema>;

export function listScheduledWeekdays(
  items: readonly ScheduleItem[],
  studentId: string,
): Weekday[] {
  return WEEKDAYS.filter((weekday) =>
    items.some((item) => item.studentId === studentId && item.weekday === weekday),
  );
}
