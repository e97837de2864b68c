import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

import { MAXIMUM_DURATION_MINUTES } from "@/lib/duration";
import { GRADE_LEVELS } from "@/lib/gradeLevel";
import type { Weekday } from "@/lib/weekday";

import {
  checkDateRange,
  checkEnum,
  checkIntegerRange,
  checkLength,
  checkLocalDate,
} from "./constraints";

export const LOG_SOURCES = ["manual", "schedule"] as const;
export const MAXIMUM_NOTE_LENGTH = 500;
export const MAXIMUM_DAILY_MINUTES = 1440;
export const MAXIMUM_GOAL_MINUTES = 10_000 * 60;
export const MAXIMUM_GOAL_DAYS = 1000;

const CASCADE = { onDelete: "cascade" } as const;

export const students = sqliteTable(
  "students",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull().unique(),
    gradeLevel: text("grade_level", { enum: GRADE_LEVELS }).notNull(),
    createdAt: text("created_at").notNull(),
    isArchived: integer("is_archived", { mode: "boolean" }).notNull(),
  },
  (table) => [checkLength(table.name), checkEnum(table.gradeLevel, GRADE_LEVELS)],
);

export const subjectTypes = sqliteTable(
  "subject_types",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull().unique(),
    sortOrder: integer("sort_order").notNull(),
  },
  (table) => [checkLength(table.name)],
);

export const subjects = sqliteTable(
  "subjects",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull(),
    typeId: text("type_id")
      .notNull()
      .references(() => subjectTypes.id),
    color: text("color").notNull(),
    isArchived: integer("is_archived", { mode: "boolean" }).notNull(),
  },
  (table) => [
    uniqueIndex("subjects_type_name").on(table.typeId, table.name),
    checkLength(table.name),
  ],
);

export const schoolYears = sqliteTable(
  "school_years",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull(),
    startDate: text("start_date").notNull(),
    endDate: text("end_date").notNull(),
    isActive: integer("is_active", { mode: "boolean" }).notNull(),
    /** Minutes a date needs to count as a school day. NULL counts any date with a log. */
    minimumDayMinutes: integer("minimum_day_minutes"),
    /** True for a year added after another, until its grade promotion is applied or declined. */
    isPromotionPending: integer("is_promotion_pending", { mode: "boolean" }).notNull(),
  },
  (table) => [
    uniqueIndex("school_years_single_active")
      .on(table.isActive)
      .where(sql`is_active = 1`),
    checkLength(table.name),
    ...checkDateRange(table),
    check("multiple_days", sql`${table.endDate} <> ${table.startDate}`),
    checkIntegerRange(table.minimumDayMinutes, 1, MAXIMUM_DAILY_MINUTES),
  ],
);

/** Edited quarter dates. A year without rows has four equal quarters. */
export const quarters = sqliteTable(
  "quarters",
  {
    schoolYearId: text("school_year_id")
      .notNull()
      .references(() => schoolYears.id, CASCADE),
    quarterNumber: integer("quarter_number").notNull(),
    startDate: text("start_date").notNull(),
    endDate: text("end_date").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolYearId, table.quarterNumber] }),
    checkIntegerRange(table.quarterNumber, 1, 4),
    ...checkDateRange(table),
  ],
);

/** A student's grade in one school year. A year without a row uses students.gradeLevel. */
export const studentGrades = sqliteTable(
  "student_grades",
  {
    studentId: text("student_id")
      .notNull()
      .references(() => students.id, CASCADE),
    schoolYearId: text("school_year_id")
      .notNull()
      .references(() => schoolYears.id, CASCADE),
    gradeLevel: text("grade_level", { enum: GRADE_LEVELS }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.schoolYearId] }),
    checkEnum(table.gradeLevel, GRADE_LEVELS),
  ],
);

