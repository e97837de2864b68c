import { and, between, desc, eq, inArray, lt, or, type SQL, sql } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs, subjects } from "@/database/schema";
import type { LocalDate } from "@/lib/localDate";

import type { ActivityLog } from "../model/activityLog";
import type { HistoryFilters } from "../model/historyFilters";
import { buildSearchPatterns } from "../model/searchPattern";

const MINIMUM_PAGE_SIZE = 50;

export interface HistoryPage {
  /** Newest first. */
  logs: ActivityLog[];
  /** The beforeDate of the next page, or null when no logs remain. */
  nextBeforeDate: LocalDate | null;
}

/**
 * Returns the newest MINIMUM_PAGE_SIZE matches before beforeDate, plus the remaining matches of the
 * oldest date among them. A date never spans pages, so its total and its selection are complete.
 */
export async function loadHistoryPage(
  reader: Reader,
  filters: HistoryFilters,
  beforeDate: LocalDate | null,
): Promise<HistoryPage> {
  const { dateRange } = filters;
  const contentCondition = matchContent(reader, filters);
  const pageDates = reader
    .select({ date: activityLogs.date })
    .from(activityLogs)
    .where(
      and(
        beforeDate ? lt(activityLogs.date, beforeDate) : undefined,
        dateRange ? between(activityLogs.date, dateRange.startDate, dateRange.endDate) : undefined,
        contentCondition,
      ),
    )
    .orderBy(desc(activityLogs.date))
    .limit(MINIMUM_PAGE_SIZE);

  const logs = await reader
    .select()
    .from(activityLogs)
    .where(and(inArray(activityLogs.date, pageDates), contentCondition))
    .orderBy(desc(activityLogs.date), desc(activityLogs.createdAt), desc(activityLogs.id));
  return { logs, nextBeforeDate: logs[MINIMUM_PAGE_SIZE - 1]?.date ?? null };
}

/** Every filter except dateRange. */
function matchContent(
  reader: Reader,
  { studentId, subjectId, typeId, searchText }: HistoryFilters,
): SQL | undefined {
  return and(
    studentId ? eq(activityLogs.studentId, studentId) : undefined,
    subjectId ? eq(activityLogs.subjectId, subjectId) : undefined,
    typeId ? matchType(reader, typeId) : undefined,
    or(
      ...buildSearchPatterns(searchText).map(
        (pattern) => sql`${activityLogs.note} glob ${pattern}`,
      ),
    ),
  );
}

function matchType(reader: Reader, typeId: string): SQL {
  return inArray(
    activityLogs.subjectId,
    reader.select({ id: subjects.id }).from(subjects).where(eq(subjects.typeId, typeId)),
  );
}
