import { and, between, eq, gt, sum } from "drizzle-orm";

import { insertRows, isInList, type ProgressListener } from "@/database/bulk";
import type { Reader, Transaction } from "@/database/database";
import { activityLogs, MAXIMUM_DAILY_MINUTES, students } from "@/database/schema";
import { ValidationError } from "@/lib/errors";
import { getEnclosingRange, getToday } from "@/lib/localDate";

import {
  type ActivityLog,
  buildDailyLimitMessage,
  findLogViolation,
  getMaximumLogDate,
  type LogChange,
  type LogInput,
} from "../model/activityLog";

export async function findLog(reader: Reader, logId: string): Promise<ActivityLog | null> {
  const [log] = await reader.select().from(activityLogs).where(eq(activityLogs.id, logId));
  return log ?? null;
}

export async function createLogs(
  transaction: Transaction,
  inputs: readonly LogInput[],
  onProgress?: ProgressListener,
): Promise<LogChange> {
  // Timestamps are 1 ms apart and end now, so sorting by createdAt keeps the order of inputs.
  const firstTimestamp = Date.now() - inputs.length + 1;
  // In ascending order, each batch of a large import changes few pages of the primary key index.
  const logIds = inputs.map(() => transaction.generateId()).sort();
  const logs = inputs.map((input, index): ActivityLog => {
    const createdAt = new Date(firstTimestamp + index).toISOString();
    return { ...input, id: logIds[index] as string, createdAt, updatedAt: createdAt };
  });
  await insertValidatedLogs(transaction, logs, onProgress);
  return { addedLogIds: logIds, removedLogs: [] };
}

/** Keeps the log's id, source and createdAt. */
export async function updateLog(
  transaction: Transaction,
  logId: string,
  values: Omit<LogInput, "source">,
): Promise<LogChange> {
  const { removedLogs } = await deleteLogs(transaction, [logId]);
  const [previousLog] = removedLogs;
  if (!previousLog) throw new Error(`No activity log has id ${logId}`);

  const { source, createdAt } = previousLog;
  const updatedAt = new Date().toISOString();
  await insertValidatedLogs(transaction, [{ ...values, id: logId, source, createdAt, updatedAt }]);
  return { addedLogIds: [logId], removedLogs };
}

export async function deleteLogs(
  transaction: Transaction,
  logIds: readonly string[],
): Promise<LogChange> {
  const removedLogs = await transaction
    .delete(activityLogs)
    .where(isInList(activityLogs.id, logIds))
    .returning();
  return { addedLogIds: [], removedLogs };
}

export async function revertLogChange(transaction: Transaction, change: LogChange): Promise<void> {
  await transaction.delete(activityLogs).where(isInList(activityLogs.id, change.addedLogIds));
  await insertValidatedLogs(transaction, change.removedLogs);
}

/** The only function that inserts logs. A violation throws, which rolls back the transaction. */
async function insertValidatedLogs(
  transaction: Transaction,
  logs: readonly ActivityLog[],
  onProgress?: ProgressListener,
): Promise<void> {
  const maximumDate = getMaximumLogDate(getToday());
  for (const log of logs) {
    const violation = findLogViolation(log, maximumDate);
    if (violation)
      throw new ValidationError(
        `Invalid ${violation.fieldName} in activity log ${log.id}`,
        violation,
      );
  }
  await insertRows(transaction, activityLogs, logs, onProgress);
  await assertDailyTotals(transaction, logs);
}

async function assertDailyTotals(
  reader: Reader,
  insertedLogs: readonly ActivityLog[],
): Promise<void> {
  const range = getEnclosingRange(insertedLogs.map(({ date }) => date));
  if (!range) return;

  const studentIds = [...new Set(insertedLogs.map(({ studentId }) => studentId))];
  const [overLimitDay] = await reader
    .select({ studentId: students.id, studentName: students.name, date: activityLogs.date })
    .from(activityLogs)
    .innerJoin(students, eq(activityLogs.studentId, students.id))
    .where(
      and(
        isInList(activityLogs.studentId, studentIds),
        between(activityLogs.date, range.startDate, range.endDate),
      ),
    )
    .groupBy(activityLogs.studentId, activityLogs.date)
    .having(gt(sum(activityLogs.durationMinutes), MAXIMUM_DAILY_MINUTES))
    .limit(1);
  if (!overLimitDay) return;

  const { studentId, studentName, date } = overLimitDay;
  throw new ValidationError(
    `Total of student ${studentId} on ${date} exceeds ${MAXIMUM_DAILY_MINUTES} minutes`,
    {
      userMessage: buildDailyLimitMessage(studentName, date),
    },
  );
}
