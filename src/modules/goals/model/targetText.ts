import { z } from "zod";

import { MAXIMUM_DAILY_MINUTES, MAXIMUM_GOAL_DAYS, MAXIMUM_GOAL_MINUTES } from "@/database/schema";
import { formatNumber } from "@/lib/numberFormat";

import type { GoalMetric } from "./goal";

const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
/** A decimal comma takes at most two digits, so a mistyped "1,0000" is rejected and not read as 1. */
const DECIMAL_NUMBER_PATTERN = /^\d*(\.\d*|,\d{0,2})?$/;

// Each schema reads the text of an input. The output is null for blank text.

const goalHoursSchema = buildTextSchema(
  parseHoursAsMinutes,
  MAXIMUM_GOAL_MINUTES,
  `Enter a number of hours up to ${formatNumber(MAXIMUM_GOAL_MINUTES / 60)}, such as 900 or 87.5.`,
);

const goalDaysSchema = buildTextSchema(
  parseNumber,
  MAXIMUM_GOAL_DAYS,
  `Enter a whole number of days up to ${formatNumber(MAXIMUM_GOAL_DAYS)}.`,
);

/** The output is minutes, or null for blank text and for 0. */
export const minimumDayHoursSchema = buildTextSchema(
  parseHoursAsMinutes,
  MAXIMUM_DAILY_MINUTES,
  `Enter a number of hours up to ${MAXIMUM_DAILY_MINUTES / 60}, such as 4 or 4.5.`,
).transform((minutes) => minutes || null);

/** The output is a targetValue for metric. */
export function parseTargetText(
  text: string,
  metric: GoalMetric,
): z.SafeParseReturnType<string, number | null> {
  return (metric === "schoolDays" ? goalDaysSchema : goalHoursSchema).safeParse(text);
}

/** The inverse of parseTargetText. */
export function formatTargetText(targetValue: number | null, metric: GoalMetric): string {
  return metric === "schoolDays" ? String(targetValue ?? "") : formatHoursText(targetValue);
}

/**
 * Two decimals are within 0.3 minutes, so the text parses back to the same minutes. It has no
 * thousands separator, because deleting one digit of "1,000" would leave a decimal comma.
 */
export function formatHoursText(minutes: number | null): string {
  return minutes === null ? "" : String(Number((minutes / 60).toFixed(2)));
}

function buildTextSchema(
  parseText: (text: string) => number,
  maximum: number,
  message: string,
): z.ZodType<number | null, z.ZodTypeDef, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === "" ? null : parseText(text)))
    .refine((value) => value === null || (Number.isInteger(value) && value <= maximum), message);
}

/** Returns NaN for positive hours that round to 0 minutes, because 0 means no goal. */
function parseHoursAsMinutes(text: string): number {
  const hours = parseNumber(text);
  const minutes = Math.round(hours * 60);
  return hours > 0 && minutes === 0 ? Number.NaN : minutes;
}

/** Reads "1,000" as 1000 and "7,5" as 7.5. Returns NaN unless text is a non-negative number. */
function parseNumber(text: string): number {
  if (GROUPED_NUMBER_PATTERN.test(text)) return Number(text.replace(/[, ]/g, ""));
  return DECIMAL_NUMBER_PATTERN.test(text) ? Number(text.replace(",", ".")) : Number.NaN;
}
