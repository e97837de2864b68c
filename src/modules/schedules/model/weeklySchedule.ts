import { sumBy } from "@/lib/collections";
import { formatDuration } from "@/lib/duration";
import type { Weekday } from "@/lib/weekday";
import type { Student } from "@/modules/students/model/student";
import type { Subject } from "@/modules/subjects/model/subject";

import type { ScheduleItem } from "./scheduleItem";

/** A schedule item joined with its subject. */
export interface ScheduleEntry extends ScheduleItem {
  subject: Subject;
}

export interface ScheduleDay {
  weekday: Weekday;
  /** In sortOrder. Includes the entries of archived subjects. */
  entries: ScheduleEntry[];
}

/** Another student whose week can be copied. */
export interface CopySource {
  student: Student;
  dayCount: number;
  totalMinutes: number;
}

export interface WeeklySchedule {
  student: Student;
  /** All seven days, beginning with weekStart. */
  days: ScheduleDay[];
  /** Includes archived subjects. */
  subjects: Subject[];
  copySources: CopySource[];
}

export function isScheduleEmpty({ days }: WeeklySchedule): boolean {
  return days.every(({ entries }) => entries.length === 0);
}

/** Excludes the entries of archived subjects, as Log Day does. */
export function formatDayTotal({ entries }: ScheduleDay): string {
  const activeEntries = entries.filter(({ subject }) => !subject.isArchived);
  if (activeEntries.length === 0) return "Nothing scheduled";
  return formatDuration(sumBy(activeEntries, ({ durationMinutes }) => durationMinutes));
}

/** Swaps the entry with its neighbor at offset. Returns entries itself when there is none. */
export function swapWithNeighbor<Entry extends { id: string }>(
  entries: Entry[],
  entryId: string,
  offset: -1 | 1,
): Entry[] {
  const index = entries.findIndex(({ id }) => id === entryId);
  const entry = entries[index];
  const neighbor = entries[index + offset];
  if (!entry || !neighbor) return entries;

  const swappedEntries = [...entries];
  swappedEntries[index] = neighbor;
  swappedEntries[index + offset] = entry;
  return swappedEntries;
}
