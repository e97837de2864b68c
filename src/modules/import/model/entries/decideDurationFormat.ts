import { formatDuration, MAXIMUM_DURATION_MINUTES } from "@/lib/duration";

import { type DurationFormat, isCheckMark, parseBareNumber } from "../cells/durationCell";
import { type CsvRow, getCell } from "../table/table";
import type { Questionnaire } from "./question";
import { quoteCell } from "./skippedRow";

const MAXIMUM_HOURS = MAXIMUM_DURATION_MINUTES / 60;

/** Lessons this short are rare, so a smaller whole number more likely counts hours. */
const MINIMUM_LIKELY_MINUTES = 5;

export function isFractionalHours(amount: number): boolean {
  return amount < MAXIMUM_HOURS && !Number.isInteger(amount);
}

/** A number above 12 can only be minutes, and a fraction below 12 suggests hours. */
export function decideNumberUnit(
  texts: readonly string[],
  { askQuestion }: Questionnaire,
): DurationFormat["numberUnit"] {
  const amounts = texts.flatMap((text) => parseBareNumber(text) || []);
  const likelyHours = amounts.filter(
    (amount) => amount < MINIMUM_LIKELY_MINUTES || isFractionalHours(amount),
  );
  const certainMinutes = amounts.filter((amount) => amount > MAXIMUM_HOURS);

  const example = likelyHours[0] ?? amounts[0];
  if (example === undefined || (certainMinutes.length > 0 && likelyHours.length === 0))
    return "minutes";
  if (certainMinutes.length === 0 && amounts.some(isFractionalHours)) return "hours";

  return askQuestion("numberUnit", {
    prompt: `Does a number like “${example}” mean hours or minutes?`,
    values: ["hours", "minutes"],
    defaultValue: likelyHours.length > certainMinutes.length ? "hours" : "minutes",
    getLabel: (unit) => (unit === "hours" ? "Hours" : "Minutes"),
  });
}

/** "1:30" is hours and minutes, unless the file also has a value such as "45:00". */
export function decideColonUnit(
  texts: readonly string[],
  { askQuestion }: Questionnaire,
): DurationFormat["colonUnit"] {
  const colonTexts = texts.filter((text) => /^\d+:[0-5]\d$/.test(text));
  const overLimitTexts = colonTexts.filter((text) => Number.parseInt(text, 10) > MAXIMUM_HOURS);
  const [example] = overLimitTexts;
  if (example === undefined) return "hours";

  return askQuestion("colonUnit", {
    prompt: `What does a time like ${quoteCell(example)} show?`,
    values: ["hours", "minutes"],
    defaultValue:
      overLimitTexts.length * 2 > colonTexts.length && overLimitTexts.length > 1
        ? "minutes"
        : "hours",
    getLabel: (unit) => (unit === "hours" ? "Hours and minutes" : "Minutes and seconds"),
  });
}

/** Asks when every fraction in hourTexts looks like minutes, as in 1.15, 1.30 and 0.45. */
export function decideIsFractionMinutes(
  hourTexts: readonly string[],
  { askQuestion }: Questionnaire,
): boolean {
  const fractionalTexts = hourTexts.filter((text) => /^\d*\.\d*[1-9]0*$/.test(text));
  const example = fractionalTexts.find((text) => /\.(15|30|45)$/.test(text));
  if (!example || !fractionalTexts.every((text) => /\.([1-4]0?|15|45)$/.test(text))) return false;

  const [hours, minutes] = example.split(".");
  return askQuestion("isFractionMinutes", {
    prompt: `How long is ${quoteCell(example)} hours?`,
    values: [false, true],
    defaultValue: false,
    getLabel: (isFractionMinutes) =>
      formatDuration(
        isFractionMinutes ? Number(hours) * 60 + Number(minutes) : Math.round(Number(example) * 60),
      ),
  });
}

/** Returns 0 until the parent answers, because the file states no duration. */
export function decideCheckMarkMinutes(
  texts: readonly string[],
  { askQuestion }: Questionnaire,
): number {
  const example = texts.find(isCheckMark);
  if (example === undefined) return 0;

  return askQuestion("checkMarkMinutes", {
    prompt: `How long is a lesson marked ${quoteCell(example)}?`,
    values: [0, 15, 20, 30, 45, 60],
    defaultValue: 0,
    getLabel: (minutes) => (minutes === 0 ? "Leave them out" : formatDuration(minutes)),
  });
}

/** Minutes wins over Hours. Asks when the two look like parts of one duration: 1 and 30. */
export function decideIsHoursColumnAdded(
  rows: readonly CsvRow[],
  { hoursIndex, minutesIndex }: { hoursIndex: number; minutesIndex: number },
  { askQuestion }: Questionnaire,
): boolean {
  const example = rows.find(
    (row) =>
      Number(getCell(row, hoursIndex)) >= 1 && Number.parseFloat(getCell(row, minutesIndex)) < 60,
  );
  if (!example) return false;

  return askQuestion("isHoursColumnAdded", {
    prompt: `Row ${example.rowNumber} has ${quoteCell(getCell(example, hoursIndex))} for hours and ${quoteCell(getCell(example, minutesIndex))} for minutes. Which counts?`,
    values: [false, true],
    defaultValue: false,
    getLabel: (isAdded) => (isAdded ? "Both, added up" : "Only the minutes"),
  });
}
