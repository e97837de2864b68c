import type { Reader } from "@/database/database";
import { indexById, sumBy } from "@/lib/collections";
import { getRequiredValue } from "@/lib/getRequiredValue";
import { omitArchived } from "@/lib/omitArchived";
import { listWeekdays, type Weekday } from "@/lib/weekday";
import { listStudents } from "@/modules/students/data/studentRepository";
import type { Student } from "@/modules/students/model/student";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";

import { listScheduledWeekdays } from "../model/scheduleItem";
import type { CopySource, WeeklySchedule } from "../model/weeklySchedule";
import { listActiveScheduleItems, listStudentScheduleItems } from "./scheduleRepository";

export async function loadWeeklySchedule(
  reader: Reader,
  studentId: string,
  weekStart: Weekday,
): Promise<WeeklySchedule | null> {
  const students = await listStudents(reader);
  const student = students.find(({ id }) => id === studentId);
  if (!student) return null;

  const subjects = await listSubjects(reader);
  const subjectsById = indexById(subjects);
  const entries = (await listStudentScheduleItems(reader, studentId)).map((item) => ({
    ...item,
    subject: getRequiredValue(subjectsById, item.subjectId),
  }));
  const days = listWeekdays(weekStart).map((weekday) => ({
    weekday,
    entries: entries.filter((entry) => entry.weekday === weekday),
  }));

  const otherStudents = omitArchived(students).filter(({ id }) => id !== studentId);
  return { student, days, subjects, copySources: await listCopySources(reader, otherStudents) };
}

/** Omits students with nothing scheduled. */
async function listCopySources(
  reader: Reader,
  students: readonly Student[],
): Promise<CopySource[]> {
  const items = await listActiveScheduleItems(reader);
  return students
    .map((student) => ({
      student,
      dayCount: listScheduledWeekdays(items, student.id).length,
      totalMinutes: sumBy(
        items.filter(({ studentId }) => studentId === student.id),
        ({ durationMinutes }) => durationMinutes,
      ),
    }))
    .filter(({ dayCount }) => dayCount > 0);
}
