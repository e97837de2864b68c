import { z } from "zod";

import { nameSchema } from "@/lib/names";
import type { StudentInput } from "@/modules/students/model/student";

import type { Answers } from "./entries/question";
import type { ColumnRole } from "./table/columnRoles";

export const subjectChoiceSchema = z.object({ name: nameSchema, typeName: nameSchema });
export type SubjectChoice = z.infer<typeof subjectChoiceSchema>;

/** What the parent changed in the preview. */
export interface ImportChoices {
  /** Null uses the detected roles. */
  roles: ColumnRole[] | null;
  answers: Answers;
  /** Each replaces the student with its key. The name of another student merges the two. */
  students: (StudentInput & { key: string })[];
  subjects: (SubjectChoice & { key: string })[];
  isSchoolYearAdded: boolean;
}

export const DEFAULT_CHOICES: ImportChoices = {
  roles: null,
  answers: {},
  students: [],
  subjects: [],
  isSchoolYearAdded: true,
};

export function replaceByKey<Choice extends { key: string }>(
  choices: readonly Choice[],
  choice: Choice,
): Choice[] {
  return [...choices.filter(({ key }) => key !== choice.key), choice];
}
