import type { GradeLevel } from "@/lib/gradeLevel";
import { findByName, getNameKey } from "@/lib/names";
import type { Student } from "@/modules/students/model/student";

import type { Entry } from "../entries/entry";
import type { ImportChoices } from "../importChoices";

export interface PlannedStudent {
  /** The first Entry.studentName that resolves to this student. */
  key: string;
  name: string;
  gradeLevel: GradeLevel;
  /** Null for a student that the import creates. */
  existingStudent: Student | null;
}

/** Maps each Entry.studentName to its student. Names that resolve alike share one object. */
export function matchStudents(
  entries: readonly Entry[],
  existingStudents: readonly Student[],
  choices: ImportChoices["students"],
): Map<string, PlannedStudent> {
  const studentsByNameKey = new Map<string, PlannedStudent>();
  const matches = new Map<string, PlannedStudent>();

  for (const [key, latestEntry] of findLatestGradedEntries(entries)) {
    const choice = choices.find((candidate) => candidate.key === key);
    const name = choice?.name ?? key;
    const existingStudent = findByName(existingStudents, name) ?? null;
    const student = studentsByNameKey.get(getNameKey(name)) ?? {
      key,
      name: existingStudent?.name ?? name,
      gradeLevel: (existingStudent ?? choice ?? latestEntry).gradeLevel ?? "Other",
      existingStudent,
    };
    studentsByNameKey.set(getNameKey(name), student);
    matches.set(key, student);
  }
  return matches;
}

/** By studentName. Falls back to an entry without a grade when the name has no other. */
function findLatestGradedEntries(entries: readonly Entry[]): Map<string, Entry> {
  const latestEntries = new Map<string, Entry>();
  for (const entry of entries) {
    const latest = latestEntries.get(entry.studentName);
    if (!latest || (entry.gradeLevel && (!latest.gradeLevel || entry.date > latest.date)))
      latestEntries.set(entry.studentName, entry);
  }
  return latestEntries;
}
