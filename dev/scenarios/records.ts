import { insertRows } from "@/database/bulk";
import type { Transaction } from "@/database/database";
import { type Dataset, TABLE_NAMES, type TableRow, TABLES } from "@/database/tables";
import { addDays, getToday } from "@/lib/localDate";
import { getAccentColorAt } from "@/theme/accents";

// Row builders for scenarios and tests. Their defaults reference each other: student "ada",
// subject "math" and school year "current". Ids of students and subjects are lower-case names.

/** The ids that the first migration inserts. */
export const CORE_TYPE_ID = "6f1d2c4e-8a3b-4c57-9e01-5b7a9d3f2c10";
export const ELECTIVE_TYPE_ID = "b84e7a19-2d6c-4f83-a5b2-0c9e4d71f620";

const DEFAULT_TIMESTAMP = "2026-01-01T12:00:00.000Z";
let generatedIdCount = 0;

/** Has the length of a UUID, so file sizes are realistic, and sorts in creation order. */
export function generateSequentialId(): string {
  generatedIdCount += 1;
  return `00000000-0000-4000-8000-${String(generatedIdCount).padStart(12, "0")}`;
}

export async function insertRecords(
  transaction: Transaction,
  records: Partial<Dataset>,
): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    await insertRows(transaction, TABLES[tableName], records[tableName] ?? []);
  }
}

export function buildStudent({
  name = "Ada",
  ...overrides
}: Partial<TableRow<"students">> = {}): TableRow<"students"> {
  return {
    id: name.toLowerCase(),
    name,
    gradeLevel: "3",
    createdAt: DEFAULT_TIMESTAMP,
    isArchived: false,
    ...overrides,
  };
}

export function buildSubject({
  name = "Math",
  ...overrides
}: Partial<TableRow<"subjects">> = {}): TableRow<"subjects"> {
  return {
    id: name.toLowerCase(),
    name,
    typeId: CORE_TYPE_ID,
    color: getAccentColorAt(0),
    isArchived: false,
    ...overrides,
  };
}

export function buildSchoolYear(
  overrides: Partial<TableRow<"schoolYears">> = {},
): TableRow<"schoolYears"> {
  return {
    id: "current",
    name: "2026/27",
    startDate: addDays(getToday(), -120),
    endDate: addDays(getToday(), 200),
    isActive: true,
    minimumDayMinutes: null,
    isPromotionPending: false,
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<TableRow<"goals">> = {}): TableRow<"goals"> {
  return {
    id: generateSequentialId(),
    schoolYearId: "current",
    studentId: null,
    typeId: null,
    isHomeOnly: false,
    targetMinutes: 6000,
    ...overrides,
  };
}

export function buildSchoolDayGoal(
  overrides: Partial<TableRow<"schoolDayGoals">> = {},
): TableRow<"schoolDayGoals"> {
  return {
    id: generateSequentialId(),
    schoolYearId: "current",
    studentId: null,
    targetDays: 180,
    ...overrides,
  };
}

export function buildDayOff({
  startDate = getToday(),
  ...overrides
}: Partial<TableRow<"daysOff">> = {}): TableRow<"daysOff"> {
  return {
    id: generateSequentialId(),
    schoolYearId: "current",
    studentId: null,
    name: null,
    startDate,
    endDate: startDate,
    ...overrides,
  };
}

export function buildScheduleItem(
  overrides: Partial<TableRow<"scheduleItems">> = {},
): TableRow<"scheduleItems"> {
  return {
    id: generateSequentialId(),
    studentId: "ada",
    weekday: 1,
    subjectId: "math",
    durationMinutes: 60,
    sortOrder: 0,
    isAway: false,
    ...overrides,
  };
}

export function buildLog({
  date = getToday(),
  ...overrides
}: Partial<TableRow<"activityLogs">> = {}): TableRow<"activityLogs"> {
  return {
    id: generateSequentialId(),
    studentId: "ada",
    subjectId: "math",
    date,
    durationMinutes: 45,
    note: null,
    source: "manual",
    isAway: false,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}
