import { groupBy } from "@/lib/collections";
import { findByName, getNameKey } from "@/lib/names";
import type { Subject, SubjectType } from "@/modules/subjects/model/subject";

import { type Entry, UNNAMED } from "../entries/entry";
import type { FamilyRecords } from "../familyRecords";
import type { ImportChoices, SubjectChoice } from "../importChoices";

export interface PlannedSubject extends SubjectChoice {
  /** The first result of getSubjectKey that resolves to this subject. */
  key: string;
  /** Null for a subject that the import creates. */
  existingSubject: Subject | null;
}

const CORE_SUBJECT_PATTERN =
  /math|algebra|geometry|calculus|arithmetic|read|phonics|literature|english|language arts|\bela\b|grammar|spelling|writing|science|biology|chemistry|physics|history|geography|civics|government|social studies/i;

/** Two types can each have a subject of one name. U+0000 cannot occur in a name. */
export function getSubjectKey(subjectName: string, typeName: string): string {
  return subjectName === UNNAMED ? UNNAMED : `${subjectName}\0${typeName}`;
}

/** Maps each entry's subject key to its subject. Keys that resolve alike share one object. */
export function matchSubjects(
  entries: readonly Entry[],
  { subjects, subjectTypes }: FamilyRecords,
  choices: ImportChoices["subjects"],
): Map<string, PlannedSubject> {
  const requests = listFileSubjects(entries).map(
    (fileSubject) => choices.find(({ key }) => key === fileSubject.key) ?? fileSubject,
  );
  const existingByName = groupBy(subjects, ({ name }) => getNameKey(name));
  const matches = new Map<string, PlannedSubject>();

  for (const [nameKey, sameNameGroup] of groupBy(requests, ({ name }) => getNameKey(name))) {
    const statedTypeNames = sameNameGroup.flatMap(({ typeName }) => typeName || []);
    const candidates = existingByName.get(nameKey) ?? [];
    // A subject that the parent moved to another type is still the file's subject.
    const movedSubjects = candidates.filter(({ typeName }) => !statedTypeNames.includes(typeName));
    const subjectsByType = new Map<string, PlannedSubject>();

    for (const { key, name, typeName: statedTypeName } of sameNameGroup) {
      const typeName = statedTypeName || statedTypeNames[0] || suggestTypeName(name, subjectTypes);
      let subject = subjectsByType.get(typeName);
      if (!subject) {
        const existingSubject =
          candidates.find((candidate) => candidate.typeName === typeName) ??
          movedSubjects.shift() ??
          null;
        subject = {
          key,
          name: existingSubject?.name ?? name,
          typeName: existingSubject?.typeName ?? typeName,
          existingSubject,
        };
        subjectsByType.set(typeName, subject);
      }
      matches.set(key, subject);
    }
  }
  return matches;
}

/** Core for an academic subject and Elective otherwise, or the first type without that one. */
function suggestTypeName(subjectName: string, subjectTypes: readonly SubjectType[]): string {
  const typeName = CORE_SUBJECT_PATTERN.test(subjectName) ? "Core" : "Elective";
  return (findByName(subjectTypes, typeName) ?? subjectTypes[0])?.name ?? typeName;
}

function listFileSubjects(entries: readonly Entry[]): ImportChoices["subjects"] {
  const fileSubjects = new Map<string, SubjectChoice & { key: string }>();
  for (const { subjectName, typeName } of entries) {
    const key = getSubjectKey(subjectName, typeName);
    if (!fileSubjects.has(key)) fileSubjects.set(key, { key, name: subjectName, typeName });
  }
  return [...fileSubjects.values()];
}
