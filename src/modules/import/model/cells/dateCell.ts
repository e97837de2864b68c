import dayjs from "dayjs";

import { isLocalDate, type LocalDate } from "@/lib/localDate";

import { normalizeValue } from "./normalizeValue";

export type DateOrder = "monthFirst" | "dayFirst";

export interface DateParts {
  /** Null for a date such as "9/14" or "14-Sep". */
  year: number | null;
  month: number;
  day: number;
}

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
const WEEKDAY_PATTERN =
  /\(?\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b\.?\)?|^(m|tu?|w|th|r|f|s[au]?)\b/;
const TIME_SUFFIX_PATTERN = /(t|,? (at )?)\d{1,2}:\d\d.*$/;
const FULL_YEAR_PATTERN = /^(19[89]|20\d)\d$/;
const LEAP_YEAR = 2000;

/** Spreadsheets count days from 1899-12-30. This range is 2000 to 2049. */
const SERIAL_NUMBER_RANGE = { minimum: 36_526, maximum: 54_788 };

/** dateOrder applies only to a date that starts with two numbers. Ignores a weekday and a time. */
export function parseDateParts(text: string, dateOrder: DateOrder): DateParts | null {
  const tokens = splitDateTokens(text);
  if (tokens.length === 1) return parseSerialNumber(Number(tokens[0]));
  if (tokens.length > 3) return null;

  const [yearToken, monthToken = "", dayToken = ""] = orderTokens(tokens, dateOrder);
  const parts = {
    year: yearToken === undefined ? null : parseYear(yearToken),
    month: parseMonth(monthToken),
    day: Number(dayToken),
  };
  return buildLocalDate(parts.year ?? LEAP_YEAR, parts) === null ? null : parts;
}

/** Returns null for a date that does not exist, such as February 31. */
export function buildLocalDate(year: number, { month, day }: DateParts): LocalDate | null {
  const date = `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
  return isLocalDate(date) ? date : null;
}

/** Example: "September 14". */
export function formatMonthAndDay(parts: DateParts): string {
  return dayjs(buildLocalDate(LEAP_YEAR, parts)).format("MMMM D");
}

export function isDateText(text: string): boolean {
  return (parseDateParts(text, "monthFirst") ?? parseDateParts(text, "dayFirst")) !== null;
}

/** For a column of unknown role, where "1.5" is a number rather than January 5. */
export function isLikelyDate(text: string): boolean {
  return isDateText(text) && !/^\d+[.,]\d+$/.test(text);
}

export function isWeekdayName(text: string): boolean {
  return text !== "" && normalizeValue(text).replace(WEEKDAY_PATTERN, "") === "";
}

function splitDateTokens(text: string): string[] {
  return normalizeValue(text)
    .replace(TIME_SUFFIX_PATTERN, "")
    .replace(WEEKDAY_PATTERN, "")
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, "$1")
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(/[a-z]+/g, " $& ")
    .split(/[\s,./'’–-]+/)
    .filter((token) => token !== "");
}

/** Returns [year, month, day]. */
function orderTokens(tokens: readonly string[], dateOrder: DateOrder): (string | undefined)[] {
  const [first = "", second = "", third] = tokens;
  if (FULL_YEAR_PATTERN.test(first)) return [first, second, third];
  const isDayFirst = /^[a-z]/.test(second) || (dateOrder === "dayFirst" && /^\d/.test(first));
  return isDayFirst ? [third, second, first] : [third, first, second];
}

function parseYear(token: string): number {
  if (/^\d\d$/.test(token)) return 2000 + Number(token);
  return FULL_YEAR_PATTERN.test(token) ? Number(token) : Number.NaN;
}

/** Returns 0 for an unknown name. */
function parseMonth(token: string): number {
  if (token.length < 3) return Number(token);
  return MONTH_NAMES.findIndex((name) => name.startsWith(token)) + 1;
}

function parseSerialNumber(serialNumber: number): DateParts | null {
  const { minimum, maximum } = SERIAL_NUMBER_RANGE;
  if (!(serialNumber >= minimum && serialNumber <= maximum)) return null;
  const date = new Date(Date.UTC(1899, 11, 30 + serialNumber));
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}
