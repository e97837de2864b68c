import { formatNumber } from "@/lib/numberFormat";

import { UNNAMED } from "../entries/entry";
import { getDateColumnIndex, hasTimeColumn } from "../table/columnRoles";
import type { ImportPlan } from "./buildImportPlan";

/** A choice that the parent must make before the import can run. */
export interface ImportBlocker {
  choiceName: "columns" | "student" | "subject";
  message: string;
}

export const MISSING_NAME_PROMPTS = {
  student: "Whose hours are these?",
  subject: "Which subject is this?",
};

/** More distinct names than these mean that a column has the wrong role. */
const MAXIMUM_STUDENT_COUNT = 100;
const MAXIMUM_SUBJECT_COUNT = 1000;

export function findImportBlocker({
  file,
  studentsByKey,
  subjectsByKey,
}: ImportPlan): ImportBlocker | null {
  if (getDateColumnIndex(file.roles) < 0)
    return { choiceName: "columns", message: "Which column has the date?" };
  if (!hasTimeColumn(file.roles))
    return { choiceName: "columns", message: "Which column has the time spent?" };
  if (studentsByKey.size > MAXIMUM_STUDENT_COUNT)
    return buildCountBlocker(studentsByKey.size, "student");
  if (subjectsByKey.size > MAXIMUM_SUBJECT_COUNT)
    return buildCountBlocker(subjectsByKey.size, "subject");
  if (studentsByKey.get(UNNAMED)?.name === UNNAMED)
    return { choiceName: "student", message: MISSING_NAME_PROMPTS.student };
  if (subjectsByKey.get(UNNAMED)?.name === UNNAMED)
    return { choiceName: "subject", message: MISSING_NAME_PROMPTS.subject };
  return null;
}

function buildCountBlocker(nameCount: number, recordName: string): ImportBlocker {
  return {
    choiceName: "columns",
    message: `That would be ${formatNumber(nameCount)} different ${recordName}s. Which column has the ${recordName}?`,
  };
}
