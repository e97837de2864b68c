import { MAXIMUM_NOTE_LENGTH } from "@/database/schema";
import type { Dataset } from "@/database/tables";
import { GRADE_LEVELS } from "@/lib/gradeLevel";
import { addDays, getToday, isInRange } from "@/lib/localDate";
import { MAXIMUM_NAME_LENGTH } from "@/lib/names";
import { getWeekRange, MONDAY_TO_FRIDAY } from "@/lib/weekday";
import { listPlannedDates } from "@/modules/schedules/model/plannedDates";
import { getAccentColorAt } from "@/theme/accents";

import { buildFamily, buildFullYears, getElapsedRange } from "./family";
import type { Random } from "./random";
import {
  buildGoal,
  buildLog,
  buildScheduleItem,
  buildSchoolDayGoal,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
  ELECTIVE_TYPE_ID,
  generateSequentialId,
} from "./records";

const LOG_COUNT = 150_000;
const SUBJECT_COUNT = 60;
const DAILY_ITEM_COUNT = 6;
const EXTRA_STUDENT_NAMES = ["Dmitri", "Éloïse", "Finn", "Grace", "Hiro", "Isaiah", "José", "Zoë"];
const LONG_STUDENT_NAME = "Aaliyah-Josephine Wilhelmina Featherstonehaugh-Montgomery II";
const LONG_SUBJECT_NAME = "American Government, Civics and the Constitution with Debate";
const LONG_TYPE_NAME = "Community Service, Volunteering and Practical Home Economics";
const LONG_NOTE =
  "Walked the creek trail, sketched what we found and wrote it up. "
    .repeat(8)
    .slice(0, MAXIMUM_NOTE_LENGTH - 1) + ".";

/** The id "long" names a student, a subject and a type whose names have the maximum length. */
export function buildStressTest(random: Random): Partial<Dataset> {
  const family = buildFamily();
  const schoolYears = buildFullYears(10);
  const students = [
    ...family.students,
    buildStudent({
      id: "long",
      name: LONG_STUDENT_NAME.slice(0, MAXIMUM_NAME_LENGTH),
      gradeLevel: "12",
    }),
    ...EXTRA_STUDENT_NAMES.map((name) =>
      buildStudent({ id: generateSequentialId(), name, gradeLevel: random.pickItem(GRADE_LEVELS) }),
    ),
  ];
  const subjects = [
    ...family.subjects,
    buildSubject({ id: "long", name: LONG_SUBJECT_NAME, typeId: "long" }),
  ];
  while (subjects.length < SUBJECT_COUNT) {
    const typeId = random.pickItem([CORE_TYPE_ID, CORE_TYPE_ID, ELECTIVE_TYPE_ID, "long"]);
    subjects.push(
      buildSubject({
        id: generateSequentialId(),
        name: `Unit study ${subjects.length}`,
        typeId,
        color: getAccentColorAt(subjects.length),
      }),
    );
  }

  return {
    students,
    subjects,
    schoolYears,
    subjectTypes: [{ id: "long", name: LONG_TYPE_NAME, sortOrder: 2 }],
    goals: [
      ...family.goals,
      buildGoal({ typeId: "long", targetMinutes: 20 * 60 }),
      buildGoal({ typeId: CORE_TYPE_ID, isHomeOnly: true, targetMinutes: 400 * 60 }),
    ],
    schoolDayGoals: [buildSchoolDayGoal()],
    scheduleItems: students.flatMap(({ id }) => buildRandomSchedule(id, subjects, random)),
    activityLogs: buildRandomLogs({ students, subjects, schoolYears }, random),
  };
}

function buildRandomSchedule(
  studentId: string,
  subjects: Dataset["subjects"],
  random: Random,
): Dataset["scheduleItems"] {
  return MONDAY_TO_FRIDAY.flatMap((weekday) =>
    Array.from({ length: DAILY_ITEM_COUNT }, (_, sortOrder) =>
      buildScheduleItem({
        studentId,
        weekday,
        sortOrder,
        subjectId: sortOrder === 0 ? "long" : random.pickItem(subjects).id,
        durationMinutes: random.pickItem([30, 45, 75]),
      }),
    ),
  );
}

/** Spreads the logs evenly over students and weekdays, which keeps every day under 24 hours. */
function buildRandomLogs(
  { students, subjects, schoolYears }: Pick<Dataset, "students" | "subjects" | "schoolYears">,
  random: Random,
): Dataset["activityLogs"] {
  const unloggedWeek = getWeekRange(addDays(getToday(), -21), 1);
  const dates = schoolYears
    .flatMap((schoolYear) => listPlannedDates(getElapsedRange(schoolYear), MONDAY_TO_FRIDAY, []))
    .filter((date) => !isInRange(date, unloggedWeek))
    .sort();

  return Array.from({ length: LOG_COUNT }, (_, index) =>
    buildLog({
      studentId: students[index % students.length]?.id,
      subjectId: random.drawBoolean(0.1) ? "long" : random.pickItem(subjects).id,
      date: dates[Math.floor((index * dates.length) / LOG_COUNT)],
      durationMinutes: random.pickItem([20, 45, 60, 75, 135]),
      note: random.drawBoolean(0.05) ? LONG_NOTE : null,
      isAway: random.drawBoolean(0.1),
    }),
  );
}