export const goals = sqliteTable(
  "goals",
  {
    id: text("id").primaryKey(),
    schoolYearId: text("school_year_id")
      .notNull()
      .references(() => schoolYears.id, CASCADE),
    /** NULL is the default for all students. */
    studentId: text("student_id").references(() => students.id, CASCADE),
    /** NULL is the overall total. */
    typeId: text("type_id").references(() => subjectTypes.id, CASCADE),
    /** True when only logs with isAway = false count. */
    isHomeOnly: integer("is_home_only", { mode: "boolean" }).notNull(),
    /** In an override, 0 removes the default goal for that student. */
    targetMinutes: integer("target_minutes").notNull(),
  },
  // The unique index uses COALESCE, which drizzle-kit cannot generate; see 0000_initial.sql.
  (table) => [
    checkIntegerRange(table.targetMinutes, 0, MAXIMUM_GOAL_MINUTES),
    check("home_goal_has_type", sql`${table.isHomeOnly} = 0 OR ${table.typeId} IS NOT NULL`),
  ],
);

/** Defaults, overrides and the unique index work as in goals. */
export const schoolDayGoals = sqliteTable(
  "school_day_goals",
  {
    id: text("id").primaryKey(),
    schoolYearId: text("school_year_id")
      .notNull()
      .references(() => schoolYears.id, CASCADE),
    studentId: text("student_id").references(() => students.id, CASCADE),
    targetDays: integer("target_days").notNull(),
  },
  (table) => [checkIntegerRange(table.targetDays, 0, MAXIMUM_GOAL_DAYS)],
);

export const daysOff = sqliteTable(
  "days_off",
  {
    id: text("id").primaryKey(),
    schoolYearId: text("school_year_id")
      .notNull()
      .references(() => schoolYears.id, CASCADE),
    /** NULL applies to all students. */
    studentId: text("student_id").references(() => students.id, CASCADE),
    name: text("name"),
    startDate: text("start_date").notNull(),
    endDate: text("end_date").notNull(),
  },
  (table) => [
    index("days_off_school_year").on(table.schoolYearId),
    checkLength(table.name),
    ...checkDateRange(table),
  ],
);

export const scheduleItems = sqliteTable(
  "schedule_items",
  {
    id: text("id").primaryKey(),
    studentId: text("student_id")
      .notNull()
      .references(() => students.id, CASCADE),
    weekday: integer("weekday").$type<Weekday>().notNull(),
    subjectId: text("subject_id")
      .notNull()
      .references(() => subjects.id, CASCADE),
    durationMinutes: integer("duration_minutes").notNull(),
    sortOrder: integer("sort_order").notNull(),
    isAway: integer("is_away", { mode: "boolean" }).notNull(),
  },
  (table) => [
    index("schedule_items_student").on(table.studentId, table.weekday, table.sortOrder),
    checkIntegerRange(table.weekday, 1, 7),
    checkIntegerRange(table.durationMinutes, 1, MAXIMUM_DURATION_MINUTES),
  ],
);

export const activityLogs = sqliteTable(
  "activity_logs",
  {
    id: text("id").primaryKey(),
    studentId: text("student_id")
      .notNull()
      .references(() => students.id, CASCADE),
    subjectId: text("subject_id")
      .notNull()
      .references(() => subjects.id),
    date: text("date").notNull(),
    durationMinutes: integer("duration_minutes").notNull(),
    note: text("note"),
    source: text("source", { enum: LOG_SOURCES }).notNull(),
    isAway: integer("is_away", { mode: "boolean" }).notNull(),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
  },
  (table) => [
    // Covering indexes in GROUP BY order, so sums by date and by subject need no sort.
    index("activity_logs_daily_totals").on(table.studentId, table.date, table.durationMinutes),
    index("activity_logs_subject_totals").on(
      table.studentId,
      table.subjectId,
      table.date,
      table.isAway,
      table.durationMinutes,
    ),
    index("activity_logs_keyset").on(table.date, table.createdAt, table.id),
    index("activity_logs_subject").on(table.subjectId, table.date),
    checkLocalDate(table.date),
    checkIntegerRange(table.durationMinutes, 1, MAXIMUM_DURATION_MINUTES),
    checkLength(table.note, MAXIMUM_NOTE_LENGTH),
    checkEnum(table.source, LOG_SOURCES),
  ],
);
