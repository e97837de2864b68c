import * as schema from "./schema";

/** Every table, with each parent before the tables that reference it. */
export const TABLES = {
  students: schema.students,
  subjectTypes: schema.subjectTypes,
  subjects: schema.subjects,
  schoolYears: schema.schoolYears,
  quarters: schema.quarters,
  studentGrades: schema.studentGrades,
  goals: schema.goals,
  schoolDayGoals: schema.schoolDayGoals,
  daysOff: schema.daysOff,
  scheduleItems: schema.scheduleItems,
  activityLogs: schema.activityLogs,
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type TableRow<Name extends TableName> = (typeof TABLES)[Name]["$inferSelect"];

/** The rows of every table. */
export type Dataset = { [Name in TableName]: TableRow<Name>[] };
