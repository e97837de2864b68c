import type { Reader } from "@/database/database";

import type { SubjectCatalog, SubjectDetail, SubjectGroup } from "../model/subjectCatalog";
import { loadSubjectUsage, listSubjects } from "./subjectRepository";
import { loadSubjectTypeUsage, listSubjectTypes } from "./subjectTypeRepository";

export async function loadSubjectCatalog(reader: Reader): Promise<SubjectCatalog> {
  return { subjects: await listSubjects(reader), subjectTypes: await listSubjectTypes(reader) };
}

export async function loadSubjectDetail(
  reader: Reader,
  subjectId: string,
): Promise<SubjectDetail | null> {
  const { subjects, subjectTypes } = await loadSubjectCatalog(reader);
  const subject = subjects.find(({ id }) => id === subjectId);
  if (!subject) return null;
  return { subject, subjectTypes, usage: await loadSubjectUsage(reader, subjectId) };
}

/** One group per type, in sortOrder. */
export async function listSubjectGroups(reader: Reader): Promise<SubjectGroup[]> {
  const { subjects, subjectTypes } = await loadSubjectCatalog(reader);
  const groups: SubjectGroup[] = [];
  for (const subjectType of subjectTypes) {
    groups.push({
      subjectType,
      subjects: subjects.filter(({ typeId }) => typeId === subjectType.id),
      usage: await loadSubjectTypeUsage(reader, subjectType.id),
    });
  }
  return groups;
}
