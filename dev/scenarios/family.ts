import type { Dataset, TableRow } from "@/database/tables";
import { addDays, addMonths, type DateRange, getToday, listDates } from "@/lib/localDate";
import { getWeekday, MONDAY_TO_FRIDAY } from "@/lib/weekday";
import { getAccentColorAt } from "@/theme/accents";

import type { Random } from "./random";
import {
  buildGoal,
  buildLog,
  buildScheduleItem,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
  ELECTIVE_TYPE_ID,
} from "./records";

const SUBJECT_NAMES = ["Math", "Reading", "Science", "History", "Art", "PE"];
const CORE_SUBJECT_COUNT = 4;

const NOTES_BY_SUBJECT_ID: Record<string, string[]> = {
  math: [
    "Fractions, lesson 42",
    "Long division practice",
    "Measuring in the kitchen",
    "Chapter test",
  ],
  reading: [
    "Charlotte's Web, chapters 3 and 4",
    "Poetry teatime",
    "Library books",
    'Read "Holes", ch. 2',
  ],
  science: ["Seed germination", "Moon journal", "Simple circuits", "Backyard bird count"],
  history: ["Ancient Egypt timeline", "Lewis and Clark map", "Interviewed Grandma"],
  art: ["Watercolor leaves", "Clay pinch pots", "Self-portraits"],
  pe: ["Swim lessons", "Bike ride", "Soccer at co-op"],
};

/** Minutes of the five daily lessons, in schedule order. */
const LESSON_MINUTES_BY_STUDENT_ID = {
  ada: [60, 60, 60, 60, 45],
  ben: [45, 45, 45, 45, 45],
  cora: [30, 30, 30, 45, 30],
};

/** yearOffset 0 is the active year "current"; N is the year "previous-N". */
export function buildYearStarting(
  startDate: string,
  yearOffset: number,
  dayCount = 334,
): TableRow<"schoolYears"> {
  const startYear = Number(startDate.slice(0, 4));
  return buildSchoolYear({
    id: yearOffset === 0 ? "current" : `previous-${yearOffset}`,
    name: `${startYear}-${String(startYear + 1).slice(2)}`,
    startDate,
    endDate: addDays(startDate, dayCount - 1),
    isActive: yearOffset === 0,
  });
}

/** Ada, Ben and Cora with their subjects, goals and Monday–Friday schedules. */
export function buildFamily(): Pick<Dataset, "students" | "subjects" | "goals" | "scheduleItems"> {
  return {
    students: [
      buildStudent({ name: "Ada", gradeLevel: "7" }),
      buildStudent({ name: "Ben", gradeLevel: "4" }),
      buildStudent({ name: "Cora", gradeLevel: "1" }),
    ],
    subjects: SUBJECT_NAMES.map((name, index) =>
      buildSubject({
        name,
        typeId: index < CORE_SUBJECT_COUNT ? CORE_TYPE_ID : ELECTIVE_TYPE_ID,
        color: getAccentColorAt(index),
      }),
    ),
    goals: [...buildHourGoals(null, 600, 400), ...buildHourGoals("cora", 300, 250)],
    scheduleItems: buildSchedules(),
  };
}

function buildHourGoals(
  studentId: string | null,
  coreHours: number,
  electiveHours: number,
): Dataset["goals"] {
  return [
    buildGoal({ studentId, targetMinutes: (coreHours + electiveHours) * 60 }),
    buildGoal({ studentId, typeId: CORE_TYPE_ID, targetMinutes: coreHours * 60 }),
    buildGoal({ studentId, typeId: ELECTIVE_TYPE_ID, targetMinutes: electiveHours * 60 }),
  ];
}

function buildSchedules(): Dataset["scheduleItems"] {
  return Object.entries(LESSON_MINUTES_BY_STUDENT_ID).flatMap(([studentId, lessonMinutes]) =>
    MONDAY_TO_FRIDAY.flatMap((weekday) => {
      const subjectIds = [
        "math",
        "reading",
        weekday % 2 === 0 ? "science" : "history",
        "art",
        "pe",
      ];
      return subjectIds.map((subjectId, sortOrder) =>
        buildScheduleItem({
          studentId,
          weekday,
          subjectId,
          sortOrder,
          durationMinutes: lessonMinutes[sortOrder],
          isAway: subjectId === "pe" && weekday === 3,
        }),
      );
    }),
  );
}

/** Logs every schedule item on each of its dates in range, with varied durations and some notes. */
export function buildScheduledLogs(
  scheduleItems: Dataset["scheduleItems"],
  range: DateRange,
  random: Random,
): Dataset["activityLogs"] {
  return listDates(range).flatMap((date) => {
    const weekday = getWeekday(date);
    const createdAt = `${date}T20:00:00.000Z`;

    return scheduleItems
      .filter((item) => item.weekday === weekday)
      .map(({ studentId, subjectId, durationMinutes, isAway }) =>
        buildLog({
          studentId,
          subjectId,
          date,
          isAway,
          durationMinutes: durationMinutes + random.pickItem([-15, 0, 0, 0, 0, 15]),
          note: random.drawBoolean(0.3)
            ? random.pickItem(NOTES_BY_SUBJECT_ID[subjectId] ?? [])
            : null,
          source: random.drawBoolean(0.8) ? "schedule" : "manual",
          createdAt,
          updatedAt: createdAt,
        }),
      );
  });
}

/** Consecutive years, newest first. The active year ends one week after today. */
export function buildFullYears(yearCount: number): Dataset["schoolYears"] {
  const activeStartDate = addDays(getToday(), -336);
  return Array.from({ length: yearCount }, (_, yearOffset) =>
    buildYearStarting(addMonths(activeStartDate, -12 * yearOffset), yearOffset, 344),
  );
}

/** The part of range before today. */
export function getElapsedRange({ startDate, endDate }: DateRange): DateRange {
  const yesterday = addDays(getToday(), -1);
  return { startDate, endDate: endDate < yesterday ? endDate : yesterday };
}
