import { z } from "zod";

import { sumBy } from "@/lib/collections";
import { durationSchema } from "@/lib/duration";
import type { LocalDate } from "@/lib/localDate";

import { type LogInput, noteSchema } from "./activityLog";
import type { LogDayEntry, StudentDay } from "./logDay";

const EDITABLE_KEYS = ["isChecked", "durationMinutes", "note", "isAway"] as const;

export type EntryEdit = Partial<Pick<LogDayEntry, (typeof EDITABLE_KEYS)[number]>>;

/** Keyed by itemId. Kept apart from the entries, so a reloaded schedule does not reset them. */
export type EntryEdits = ReadonlyMap<string, EntryEdit>;

export const entryValuesSchema = z.object({
  durationMinutes: durationSchema,
  note: noteSchema,
  isAway: z.boolean(),
});

export function addEdit(
  edits: EntryEdits,
  itemIds: readonly string[],
  edit: EntryEdit,
): EntryEdits {
  const nextEdits = new Map(edits);
  for (const itemId of itemIds) nextEdits.set(itemId, { ...edits.get(itemId), ...edit });
  return nextEdits;
}

/** An entry without an edit keeps its identity, so its row does not render again. */
export function applyEdits(studentDay: StudentDay, edits: EntryEdits): StudentDay {
  const entries = studentDay.entries.map((entry) => {
    const edit = edits.get(entry.itemId);
    return edit ? { ...entry, ...edit } : entry;
  });
  return { ...studentDay, entries };
}

/** False for an edit that restores the values of the loaded entry. */
export function isEntryChanged(entry: LogDayEntry, edits: EntryEdits): boolean {
  const editedEntry = { ...entry, ...edits.get(entry.itemId) };
  return EDITABLE_KEYS.some((key) => editedEntry[key] !== entry[key]);
}

export function sumCheckedMinutes(entries: readonly LogDayEntry[]): number {
  return sumBy(entries, ({ isChecked, durationMinutes }) => (isChecked ? durationMinutes : 0));
}

export function buildEntryLogInput(entry: LogDayEntry, date: LocalDate): LogInput {
  return {
    studentId: entry.student.id,
    subjectId: entry.subject.id,
    date,
    durationMinutes: entry.durationMinutes,
    note: entry.note,
    source: "schedule",
    isAway: entry.isAway,
  };
}
