import { sql } from "drizzle-orm";
import { type AnySQLiteColumn, check, type CheckBuilder } from "drizzle-orm/sqlite-core";

import { MAXIMUM_NAME_LENGTH } from "@/lib/names";

/** Passes for NULL. */
export function checkIntegerRange(
  column: AnySQLiteColumn,
  minimum: number,
  maximum: number,
): CheckBuilder {
  const condition = sql`typeof(${column}) IN ('integer', 'null') AND ${column} BETWEEN ${minimum} AND ${maximum}`;
  return check(`${column.name}_range`, condition.inlineParams());
}

/** Passes for NULL. */
export function checkLength(
  column: AnySQLiteColumn,
  maximumLength = MAXIMUM_NAME_LENGTH,
): CheckBuilder {
  return check(
    `${column.name}_length`,
    sql`length(${column}) BETWEEN 1 AND ${maximumLength}`.inlineParams(),
  );
}

/** The '+0 days' modifier normalizes an overflowing day, so 2026-02-31 differs from its result. */
export function checkLocalDate(column: AnySQLiteColumn): CheckBuilder {
  return check(`${column.name}_format`, sql`${column} IS date(${column}, '+0 days')`);
}

export function checkDateRange(columns: {
  startDate: AnySQLiteColumn;
  endDate: AnySQLiteColumn;
}): CheckBuilder[] {
  return [
    checkLocalDate(columns.startDate),
    checkLocalDate(columns.endDate),
    check("date_order", sql`${columns.endDate} >= ${columns.startDate}`),
  ];
}

export function checkEnum(column: AnySQLiteColumn, values: readonly string[]): CheckBuilder {
  return check(`${column.name}_enum`, sql`${column} IN ${values}`.inlineParams());
}
