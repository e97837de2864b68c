import type { DateRange } from "@/lib/localDate";
import { compareNames } from "@/lib/names";
import type { ActivityLog } from "@/modules/logs/model/activityLog";
import type { Subject } from "@/modules/subjects/model/subject";

/** The logs that a CSV or a report holds. */
export interface ExportSelection {
  range: DateRange;
  studentIds: readonly string[];
}

export interface RankedSubject extends Subject {
  /** The position in name order. Subjects with equal names share one rank. */
  nameRank: number;
}

export interface ExportLog extends Pick<
  ActivityLog,
  "date" | "studentId" | "durationMinutes" | "note" | "source" | "isAway"
> {
  subject: RankedSubject;
}

/** Collates the names once, because each Intl.Collator call on Hermes crosses to native code. */
export function rankSubjects(sortedSubjects: readonly Subject[]): RankedSubject[] {
  let nameRank = 0;
  return sortedSubjects.map((subject, index) => {
    const previousSubject = sortedSubjects[index - 1];
    if (previousSubject && compareNames(previousSubject.name, subject.name) !== 0) nameRank += 1;
    return { ...subject, nameRank };
  });
}

export function compareByDateAndSubject(first: ExportLog, second: ExportLog): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return first.subject.nameRank - second.subject.nameRank;
}
