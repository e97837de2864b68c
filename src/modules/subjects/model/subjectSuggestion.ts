import { findByName } from "@/lib/names";

export interface SubjectSuggestion {
  name: string;
  /** The name of a seeded type, which the user may have renamed or deleted. */
  typeName: "Core" | "Elective";
}

const SUGGESTIONS: readonly SubjectSuggestion[] = [
  { name: "Math", typeName: "Core" },
  { name: "Reading", typeName: "Core" },
  { name: "Science", typeName: "Core" },
  { name: "History", typeName: "Core" },
  { name: "Writing", typeName: "Core" },
  { name: "Language Arts", typeName: "Core" },
  { name: "Social Studies", typeName: "Core" },
  { name: "Art", typeName: "Elective" },
  { name: "Music", typeName: "Elective" },
  { name: "PE", typeName: "Elective" },
  { name: "Health", typeName: "Elective" },
];

/** The common subjects whose names are not among existingSubjects. */
export function listSubjectSuggestions(
  existingSubjects: readonly { name: string }[],
): SubjectSuggestion[] {
  return SUGGESTIONS.filter(({ name }) => !findByName(existingSubjects, name));
}
