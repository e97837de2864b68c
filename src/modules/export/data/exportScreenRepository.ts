import { max, min } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs } from "@/database/schema";
import { groupBy } from "@/lib/collections";
import type { DateRange } from "@/lib/localDate";
import { listDailyTotals } from "@/modules/progress/data/totalsRepository";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { listStudents } from "@/modules/students/data/studentRepository";

import type { ExportSelection } from "../model/exportLog";
import type { ExportFormat, ExportOptions } from "../model/exportPeriod";
import type { ExportPreview } from "../model/exportPreview";
import { markSchoolDays, sumAttendance } from "../model/report";
import { countLogs } from "./exportLogRepository";
import { listStoredQuarters } from "./quarterRepository";

export async function loadExportOptions(reader: Reader): Promise<ExportOptions> {
  return {
    students: await listStudents(reader),
    schoolYears: await listSchoolYears(reader),
    storedQuarters: await listStoredQuarters(reader),
    loggedRange: await findLoggedRange(reader),
  };
}

export async function loadExportPreview(
  reader: Reader,
  format: ExportFormat,
  selection: ExportSelection,
): Promise<ExportPreview> {
  const logCount = await countLogs(reader, selection);
  if (format === "csv") return { format, logCount };

  const dailyTotals = await listDailyTotals(reader, selection.studentIds, selection.range);
  const days = markSchoolDays(dailyTotals, await listSchoolYears(reader));
  const daysByStudentId = groupBy(days, (day) => day.studentId);
  const students = (await listStudents(reader))
    .filter(({ id }) => selection.studentIds.includes(id))
    .map((student) => ({ ...student, ...sumAttendance(daysByStudentId.get(student.id) ?? []) }));
  return { format, logCount, students };
}

/** Two statements, because SQLite scans the whole index when one statement has both min and max. */
async function findLoggedRange(reader: Reader): Promise<DateRange | null> {
  const [first] = await reader.select({ date: min(activityLogs.date) }).from(activityLogs);
  const [last] = await reader.select({ date: max(activityLogs.date) }).from(activityLogs);
  return first?.date && last?.date ? { startDate: first.date, endDate: last.date } : null;
}
