import dayjs from "dayjs";
import { z } from "zod";

import { addDays, type DateRange, type LocalDate } from "./localDate";

/** ISO weekday numbers: 1 is Monday, whatever the weekStart preference. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MONDAY_TO_FRIDAY: readonly Weekday[] = [1, 2, 3, 4, 5];

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: "Monday",
  2: "Tuesday",
  3: "Wednesday",
  4: "Thursday",
  5: "Friday",
  6: "Saturday",
  7: "Sunday",
};

export function isWeekday(value: unknown): value is Weekday {
  return WEEKDAYS.some((weekday) => weekday === value);
}

export const weekdaySchema = z.custom<Weekday>(isWeekday);

export function getWeekday(date: LocalDate): Weekday {
  const sundayBasedIndex = dayjs(date).day();
  return sundayBasedIndex === 0 ? 7 : sundayBasedIndex;
}

/** Returns all seven weekdays in display order, beginning with weekStart. */
export function listWeekdays(weekStart: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(weekStart - 1), ...WEEKDAYS.slice(0, weekStart - 1)];
}

export function getWeekRange(date: LocalDate, weekStart: Weekday): DateRange {
  const dayOffset = (getWeekday(date) - weekStart + 7) % 7;
  const startDate = addDays(date, -dayOffset);
  return { startDate, endDate: addDays(startDate, 6) };
}
