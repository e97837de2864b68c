import type { Reader } from "@/database/database";
import { addDays, type LocalDate } from "@/lib/localDate";
import { omitArchived } from "@/lib/omitArchived";
import { getWeekRange, type Weekday } from "@/lib/weekday";
import { listDailyTotals } from "@/modules/progress/data/totalsRepository";
import { listStudents } from "@/modules/students/data/studentRepository";

import type { Week } from "../model/week";

interface WeekOptions {
  today: LocalDate;
  weekStart: Weekday;
  weekOffset: number;
}

export async function loadWeek(
  reader: Reader,
  { today, weekStart, weekOffset }: WeekOptions,
): Promise<Week> {
  const range = getWeekRange(addDays(today, weekOffset * 7), weekStart);
  const students = await listStudents(reader);
  const studentIds = omitArchived(students).map(({ id }) => id);
  return { weekOffset, range, dailyTotals: await listDailyTotals(reader, studentIds, range) };
}
