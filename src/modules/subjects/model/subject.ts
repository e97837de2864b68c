import { z } from "zod";

import type { TableRow } from "@/database/tables";
import { groupBy } from "@/lib/collections";
import { assertUniqueName, getNameKey, nameSchema } from "@/lib/names";
import { ACCENT_OPTIONS, getAccentColorAt } from "@/theme/accents";

export type SubjectType = TableRow<"subjectTypes">;

export interface Subject extends TableRow<"subjects"> {
  typeName: string;
  /** name, followed by the type when another subject has the same name. */
  displayName: string;
}

export const subjectTypeInputSchema = z.object({ name: nameSchema });
export type SubjectTypeInput = z.infer<typeof subjectTypeInputSchema>;

/** The value of a SubjectField, which is "" until a subject is chosen. */
export const subjectIdSchema = z.string().min(1, "Choose a subject.");

export const subjectInputSchema = z.object({
  name: nameSchema,
  typeId: z.string().min(1, "Choose a type."),
  color: z.string().regex(/^#[0-9A-F]{6}$/, "Choose a color."),
});
export type SubjectInput = z.infer<typeof subjectInputSchema>;

/** An archived subject keeps its name, so that restoring it cannot create a duplicate. */
export function assertUniqueSubjectName(
  subjectsOfType: readonly TableRow<"subjects">[],
  name: string,
): void {
  assertUniqueName(
    subjectsOfType.filter(({ isArchived }) => isArchived),
    name,
    "An archived subject has this name. You can restore it in Subjects & Types.",
  );
  assertUniqueName(subjectsOfType, name, "This type already has a subject with this name.");
}

export function addDisplayNames(subjects: readonly Omit<Subject, "displayName">[]): Subject[] {
  const subjectsByName = groupBy(subjects, (subject) => getNameKey(subject.name));
  return [...subjectsByName.values()].flatMap((group) =>
    group.map((subject) => ({
      ...subject,
      displayName: group.length > 1 ? `${subject.name} (${subject.typeName})` : subject.name,
    })),
  );
}

/** Cycles through the colors once every one is in use. */
export function pickUnusedColor(usedColors: readonly string[]): string {
  const unusedOption = ACCENT_OPTIONS.find(({ color }) => !usedColors.includes(color));
  return unusedOption?.color ?? getAccentColorAt(usedColors.length);
}
