import { normalizeValue } from "./normalizeValue";

interface TimeOfDay {
  minutesSinceMidnight: number;
  /** True for "1:30", which may be AM or PM. False for "1:30 PM", "13:30" and "01:30". */
  isMeridiemUnknown: boolean;
}

const HALF_DAY_MINUTES = 12 * 60;

/** A longer span across noon or midnight is more likely a typing error, as in 10:00 to 9:45. */
const MAXIMUM_WRAPPED_MINUTES = 7 * 60;

const DATE_PREFIX_PATTERN = /^.*\d(t|,? (at )?)(?=\d{1,2}:\d\d)/;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.]([0-5]\d)(?::([0-5]\d)(?:\.\d+)?(?: ?z| ?[+-]\d\d:?\d\d)?)?)? ?(?:([ap])\.?(?:m\.?)?)?$/;

/** Ignores a leading date and a trailing UTC offset. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const timeText = normalizeValue(text)
    .replace(DATE_PREFIX_PATTERN, "")
    .replace(/^noon$/, "12 pm");
  const match = TIME_PATTERN.exec(timeText);
  if (!match) return null;

  const [, hourText = "", minuteText = "0", secondText = "0", meridiem] = match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 24)) return null;
  if (meridiem) hour = (hour % 12) + (meridiem === "p" ? 12 : 0);
  return {
    minutesSinceMidnight: hour * 60 + Number(minuteText) + Number(secondText) / 60,
    isMeridiemUnknown: !meridiem && hour <= 12 && !hourText.startsWith("0"),
  };
}

/** Rounded to the nearest minute. Returns null when end precedes start. */
export function calculateElapsedMinutes(start: TimeOfDay, end: TimeOfDay): number | null {
  const isAmbiguous = start.isMeridiemUnknown || end.isMeridiemUnknown;
  const periodMinutes = isAmbiguous ? HALF_DAY_MINUTES : 2 * HALF_DAY_MINUTES;
  const difference = (end.minutesSinceMidnight - start.minutesSinceMidnight) % periodMinutes;
  if (difference >= 0) return Math.round(difference);

  const wrappedMinutes = difference + periodMinutes;
  return wrappedMinutes <= MAXIMUM_WRAPPED_MINUTES ? Math.round(wrappedMinutes) : null;
}

/** Minutes in a range such as "9:00–9:45". Returns null for "1-2", which may be an estimate. */
export function parseTimeRange(text: string): number | null {
  const value = normalizeValue(text);
  const [start, end, ...otherTimes] = value.split(/[-–—]| to /).map(parseTimeOfDay);
  if (!start || !end || otherTimes.length > 0 || !/[:ap]/.test(value)) return null;
  return calculateElapsedMinutes(start, end);
}
