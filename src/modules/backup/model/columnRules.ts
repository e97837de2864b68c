import {
  LOG_SOURCES,
  MAXIMUM_DAILY_MINUTES,
  MAXIMUM_GOAL_DAYS,
  MAXIMUM_GOAL_MINUTES,
  MAXIMUM_NOTE_LENGTH,
} from "@/database/schema";
import type { TableName, TableRow } from "@/database/tables";
import { isValidDuration } from "@/lib/duration";
import { GRADE_LEVELS } from "@/lib/gradeLevel";
import { isLocalDate } from "@/lib/localDate";
import { MAXIMUM_NAME_LENGTH } from "@/lib/names";
import { isWeekday } from "@/lib/weekday";
import { subjectInputSchema } from "@/modules/subjects/model/subject";

/** A predicate rather than a zod schema, which allocates several objects for each value. */
export interface ColumnRule {
  /** Completes "… has an invalid …" on screen. */
  label: string;
  isValid: (value: unknown) => boolean;
}

const MAXIMUM_ID_LENGTH = 64;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function createStringRule(label: string, isValid: (text: string) => boolean): ColumnRule {
  return { label, isValid: (value) => typeof value === "string" && isValid(value) };
}

/** Rejects U+0000, because SQLite drivers truncate text there. */
function createTextRule(label: string, maximumLength: number): ColumnRule {
  return createStringRule(
    label,
    (text) => text.length > 0 && text.length <= maximumLength && !text.includes("\0"),
  );
}

function createIntegerRule(label: string, minimum: number, maximum: number): ColumnRule {
  return {
    label,
    isValid: (value) =>
      typeof value === "number" && Number.isInteger(value) && value >= minimum && value <= maximum,
  };
}

function createEnumRule(label: string, values: readonly unknown[]): ColumnRule {
  return { label, isValid: (value) => values.includes(value) };
}

function allowNull({ label, isValid }: ColumnRule): ColumnRule {
  return { label, isValid: (value) => value === null || isValid(value) };
}

const ID = createTextRule("ID", MAXIMUM_ID_LENGTH);
const NAME = createTextRule("name", MAXIMUM_NAME_LENGTH);
const DATE = createStringRule("date", isLocalDate);
const TIMESTAMP = createStringRule("time", (text) => TIMESTAMP_PATTERN.test(text));
const BOOLEAN = createEnumRule("yes-or-no value", [false, true]);
const GRADE_LEVEL = createEnumRule("grade level", GRADE_LEVELS);
const SORT_ORDER: ColumnRule = { label: "position", isValid: Number.isSafeInteger };
const DURATION: ColumnRule = {
  label: "duration",
  isValid: (value) => typeof value === "number" && isValidDuration(value),
};

type ColumnRules = { [Name in TableName]: Record<keyof TableRow<Name>, ColumnRule> };

export const COLUMN_RULES: ColumnRules = {
  students: {
    id: ID,
    name: NAME,
    gradeLevel: GRADE_LEVEL,
    createdAt: TIMESTAMP,
    isArchived: BOOLEAN,
  },
  subjectTypes: { id: ID, name: NAME, sortOrder: SORT_ORDER },
  subjects: {
    id: ID,
    name: NAME,
    typeId: ID,
    color: {
      label: "color",
      isValid: (value) => subjectInputSchema.shape.color.safeParse(value).success,
    },
    isArchived: BOOLEAN,
  },
  schoolYears: {
    id: ID,
    name: NAME,
    startDate: DATE,
    endDate: DATE,
    isActive: BOOLEAN,
    minimumDayMinutes: allowNull(createIntegerRule("school-day length", 1, MAXIMUM_DAILY_MINUTES)),
    isPromotionPending: BOOLEAN,
  },
  quarters: {
    schoolYearId: ID,
    quarterNumber: createIntegerRule("number", 1, 4),
    startDate: DATE,
    endDate: DATE,
  },
  studentGrades: { studentId: ID, schoolYearId: ID, gradeLevel: GRADE_LEVEL },
  goals: {
    id: ID,
    schoolYearId: ID,
    studentId: allowNull(ID),
    typeId: allowNull(ID),
    isHomeOnly: BOOLEAN,
    targetMinutes: createIntegerRule("number of hours", 0, MAXIMUM_GOAL_MINUTES),
  },
  schoolDayGoals: {
    id: ID,
    schoolYearId: ID,
    studentId: allowNull(ID),
    targetDays: createIntegerRule("number of days", 0, MAXIMUM_GOAL_DAYS),
  },
  daysOff: {
    id: ID,
    schoolYearId: ID,
    studentId: allowNull(ID),
    name: allowNull(NAME),
    startDate: DATE,
    endDate: DATE,
  },
  scheduleItems: {
    id: ID,
    studentId: ID,
    weekday: { label: "weekday", isValid: isWeekday },
    subjectId: ID,
    durationMinutes: DURATION,
    sortOrder: SORT_ORDER,
    isAway: BOOLEAN,
  },
  activityLogs: {
    id: ID,
    studentId: ID,
    subjectId: ID,
    // There is no upper bound, because the clock of the restoring device may be behind.
    date: DATE,
    durationMinutes: DURATION,
    note: allowNull(createTextRule("note", MAXIMUM_NOTE_LENGTH)),
    source: createEnumRule("source", LOG_SOURCES),
    isAway: BOOLEAN,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  },
};
