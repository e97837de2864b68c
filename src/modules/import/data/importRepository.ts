import { and, between, eq } from "drizzle-orm";

import type { ProgressListener } from "@/database/bulk";
import type { Transaction } from "@/database/database";
import { activityLogs } from "@/database/schema";
import { ValidationError } from "@/lib/errors";
import { getRequiredValue } from "@/lib/getRequiredValue";
import type { LocalDate } from "@/lib/localDate";
import { findByName } from "@/lib/names";
import { createLogs } from "@/modules/logs/data/logRepository";
import { createSchoolYear, listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { setStudentGrade } from "@/modules/students/data/studentGradeRepository";
import { createStudent } from "@/modules/students/data/studentRepository";
import {
  findStoredGrade,
  listPastYears,
  type StudentGrade,
} from "@/modules/students/model/studentGrade";
import { createSubject } from "@/modules/subjects/data/subjectRepository";
import { createSubjectType } from "@/modules/subjects/data/subjectTypeRepository";
import { pickUnusedColor } from "@/modules/subjects/model/subject";

import type { ImportChange } from "../model/importChange";
import type { ImportPlan } from "../model/plan/buildImportPlan";
import { findImportBlocker } from "../model/plan/findImportBlocker";
import { listGradesIn } from "../model/plan/gradePeriods";
import type { PlannedStudent } from "../model/plan/matchStudents";
import type { PlannedSubject } from "../model/plan/matchSubjects";
import { type ImportRequest, loadImportPlan } from "./importPlanRepository";

/** Plans again inside the transaction, so a stale preview cannot cause a duplicate. */
export async function importSpreadsheet(
  transaction: Transaction,
  request: ImportRequest,
  onProgress?: ProgressListener,
): Promise<ImportChange> {
  const plan = await loadImportPlan(transaction, request);
  const blocker = findImportBlocker(plan);
  if (blocker)
    throw new ValidationError(`Import requires the choice "${blocker.choiceName}"`, {
      userMessage: blocker.message,
    });

  // Newest first: a fresh install activates the latest year, and older ones prompt no promotion.
  const schoolYearIds: string[] = [];
  for (const year of request.choices.isSchoolYearAdded ? plan.suggestedYears : [])
    schoolYearIds.push((await createSchoolYear(transaction, year)).id);

  const { idsByStudent, studentIds } = await createMissingStudents(transaction, plan);
  const { idsBySubject, subjectIds, subjectTypeIds } = await createMissingSubjects(
    transaction,
    plan,
  );
  const studentGrades = await storePastGrades(transaction, plan, idsByStudent, request.today);

  const inputs = plan.logs.map(({ entry, student, subject }) => ({
    studentId: getRequiredValue(idsByStudent, student),
    subjectId: getRequiredValue(idsBySubject, subject),
    date: entry.date,
    durationMinutes: entry.durationMinutes,
    note: entry.note,
    source: entry.source,
    isAway: false,
  }));
  const { addedLogIds: logIds } = await createLogs(transaction, inputs, onProgress);

  const finishedAt = new Date().toISOString();
  return {
    finishedAt,
    logIds,
    studentIds,
    subjectIds,
    subjectTypeIds,
    schoolYearIds,
    studentGrades,
  };
}

async function createMissingStudents(
  transaction: Transaction,
  { logs }: ImportPlan,
): Promise<{ idsByStudent: Map<PlannedStudent, string>; studentIds: string[] }> {
  const idsByStudent = new Map<PlannedStudent, string>();
  const studentIds: string[] = [];
  for (const student of new Set(logs.map((log) => log.student))) {
    const { id } = student.existingStudent ?? (await createStudent(transaction, student));
    idsByStudent.set(student, id);
    if (!student.existingStudent) studentIds.push(id);
  }
  return { idsByStudent, studentIds };
}

async function createMissingSubjects(
  transaction: Transaction,
  { logs, family }: ImportPlan,
): Promise<{
  idsBySubject: Map<PlannedSubject, string>;
  subjectIds: string[];
  subjectTypeIds: string[];
}> {
  const idsBySubject = new Map<PlannedSubject, string>();
  const subjectIds: string[] = [];
  const subjectTypeIds: string[] = [];
  const subjectTypes = [...family.subjectTypes];
  const usedColors = family.subjects.map(({ color }) => color);

  for (const subject of new Set(logs.map((log) => log.subject))) {
    if (subject.existingSubject) {
      idsBySubject.set(subject, subject.existingSubject.id);
      continue;
    }
    let subjectType = findByName(subjectTypes, subject.typeName);
    if (!subjectType) {
      subjectType = await createSubjectType(transaction, { name: subject.typeName });
      subjectTypes.push(subjectType);
      subjectTypeIds.push(subjectType.id);
    }
    const color = pickUnusedColor(usedColors);
    const { id } = await createSubject(transaction, {
      name: subject.name,
      typeId: subjectType.id,
      color,
    });
    usedColors.push(color);
    idsBySubject.set(subject, id);
    subjectIds.push(id);
  }
  return { idsBySubject, subjectIds, subjectTypeIds };
}

/**
 * Stores the file's grade for each past year. A year in which the student already has a stored
 * grade or a log keeps its grade, so an import never alters an earlier record. Must precede createLogs.
 */
async function storePastGrades(
  transaction: Transaction,
  { gradePeriods, family }: ImportPlan,
  idsByStudent: ReadonlyMap<PlannedStudent, string>,
  today: LocalDate,
): Promise<StudentGrade[]> {
  const storedGrades: StudentGrade[] = [];
  for (const year of listPastYears(await listSchoolYears(transaction), today)) {
    for (const [student, periods] of gradePeriods) {
      const studentId = getRequiredValue(idsByStudent, student);
      const [gradeLevel] = listGradesIn(periods, year);
      if (!gradeLevel || findStoredGrade(family.studentGrades, studentId, year.id)) continue;

      const logCount = await transaction.$count(
        activityLogs,
        and(
          eq(activityLogs.studentId, studentId),
          between(activityLogs.date, year.startDate, year.endDate),
        ),
      );
      if (logCount > 0) continue;

      const studentGrade = { studentId, schoolYearId: year.id, gradeLevel };
      await setStudentGrade(transaction, studentGrade);
      storedGrades.push(studentGrade);
    }
  }
  return storedGrades;
}
