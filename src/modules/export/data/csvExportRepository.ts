import type { Reader } from "@/database/database";
import { groupBy } from "@/lib/collections";
import { type DateRange, getEnclosingRange } from "@/lib/localDate";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { listStudentGrades } from "@/modules/students/data/studentGradeRepository";
import { listStudents } from "@/modules/students/data/studentRepository";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";

import { type ExportSelection, rankSubjects } from "../model/exportLog";
import { formatCsvHeader, formatCsvRows } from "../model/logsCsv";
import { getMonthKey } from "../model/monthKey";
import { listExportLogs, listLogDates } from "./exportLogRepository";

/** Reads one month at a time, so that only the output text grows with the number of logs. */
export async function buildLogsCsv(reader: Reader, selection: ExportSelection): Promise<string> {
  const subjects = rankSubjects(await listSubjects(reader));
  const context = {
    students: await listStudents(reader),
    schoolYears: await listSchoolYears(reader),
    storedGrades: await listStudentGrades(reader),
  };

  const chunks = [formatCsvHeader()];
  for (const range of await listLoggedMonths(reader, selection)) {
    const logs = await listExportLogs(reader, { ...selection, range }, subjects);
    chunks.push(formatCsvRows(logs, context));
  }
  return chunks.join("");
}

/** The first to last logged date of each month that has a selected log. */
async function listLoggedMonths(reader: Reader, selection: ExportSelection): Promise<DateRange[]> {
  const datesByMonth = groupBy(await listLogDates(reader, selection), getMonthKey);
  return [...datesByMonth.values()].flatMap((dates) => getEnclosingRange(dates) ?? []);
}
