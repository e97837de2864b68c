import { z } from "zod";

import { durationSchema } from "@/lib/duration";
import { type LocalDate, localDateSchema } from "@/lib/localDate";
import { type ArchivableRecord, omitArchived } from "@/lib/omitArchived";
import { subjectIdSchema } from "@/modules/subjects/model/subject";

import { type ActivityLog, type LogInput, noteSchema } from "./activityLog";

export const logFormSchema = z.object({
  // The pipe lets the input type be empty while the output type has a first element.
  studentIds: z.array(z.string()).pipe(z.array(z.string()).nonempty("Choose a student.")),
  subjectId: subjectIdSchema,
  durationMinutes: durationSchema,
  date: localDateSchema,
  note: noteSchema,
  isAway: z.boolean(),
});

export type LogFormValues = z.input<typeof logFormSchema>;
export type LogFormOutput = z.output<typeof logFormSchema>;

/** Preselects the first of preferredStudentIds that is selectable, or else the only student. */
export function buildNewLogValues(
  options: Record<"students" | "subjects", readonly ArchivableRecord[]>,
  preferredStudentIds: readonly (string | null | undefined)[],
  date: LocalDate,
): LogFormValues {
  const students = omitArchived(options.students);
  const studentId =
    preferredStudentIds.find((preferredId) => students.some(({ id }) => id === preferredId)) ??
    getOnlyId(students);

  return {
    studentIds: studentId ? [studentId] : [],
    subjectId: getOnlyId(omitArchived(options.subjects)) ?? "",
    durationMinutes: 0,
    date,
    note: "",
    isAway: false,
  };
}

export function toLogFormValues(log: ActivityLog): LogFormValues {
  const { studentId, subjectId, durationMinutes, date, note, isAway } = log;
  return { studentIds: [studentId], subjectId, durationMinutes, date, note: note ?? "", isAway };
}

/** One manual log for each selected student. */
export function toLogInputs({ studentIds, ...values }: LogFormOutput): LogInput[] {
  return studentIds.map((studentId) => ({ ...values, studentId, source: "manual" }));
}

function getOnlyId(records: readonly { id: string }[]): string | undefined {
  return records.length === 1 ? records[0]?.id : undefined;
}
