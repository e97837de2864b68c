import Papa from "papaparse";

import { groupBy } from "@/lib/collections";
import { CSV_HEADER_NAMES, FORMULA_PATTERN } from "@/lib/csv";
import { findYearContaining, type SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";
import { getGradeForYear, type StudentGrade } from "@/modules/students/model/studentGrade";

import type { ExportLog } from "./exportLog";

/** Excel reads a CSV as UTF-8 only when it starts with this character. */
const BYTE_ORDER_MARK = "\uFEFF";
const ROW_TERMINATOR = "\r\n";

type CsvRow = readonly (string | number)[];

interface CsvContext {
  /** In name order. */
  students: readonly Student[];
  schoolYears: readonly SchoolYear[];
  storedGrades: readonly StudentGrade[];
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + serializeRows([CSV_HEADER_NAMES]);
}

/** Orders the rows of each date by student, and otherwise keeps the order of logs. */
export function formatCsvRows(
  logs: readonly ExportLog[],
  { students, schoolYears, storedGrades }: CsvContext,
): string {
  const rows: CsvRow[] = [];
  for (const [date, dateLogs] of groupBy(logs, (log) => log.date)) {
    const schoolYearId = findYearContaining(schoolYears, date)?.id ?? null;
    const yearGrades = storedGrades.filter((grade) => grade.schoolYearId === schoolYearId);
    const logsByStudentId = groupBy(dateLogs, (log) => log.studentId);

    for (const student of students) {
      const gradeLevel = getGradeForYear(student, schoolYearId, yearGrades);
      for (const log of logsByStudentId.get(student.id) ?? []) {
        rows.push([
          date,
          student.name,
          gradeLevel,
          log.subject.name,
          log.subject.typeName,
          log.durationMinutes,
          (log.durationMinutes / 60).toFixed(2),
          log.note ?? "",
          log.source,
        ]);
      }
    }
  }
  return serializeRows(rows);
}

function serializeRows(rows: CsvRow[]): string {
  if (rows.length === 0) return "";
  const text = Papa.unparse(rows, { newline: ROW_TERMINATOR, escapeFormulae: FORMULA_PATTERN });
  // join returns a flat string; with +, the engine would keep every field's fragment alive.
  return [text, ROW_TERMINATOR].join("");
}
