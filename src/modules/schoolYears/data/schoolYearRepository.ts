import { desc, eq, lte } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { quarters, schoolYears } from "@/database/schema";
import { formatDateRange } from "@/lib/dateFormat";
import { ValidationError } from "@/lib/errors";
import { type DateRange, getToday, intersectRanges } from "@/lib/localDate";

import {
  findYearContaining,
  type SchoolYear,
  type SchoolYearInput,
  schoolYearInputSchema,
} from "../model/schoolYear";

/** Newest first. */
export function listSchoolYears(reader: Reader): Promise<SchoolYear[]> {
  return reader.select().from(schoolYears).orderBy(desc(schoolYears.startDate));
}

export async function findSchoolYear(
  reader: Reader,
  schoolYearId: string,
): Promise<SchoolYear | null> {
  const [schoolYear] = await reader
    .select()
    .from(schoolYears)
    .where(eq(schoolYears.id, schoolYearId));
  return schoolYear ?? null;
}

/** Like findSchoolYear, but throws for an unknown schoolYearId. */
export async function getSchoolYear(reader: Reader, schoolYearId: string): Promise<SchoolYear> {
  const schoolYear = await findSchoolYear(reader, schoolYearId);
  if (!schoolYear) throw new Error(`No school year has id ${schoolYearId}`);
  return schoolYear;
}

/** The first year becomes active. Adding another never changes the active year. */
export async function createSchoolYear(
  transaction: Transaction,
  input: SchoolYearInput,
): Promise<SchoolYear> {
  const values = schoolYearInputSchema.parse(input);
  const otherYears = await listSchoolYears(transaction);
  assertNoOverlap(values, otherYears);

  const [latestYear] = otherYears;
  const schoolYear: SchoolYear = {
    ...values,
    id: transaction.generateId(),
    isActive: latestYear === undefined,
    minimumDayMinutes: null,
    isPromotionPending: latestYear !== undefined && values.startDate > latestYear.endDate,
  };
  await transaction.insert(schoolYears).values(schoolYear);
  return schoolYear;
}

/** New dates reset the edited quarters. Days off are kept, including those outside the new dates. */
export async function updateSchoolYear(
  transaction: Transaction,
  schoolYearId: string,
  input: SchoolYearInput,
): Promise<void> {
  const values = schoolYearInputSchema.parse(input);
  const { startDate, endDate } = await getSchoolYear(transaction, schoolYearId);
  const otherYears = (await listSchoolYears(transaction)).filter(({ id }) => id !== schoolYearId);
  assertNoOverlap(values, otherYears);

  await updateColumns(transaction, schoolYearId, values);
  if (values.startDate !== startDate || values.endDate !== endDate) {
    await transaction.delete(quarters).where(eq(quarters.schoolYearId, schoolYearId));
  }
}

export async function activateSchoolYear(
  transaction: Transaction,
  schoolYearId: string,
): Promise<void> {
  // Two statements, because SQLite checks the single-active index after each row.
  await transaction.update(schoolYears).set({ isActive: false });
  await updateColumns(transaction, schoolYearId, { isActive: true });
}

export function setMinimumDayMinutes(
  transaction: Transaction,
  schoolYearId: string,
  minimumDayMinutes: number | null,
): Promise<void> {
  return updateColumns(transaction, schoolYearId, { minimumDayMinutes });
}

/** Also clears earlier years, since students cannot move up into a year that they have passed. */
export async function clearPendingPromotions(
  transaction: Transaction,
  { startDate }: SchoolYear,
): Promise<void> {
  await transaction
    .update(schoolYears)
    .set({ isPromotionPending: false })
    .where(lte(schoolYears.startDate, startDate));
}

/** Keeps the logs. The year containing today, or else the latest, replaces a deleted active year. */
export async function deleteSchoolYear(
  transaction: Transaction,
  schoolYearId: string,
): Promise<void> {
  const { isActive } = await getSchoolYear(transaction, schoolYearId);
  await transaction.delete(schoolYears).where(eq(schoolYears.id, schoolYearId));
  if (!isActive) return;

  const remainingYears = await listSchoolYears(transaction);
  const nextActiveYear = findYearContaining(remainingYears, getToday()) ?? remainingYears[0];
  if (nextActiveYear) await activateSchoolYear(transaction, nextActiveYear.id);
}

async function updateColumns(
  transaction: Transaction,
  schoolYearId: string,
  values: Partial<SchoolYear>,
): Promise<void> {
  const { id } = await getSchoolYear(transaction, schoolYearId);
  await transaction.update(schoolYears).set(values).where(eq(schoolYears.id, id));
}

function assertNoOverlap(range: DateRange, otherYears: readonly SchoolYear[]): void {
  const overlappingYear = otherYears.find((otherYear) => intersectRanges(range, otherYear));
  if (!overlappingYear) return;
  throw new ValidationError(
    `Range ${range.startDate}..${range.endDate} overlaps school year ${overlappingYear.id}`,
    {
      userMessage: `These dates overlap ${overlappingYear.name} (${formatDateRange(overlappingYear)}).`,
      fieldName: "endDate",
    },
  );
}
