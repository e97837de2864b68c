import type { Reader } from "@/database/database";
import { addDays, type LocalDate } from "@/lib/localDate";
import { type ArchivableRecord, omitArchived } from "@/lib/omitArchived";
import { getWeekRange, type Weekday } from "@/lib/weekday";
import { listDailyTotals } from "@/modules/progress/data/totalsRepository";

import type { Week } from "../model/week";

export interface CalendarOptions {
  today: LocalDate;
  weekStart: Weekday;
}

export async function loadWeek(
  reader: Reader,
  students: readonly ArchivableRecord[],
  { today, weekStart }: CalendarOptions,
  weekOffset = 0,
): Promise<Week> {
  const range = getWeekRange(addDays(today, weekOffset * 7), weekStart);
  const studentIds = omitArchived(students).map(({ id }) => id);
  return { weekOffset, range, dailyTotals: await listDailyTotals(reader, studentIds, range) };
}
