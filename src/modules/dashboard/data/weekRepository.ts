import type { Reader } from "@/database/database";
import { addDays, type LocalDate } from "@/lib/localDate";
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
  const studentIds = students.filter(({ isArchived }) => !isArchived).map(({ id }) => id);
  return { weekOffset, range, dailyTotals: await listDailyTotals(reader, studentIds, range) };
}
