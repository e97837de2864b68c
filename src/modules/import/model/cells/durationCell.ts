import { normalizeValue } from "./normalizeValue";
import { parseTimeRange } from "./timeCell";

export type DurationUnit = "hours" | "minutes" | "seconds";

export interface DurationFormat {
  /** The unit of a bare number such as "2". */
  numberUnit: DurationUnit;
  /** The unit of the first field of "10:30". */
  colonUnit: "hours" | "minutes";
}

const SECONDS_PER_UNIT: Record<DurationUnit, number> = { hours: 3600, minutes: 60, seconds: 1 };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d\d?)?$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(1\/[234]|2\/3|3\/4)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const COLON_PATTERN = /^(\d*):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?( ?(?:h|hrs?|hours?))?$/;

const AMOUNT = String.raw`([\d.,/]+(?: \d/\d)?)`;
const SEPARATOR = String.raw`\.?,? ?(?:and |& )?`;
const UNITS_PATTERN = new RegExp(
  `^(?:${AMOUNT} ?(?:hours?|hrs?|h)${SEPARATOR})?` +
    `(?:${AMOUNT} ?(?:minutes?|mins?|m|$)${SEPARATOR})?` +
    `(?:${AMOUNT} ?(?:seconds?|secs?|s)${SEPARATOR})?$`,
);

const CHECK_MARK_PATTERN = /^(x|y|yes|true|done|[✓✔☑✅√]\uFE0F?)$/;
const NO_ACTIVITY_PATTERN = /^([-–—]*|n\/?a|no?|none|off|false|☐|0[0:.,]* ?([hm][a-z]*)?)$/;

/** Minutes, rounded to the nearest. Returns null when text is not a duration. */
export function parseDuration(text: string, format: DurationFormat): number | null {
  const seconds = parseSeconds(normalizeValue(text), format);
  // Rounding seconds first removes floating-point error at half a minute.
  return seconds === null ? parseTimeRange(text) : Math.round(Math.round(seconds) / 60);
}

export function isDurationText(text: string): boolean {
  return parseDuration(text, { numberUnit: "minutes", colonUnit: "hours" }) !== null;
}

/** Reads "45", "1.5", "1,5" and "1 1/2". Returns null for anything else. */
export function parseBareNumber(text: string): number | null {
  const value = normalizeValue(text);
  if (DECIMAL_PATTERN.test(value)) return Number(value.replace(",", "."));

  const [, integerPart = "0", fraction] = FRACTION_PATTERN.exec(value) ?? [];
  return fraction ? Number(integerPart) + Number(fraction[0]) / Number(fraction[2]) : null;
}

export function isCheckMark(text: string): boolean {
  return CHECK_MARK_PATTERN.test(normalizeValue(text));
}

/** True for an empty cell, a zero, a dash, "n/a" and an unchecked box. */
export function isNoActivity(text: string): boolean {
  return NO_ACTIVITY_PATTERN.test(normalizeValue(text));
}

function parseSeconds(value: string, { numberUnit, colonUnit }: DurationFormat): number | null {
  // "1,250" has a decimal comma as hours, and a thousands separator as minutes or seconds.
  const hasThousandsSeparator = numberUnit !== "hours" && THOUSANDS_PATTERN.test(value);
  const amount = parseBareNumber(hasThousandsSeparator ? value.replace(",", "") : value);
  if (amount !== null) return amount * SECONDS_PER_UNIT[numberUnit];

  const [, first, second, third, hourSuffix] = COLON_PATTERN.exec(value) ?? [];
  if (second === undefined) return parseAmountsWithUnits(value);
  const firstUnit = third || hourSuffix ? "hours" : colonUnit;
  return (Number(first) + Number(second) / 60) * SECONDS_PER_UNIT[firstUnit] + Number(third ?? 0);
}

/** Seconds in "45 min", "1h 15m" or "1 hour and 15". */
function parseAmountsWithUnits(value: string): number | null {
  const match = /[hms]/.test(value) ? UNITS_PATTERN.exec(value) : null;
  if (!match) return null;

  const hours = parseBareNumber(match[1] ?? "0");
  const minutes = parseBareNumber(match[2] ?? "0");
  const seconds = parseBareNumber(match[3] ?? "0");
  if (hours === null || minutes === null || seconds === null) return null;
  return hours * SECONDS_PER_UNIT.hours + minutes * SECONDS_PER_UNIT.minutes + seconds;
}
