import { isWeekdayName } from "../cells/dateCell";
import type { DurationUnit } from "../cells/durationCell";
import { normalizeValue } from "../cells/normalizeValue";

/** Header keys for each role, best first. A column goes to the first role that takes it. */
export const HEADER_KEYS = {
  date: splitKeys(`date, start date, log date, activity date, lesson date, school date, entry date,
    date completed, date of activity, day date, date time, day, when, timestamp`),
  endDate: splitKeys("end date"),
  student: splitKeys(`student, student name, child, child name, childs name, kid, children, learner,
    pupil, who, first name, name`),
  grade: splitKeys("grade level, grade"),
  subject: splitKeys(`subject, subject name, subject area, class, course, course name, project,
    project name, activity, activity name, activity type, category, topic, task`),
  subjectType: splitKeys(
    "subject type, core elective, core or elective, core non core, type, category",
  ),
  minutes: splitKeys("minute, min, minutes spent, minutes logged"),
  hours: splitKeys("hour, hr, hours spent, hours logged"),
  duration: splitKeys(`duration, time spent, total time, length, length of time, elapsed,
    elapsed time, how long, number of, of, time, total`),
  startTime: splitKeys("start time, start, started, time started, time in, begin, from"),
  endTime: splitKeys(
    "end time, end, ended, time ended, time out, stop, stop time, finish, finish time, to",
  ),
  note: splitKeys(`note, description, comment, detail, remark, memo, what we did, activity,
    activity description, assignment, lesson, topic, task`),
  source: splitKeys("source"),
};

export type FieldRole = keyof typeof HEADER_KEYS;

interface ParsedHeader {
  /** The header without its unit: "Math" for "Math (min)". */
  name: string;
  /** name in lower case, without punctuation, a parenthesis or a plural ending. */
  key: string;
  unit: DurationUnit | null;
}

const KNOWN_KEYS = new Set(Object.values(HEADER_KEYS).flat());
const UNIT_SUFFIX_PATTERN =
  /(?:[\s_,:-]+(?:in[ _])?(hours?|hrs?|minutes?|mins?|seconds|secs?)\.?|\s*[([](?:in |decimal )?(decimal|h|m|hours?|hrs?|minutes?|mins?|seconds|secs?)\.?[)\]])$/i;

/** Columns of numbers or check marks that are not time spent on a subject. */
const NON_SUBJECT_PATTERN =
  /\b((sub)?total|sum|cumulative|ytd|average|goal|remaining|billable|rate|amount|attendance)\b|^((school )?day|week|wk|month|year|page|pages read|lesson|chapter|score|present|absent|done|completed?|daily|weekly|id|no|number|row|)( no| number)?$/;

export function parseHeader(text: string): ParsedHeader {
  const header = text.replace(/\s+/g, " ").slice(0, 200);
  const unitMatch = UNIT_SUFFIX_PATTERN.exec(header);
  const name = header.slice(0, unitMatch?.index || undefined);
  const key = normalizeValue(name.replace(/([a-z])([A-Z][a-z])/g, "$1 $2"))
    .replace(/(.)\(.*\)|['’]/g, "$1")
    .replace(/[\s_#*?:./()-]+/g, " ")
    .trim()
    .replace(/ies$/, "y")
    .replace(/([^s])s$/, "$1");
  return { name, key, unit: parseUnit(unitMatch?.[1] ?? unitMatch?.[2]) };
}

export function isKnownHeader(text: string): boolean {
  return KNOWN_KEYS.has(parseHeader(text).key);
}

/** A start column can hold a date and a time. */
export function isDateHeader(text: string): boolean {
  const { key } = parseHeader(text);
  return HEADER_KEYS.date.includes(key) || HEADER_KEYS.startTime.includes(key);
}

/** "Projects" and "Activities" are known headers that can also name a subject. */
export function canNameSubject({ name, key }: ParsedHeader): boolean {
  if (NON_SUBJECT_PATTERN.test(key) || isWeekdayName(name)) return false;
  return !KNOWN_KEYS.has(key) || /^(projects?|activities)$/i.test(name);
}

function parseUnit(unitName: string | undefined): DurationUnit | null {
  if (unitName === undefined) return null;
  if (/^(h|decimal)/i.test(unitName)) return "hours";
  return /^m/i.test(unitName) ? "minutes" : "seconds";
}

function splitKeys(list: string): string[] {
  return list.split(/,\s+/);
}
