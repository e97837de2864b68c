import { and, between } from "drizzle-orm";

import { isInList } from "@/database/bulk";
import type { Reader } from "@/database/database";
import { activityLogs } from "@/database/schema";
import { type DateRange, getEnclosingRange, type LocalDate } from "@/lib/localDate";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { listStudentGrades } from "@/modules/students/data/studentGradeRepository";
import { listStudents } from "@/modules/students/data/studentRepository";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";
import { listSubjectTypes } from "@/modules/subjects/data/subjectTypeRepository";

import { readEntries } from "../model/entries/readEntries";
import type { FamilyRecords } from "../model/familyRecords";
import type { ImportChoices } from "../model/importChoices";
import { buildImportPreview, type ImportPreview } from "../model/importPreview";
import { buildImportPlan, type ImportPlan } from "../model/plan/buildImportPlan";
import type { ExistingLog } from "../model/plan/selectNewLogs";
import { detectColumnRoles } from "../model/table/detectColumnRoles";
import type { Table } from "../model/table/table";

export interface ImportRequest {
  table: Table;
  choices: ImportChoices;
  today: LocalDate;
}

export async function loadImportPlan(
  reader: Reader,
  { table, choices, today }: ImportRequest,
): Promise<ImportPlan> {
  const family = await loadFamilyRecords(reader);
  const roles = choices.roles ?? detectColumnRoles(table, family.students);
  const file = readEntries(table, { roles, answers: choices.answers, family, today });

  const range = getEnclosingRange(file.entries.map(({ date }) => date));
  const studentIds = family.students.map(({ id }) => id);
  const existingLogs = range ? await listExistingLogs(reader, studentIds, range) : [];
  return buildImportPlan(file, { choices, family, existingLogs, today });
}

export async function loadImportPreview(
  reader: Reader,
  request: ImportRequest,
): Promise<ImportPreview> {
  return buildImportPreview(request.table, await loadImportPlan(reader, request));
}

async function loadFamilyRecords(reader: Reader): Promise<FamilyRecords> {
  return {
    students: await listStudents(reader),
    studentGrades: await listStudentGrades(reader),
    subjects: await listSubjects(reader),
    subjectTypes: await listSubjectTypes(reader),
    schoolYears: await listSchoolYears(reader),
  };
}

/** The condition on studentId lets SQLite answer from the covering index. */
function listExistingLogs(
  reader: Reader,
  studentIds: readonly string[],
  { startDate, endDate }: DateRange,
): Promise<ExistingLog[]> {
  const { studentId, subjectId, date, durationMinutes } = activityLogs;
  return reader
    .select({ studentId, subjectId, date, durationMinutes })
    .from(activityLogs)
    .where(and(isInList(studentId, studentIds), between(date, startDate, endDate)));
}
