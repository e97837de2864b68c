import type { LocalDate } from "@/lib/localDate";

import {
  buildLocalDate,
  type DateOrder,
  type DateParts,
  formatMonthAndDay,
  parseDateParts,
} from "../cells/dateCell";
import type { Questionnaire } from "./question";
import { quoteCell } from "./skippedRow";

/** One distinct cell, parsed in both orders. */
type DateCandidate = { text: string } & Record<DateOrder, DateParts | null>;

interface ParsedDate {
  text: string;
  parts: DateParts;
}

/** Decides the date order and any missing year from all of dateTexts, and parses each once. */
export function parseDates(
  dateTexts: readonly string[],
  today: LocalDate,
  questionnaire: Questionnaire,
): Map<string, LocalDate | null> {
  const candidates = dateTexts.map((text) => ({
    text,
    monthFirst: parseDateParts(text, "monthFirst"),
    dayFirst: parseDateParts(text, "dayFirst"),
  }));
  const dateOrder = decideDateOrder(candidates, questionnaire);
  const dates = candidates.flatMap(({ text, [dateOrder]: parts }) =>
    parts ? [{ text, parts }] : [],
  );
  const yearsByMonth = decideMissingYears(
    dates.filter(({ parts }) => parts.year === null),
    today,
    questionnaire,
  );

  return new Map(
    dates.map(({ text, parts }) => [
      text,
      buildLocalDate(parts.year ?? yearsByMonth.get(parts.month) ?? Number.NaN, parts),
    ]),
  );
}

function decideDateOrder(
  candidates: readonly DateCandidate[],
  { askQuestion }: Questionnaire,
): DateOrder {
  const monthFirstOnly = candidates.filter(({ monthFirst, dayFirst }) => monthFirst && !dayFirst);
  const dayFirstOnly = candidates.filter(({ monthFirst, dayFirst }) => dayFirst && !monthFirst);
  if (monthFirstOnly.length > 0 && dayFirstOnly.length === 0) return "monthFirst";
  if (dayFirstOnly.length > 0 && monthFirstOnly.length === 0) return "dayFirst";

  const example =
    candidates.find(
      ({ monthFirst, dayFirst }) => monthFirst && dayFirst && monthFirst.day !== dayFirst.day,
    ) ?? dayFirstOnly[0];
  if (!example) return "monthFirst";

  // On a tie, dots suggest a European date and anything else a US one.
  const countDifference = dayFirstOnly.length - monthFirstOnly.length;
  const isDayFirst = countDifference === 0 ? /\d\.\d/.test(example.text) : countDifference > 0;
  return askQuestion("dateOrder", {
    prompt: `Which date is ${quoteCell(example.text)}?`,
    values: ["monthFirst", "dayFirst"],
    defaultValue: isDayFirst ? "dayFirst" : "monthFirst",
    getLabel(dateOrder) {
      const parts = example[dateOrder];
      return parts ? formatMonthAndDay(parts) : "A mistake";
    },
  });
}

/** Returns the year for each month of dates, such that they fit the shortest span of months. */
function decideMissingYears(
  dates: readonly ParsedDate[],
  today: LocalDate,
  { askQuestion }: Questionnaire,
): Map<number, number> {
  const months = [...new Set(dates.map(({ parts }) => parts.month))];
  const [firstMonth] = [...months].sort(
    (first, second) => countSpannedMonths(months, first) - countSpannedMonths(months, second),
  );
  const example = dates.find(({ parts }) => parts.month === firstMonth);
  if (!example) return new Map();

  const isMonthAhead = example.parts.month > Number(today.slice(5, 7));
  const latestYear = Number(today.slice(0, 4)) - (isMonthAhead ? 1 : 0);
  const firstYear = askQuestion("firstYear", {
    prompt: `Which year is ${quoteCell(example.text)} in?`,
    values: [0, 1, 2, 3].map((yearOffset) => latestYear - yearOffset),
    defaultValue: latestYear,
    getLabel: String,
  });
  return new Map(
    months.map((month) => [month, month < example.parts.month ? firstYear + 1 : firstYear]),
  );
}

function countSpannedMonths(months: readonly number[], firstMonth: number): number {
  return Math.max(...months.map((month) => (month - firstMonth + 12) % 12)) + 1;
}
