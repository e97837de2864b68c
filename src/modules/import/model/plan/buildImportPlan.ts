import { getRequiredValue } from "@/lib/getRequiredValue";
import type { LocalDate } from "@/lib/localDate";
import { findYearContaining, type SchoolYearInput } from "@/modules/schoolYears/model/schoolYear";

import type { FileEntries } from "../entries/readEntries";
import type { SkippedRow } from "../entries/skippedRow";
import type { FamilyRecords } from "../familyRecords";
import type { ImportChoices } from "../importChoices";
import { collectGradePeriods, type GradePeriods } from "./gradePeriods";
import { matchStudents, type PlannedStudent } from "./matchStudents";
import { getSubjectKey, matchSubjects, type PlannedSubject } from "./matchSubjects";
import { planSchoolYears } from "./planSchoolYears";
import { type ExistingLog, type PlannedLog, selectNewLogs } from "./selectNewLogs";

/** What importing a file with given choices would write. */
export interface ImportPlan {
  file: FileEntries;
  family: FamilyRecords;
  /** In file order. */
  logs: PlannedLog[];
  /** In file order. */
  skippedRows: SkippedRow[];
  studentsByKey: Map<string, PlannedStudent>;
  subjectsByKey: Map<string, PlannedSubject>;
  gradePeriods: GradePeriods;
  /** Newest first. Created only when ImportChoices.isSchoolYearAdded is true. */
  suggestedYears: SchoolYearInput[];
  /** The number of logs outside every existing school year. */
  uncoveredLogCount: number;
}

interface PlanOptions {
  choices: ImportChoices;
  family: FamilyRecords;
  /** At least the logs on the dates of file.entries. */
  existingLogs: readonly ExistingLog[];
  today: LocalDate;
}

export function buildImportPlan(
  file: FileEntries,
  { choices, family, existingLogs, today }: PlanOptions,
): ImportPlan {
  const studentsByKey = matchStudents(file.entries, family.students, choices.students);
  const subjectsByKey = matchSubjects(file.entries, family, choices.subjects);
  const candidates = file.entries.map((entry) => ({
    entry,
    student: getRequiredValue(studentsByKey, entry.studentName),
    subject: getRequiredValue(subjectsByKey, getSubjectKey(entry.subjectName, entry.typeName)),
  }));
  const { logs, skippedRows } = selectNewLogs(candidates, existingLogs, today);

  const gradePeriods = collectGradePeriods(logs);
  const dates = [...new Set(logs.map(({ entry }) => entry.date))];
  const uncoveredDates = new Set(
    dates.filter((date) => !findYearContaining(family.schoolYears, date)),
  );

  return {
    file,
    family,
    logs,
    skippedRows: [...file.skippedRows, ...skippedRows].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    studentsByKey,
    subjectsByKey,
    gradePeriods,
    suggestedYears: planSchoolYears([...uncoveredDates], family.schoolYears, gradePeriods),
    uncoveredLogCount: logs.filter(({ entry }) => uncoveredDates.has(entry.date)).length,
  };
}
