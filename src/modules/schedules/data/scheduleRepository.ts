import { eq, getTableColumns } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { scheduleItems, subjects } from "@/database/schema";

import type { ScheduleItem } from "../model/scheduleItem";

/** Every student's items in weekday and sortOrder order, without those of archived subjects. */
export function listActiveScheduleItems(reader: Reader): Promise<ScheduleItem[]> {
  return reader
    .select(getTableColumns(scheduleItems))
    .from(scheduleItems)
    .innerJoin(subjects, eq(scheduleItems.subjectId, subjects.id))
    .where(eq(subjects.isArchived, false))
    .orderBy(scheduleItems.weekday, scheduleItems.sortOrder);
}
