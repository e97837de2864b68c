import { z } from "zod";

import type { TableRow } from "@/database/tables";
import { durationSchema } from "@/lib/duration";
import { type Weekday, WEEKDAYS, weekdaySchema } from "@/lib/weekday";
import { subjectIdSchema } from "@/modules/subjects/model/subject";

export type ScheduleItem = TableRow<"scheduleItems">;

/** The effect of one removal or copy, sufficient to revert it. */
export interface ScheduleChange {
  addedItemIds: string[];
  removedItems: ScheduleItem[];
}

export const scheduleItemInputSchema = z.object({
  subjectId: subjectIdSchema,
  durationMinutes: durationSchema,
  isAway: z.boolean(),
});
export type ScheduleItemInput = z.infer<typeof scheduleItemInputSchema>;

/** Describes one item for each of weekdays. */
export const weekdayItemsInputSchema = scheduleItemInputSchema.extend({
  weekdays: z.array(weekdaySchema).min(1, "Choose at least one day."),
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
