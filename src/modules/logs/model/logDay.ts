import { indexById, sumBy } from "@/lib/collections";
import { formatDuration } from "@/lib/duration";
import type { LocalDate } from "@/lib/localDate";
import type { ScheduleItem } from "@/modules/schedules/model/scheduleItem";
import { type DayOff, filterDaysOffForStudent } from "@/modules/schoolYears/model/dayOff";
import type { Student } from "@/modules/students/model/student";
import type { Subject } from "@/modules/subjects/model/subject";

import { type DayLog, findLoggedItemIds, hasSameStudentAndSubject } from "./scheduleMatching";

/** Counts of one date's schedule items, without those of students who have the day off. */
export interface FamilyDayStatus {
  scheduledCount: number;
  remainingCount: number;
}

/** One schedule item on one date. */
export interface LogDayEntry {
  itemId: string;
  student: Student;
  subject: Subject;
  isAlreadyLogged: boolean;
  /** The total of the date's manual logs with the same student and subject. */
  manualMinutes: number;
  isChecked: boolean;
  durationMinutes: number;
  note: string | null;
  isAway: boolean;
}

export interface StudentDay {
  student: Student;
  dayOff: DayOff | null;
  entries: LogDayEntry[];
}

export interface LogDay {
  date: LocalDate;
  isInSchoolYear: boolean;
  studentDays: StudentDay[];
}

/** items, logs and daysOff all belong to one date. */
interface StudentDaysInput {
  students: readonly Student[];
  subjects: readonly Subject[];
  items: readonly ScheduleItem[];
  logs: readonly DayLog[];
  daysOff: readonly DayOff[];
}

/** Among several students, one with the day off starts unchecked, so Log all skips that student. */
export function buildStudentDays({
  students,
  subjects,
  items,
  logs,
  daysOff,
}: StudentDaysInput): StudentDay[] {
  const subjectsById = indexById(subjects);
  const loggedItemIds = findLoggedItemIds(items, logs);

  return students.map((student) => {
    const [dayOff = null] = filterDaysOffForStudent(daysOff, student.id);
    const isSkipped = dayOff !== null && students.length > 1;

    const entries = items.flatMap((item): LogDayEntry | [] => {
      const subject = subjectsById.get(item.subjectId);
      if (item.studentId !== student.id || !subject) return [];
      const isAlreadyLogged = loggedItemIds.has(item.id);
      return {
        itemId: item.id,
        student,
        subject,
        isAlreadyLogged,
        manualMinutes: sumManualMinutes(item, logs),
        isChecked: !isAlreadyLogged && !isSkipped,
        durationMinutes: item.durationMinutes,
        note: null,
        isAway: item.isAway,
      };
    });
    return { student, dayOff, entries };
  });
}

function sumManualMinutes(item: ScheduleItem, logs: readonly DayLog[]): number {
  const manualLogs = logs.filter(
    (log) => log.source === "manual" && hasSameStudentAndSubject(item, log),
  );
  return sumBy(manualLogs, (log) => log.durationMinutes);
}

/** Example: "30 min logged separately · Away". Empty when there is nothing to point out. */
export function buildEntryHint({ isAlreadyLogged, manualMinutes, isAway }: LogDayEntry): string {
  if (isAlreadyLogged) return "Already logged";
  const hints = [];
  if (manualMinutes > 0) hints.push(`${formatDuration(manualMinutes)} logged separately`);
  if (isAway) hints.push("Away");
  return hints.join(" · ");
}
