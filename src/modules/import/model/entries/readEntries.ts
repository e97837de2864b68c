import { CSV_HEADER_NAMES } from "@/lib/csv";
import type { LocalDate } from "@/lib/localDate";
import { memoize } from "@/lib/memoize";
import { normalizeNote } from "@/modules/logs/model/activityLog";

import { parseGradeLevel } from "../cells/gradeCell";
import type { FamilyRecords } from "../familyRecords";
import { type ColumnRole, getDateColumnIndex } from "../table/columnRoles";
import { type CsvRow, getCell, listDistinctValues, type Table } from "../table/table";
import { type Activity, createActivityReader } from "./createActivityReader";
import { createDurationReader } from "./createDurationReader";
import { createNameReader } from "./createNameReader";
import { createStudentReader } from "./createStudentReader";
import { type Entry, UNNAMED } from "./entry";
import { fillDownDates } from "./fillDownDates";
import { parseDates } from "./parseDates";
import { type Answers, createQuestionnaire, type Question } from "./question";
import { selectDataRows } from "./selectDataRows";
import { isRowError, quoteCell, type RowError, type SkippedRow } from "./skippedRow";

/** Each row with content, except the header, is in entries, in skippedRows or in both. */
export interface FileEntries {
  roles: ColumnRole[];
  /** In file order. */
  entries: Entry[];
  skippedRows: SkippedRow[];
  questions: Question[];
  hasRepeatedHeader: boolean;
}

interface ReadOptions {
  roles: ColumnRole[];
  answers: Answers;
  family: FamilyRecords;
  today: LocalDate;
}

export function readEntries(
  table: Table,
  { roles, answers, family, today }: ReadOptions,
): FileEntries {
  // Names in the app's own export are exact, even "Total" or "Ada & Ben".
  const isAppExport = CSV_HEADER_NAMES.every((name) => table.headers.includes(name));
  const dateIndex = getDateColumnIndex(roles);
  const gradeIndex = roles.indexOf("grade");
  const typeIndex = roles.indexOf("subjectType");
  const noteIndex = roles.indexOf("note");
  const sourceIndex = roles.indexOf("source");

  const questionnaire = createQuestionnaire(answers);
  const { dataRows, skippedRows, hasRepeatedHeader } = selectDataRows(table, roles, isAppExport);
  const rows = fillDownDates(dataRows, roles, questionnaire);
  const datesByText = parseDates(listDistinctValues(rows, [dateIndex]), today, questionnaire);

  // A row without a date may be a subtotal, so its values take no part in any decision.
  const datedRows = rows.filter((row) => datesByText.has(getCell(row, dateIndex)));
  const durationReader = createDurationReader(datedRows, table.headers, roles, questionnaire);
  const readActivities = createActivityReader(table.headers, roles, durationReader);
  const studentTexts = listDistinctValues(datedRows, [roles.indexOf("student")]);
  const readStudentNames = createStudentReader(
    studentTexts,
    family.students,
    isAppExport,
    questionnaire,
  );
  const readSubjectName = createNameReader("subject", family.subjects, isAppExport);
  const readTypeName = createNameReader("subject", family.subjectTypes, isAppExport);
  const readGradeLevel = memoize(parseGradeLevel);
  const readNote = memoize(normalizeNote);
  const entries: Entry[] = [];

  function skipRow({ rowNumber }: CsvRow, error: RowError): void {
    skippedRows.push({ rowNumber, ...error });
  }

  function addEntries(row: CsvRow, date: LocalDate, activity: Activity): void {
    const { studentText, subjectText, durationMinutes } = activity;
    const subjectName = subjectText === null ? UNNAMED : readSubjectName(subjectText);
    const typeName = getCell(row, typeIndex) && readTypeName(getCell(row, typeIndex));
    if (isRowError(subjectName)) return skipRow(row, subjectName);
    if (isRowError(typeName)) return skipRow(row, typeName);
    if (isRowError(durationMinutes)) return skipRow(row, durationMinutes);

    for (const studentName of studentText === null ? [UNNAMED] : readStudentNames(studentText)) {
      if (isRowError(studentName)) {
        skipRow(row, studentName);
        continue;
      }
      entries.push({
        rowNumber: row.rowNumber,
        date,
        studentName,
        gradeLevel: readGradeLevel(getCell(row, gradeIndex)),
        subjectName,
        typeName,
        durationMinutes,
        note: readNote(getCell(row, noteIndex)),
        source: /^schedule/i.test(getCell(row, sourceIndex)) ? "schedule" : "manual",
      });
    }
  }

  for (const row of rows) {
    const dateText = getCell(row, dateIndex);
    const date = datesByText.get(dateText);
    if (!date) {
      const message =
        dateText === "" ? "The date is missing." : `${quoteCell(dateText)} isn't a date.`;
      skipRow(row, { reason: "date", message });
      continue;
    }
    const activities = readActivities(row);
    if (activities.length === 0)
      skipRow(row, { reason: "noActivity", message: `No activity: ${quoteCell(dateText)}` });
    for (const activity of activities) addEntries(row, date, activity);
  }

  return { roles, entries, skippedRows, questions: questionnaire.questions, hasRepeatedHeader };
}
