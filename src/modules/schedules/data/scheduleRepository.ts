import { and, eq, getTableColumns, inArray, type SQL } from "drizzle-orm";

import { insertRows, isInList } from "@/database/bulk";
import type { Reader, Transaction } from "@/database/database";
import { scheduleItems, subjects } from "@/database/schema";

import type { DayCopy, WeekCopy } from "../model/scheduleCopy";
import {
  type ScheduleChange,
  type ScheduleItem,
  type ScheduleItemInput,
  scheduleItemInputSchema,
  type WeekdayItemsInput,
  weekdayItemsInputSchema,
} from "../model/scheduleItem";

/** Every student's items in weekday and sortOrder order, without those of archived subjects. */
export function listActiveScheduleItems(reader: Reader): Promise<ScheduleItem[]> {
  return reader
    .select(getTableColumns(scheduleItems))
    .from(scheduleItems)
    .innerJoin(subjects, eq(scheduleItems.subjectId, subjects.id))
    .where(eq(subjects.isArchived, false))
    .orderBy(scheduleItems.weekday, scheduleItems.sortOrder);
}

/** In weekday and sortOrder order. Includes the items of archived subjects. */
export function listStudentScheduleItems(
  reader: Reader,
  studentId: string,
): Promise<ScheduleItem[]> {
  return reader
    .select()
    .from(scheduleItems)
    .where(eq(scheduleItems.studentId, studentId))
    .orderBy(scheduleItems.weekday, scheduleItems.sortOrder);
}

export async function createScheduleItems(
  transaction: Transaction,
  studentId: string,
  input: WeekdayItemsInput,
): Promise<void> {
  const { weekdays, ...values } = weekdayItemsInputSchema.parse(input);
  const items = weekdays.map((weekday) => ({ ...values, weekday }));
  await appendItems(transaction, studentId, items);
}

export async function updateScheduleItem(
  transaction: Transaction,
  itemId: string,
  input: ScheduleItemInput,
): Promise<void> {
  const updatedRows = await transaction
    .update(scheduleItems)
    .set(scheduleItemInputSchema.parse(input))
    .where(eq(scheduleItems.id, itemId))
    .returning();
  if (updatedRows.length === 0) throw new Error(`No schedule item has id ${itemId}`);
}

export async function deleteScheduleItem(
  transaction: Transaction,
  itemId: string,
): Promise<ScheduleChange> {
  const removedItems = await deleteItems(transaction, eq(scheduleItems.id, itemId));
  return { addedItemIds: [], removedItems };
}

/** itemIds holds every item of one student and weekday, in the new order. */
export async function reorderScheduleItems(
  transaction: Transaction,
  itemIds: readonly string[],
): Promise<void> {
  for (const [sortOrder, itemId] of itemIds.entries()) {
    await transaction.update(scheduleItems).set({ sortOrder }).where(eq(scheduleItems.id, itemId));
  }
}

/** Leaves sourceWeekday unchanged, even when targetWeekdays includes it. */
export async function copyScheduleDay(
  transaction: Transaction,
  { studentId, sourceWeekday, targetWeekdays, mode }: DayCopy,
): Promise<ScheduleChange> {
  const weekdays = targetWeekdays.filter((weekday) => weekday !== sourceWeekday);
  const studentItems = await listStudentScheduleItems(transaction, studentId);
  const sourceItems = studentItems.filter(({ weekday }) => weekday === sourceWeekday);

  const isTargetItem = and(
    eq(scheduleItems.studentId, studentId),
    inArray(scheduleItems.weekday, weekdays),
  );
  const removedItems = mode === "replace" ? await deleteItems(transaction, isTargetItem) : [];
  const copies = weekdays.flatMap((weekday) => sourceItems.map((item) => ({ ...item, weekday })));
  return { addedItemIds: await appendItems(transaction, studentId, copies), removedItems };
}

export async function copyScheduleWeek(
  transaction: Transaction,
  { sourceStudentId, targetStudentId, mode }: WeekCopy,
): Promise<ScheduleChange> {
  const sourceItems = await listStudentScheduleItems(transaction, sourceStudentId);
  const isTargetItem = eq(scheduleItems.studentId, targetStudentId);
  const removedItems = mode === "replace" ? await deleteItems(transaction, isTargetItem) : [];
  const addedItemIds = await appendItems(transaction, targetStudentId, sourceItems);
  return { addedItemIds, removedItems };
}

export async function revertScheduleChange(
  transaction: Transaction,
  { addedItemIds, removedItems }: ScheduleChange,
): Promise<void> {
  await deleteItems(transaction, isInList(scheduleItems.id, addedItemIds));
  await insertRows(transaction, scheduleItems, removedItems);
}

/** Returns the deleted rows. */
function deleteItems(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<ScheduleItem[]> {
  return transaction.delete(scheduleItems).where(condition).returning();
}

/** Inserts each item after the student's last item on the same weekday. Returns the new ids. */
async function appendItems(
  transaction: Transaction,
  studentId: string,
  items: readonly Omit<ScheduleItem, "id" | "studentId" | "sortOrder">[],
): Promise<string[]> {
  const storedItems = await listStudentScheduleItems(transaction, studentId);
  const lastSortOrders = new Map(storedItems.map(({ weekday, sortOrder }) => [weekday, sortOrder]));

  const rows: ScheduleItem[] = [];
  for (const item of items) {
    const sortOrder = (lastSortOrders.get(item.weekday) ?? -1) + 1;
    lastSortOrders.set(item.weekday, sortOrder);
    rows.push({ ...item, id: transaction.generateId(), studentId, sortOrder });
  }
  await insertRows(transaction, scheduleItems, rows);
  return rows.map(({ id }) => id);
}
