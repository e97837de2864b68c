import { z } from "zod";

import { formatNumber } from "./numberFormat";

export const MAXIMUM_DURATION_MINUTES = 720;
export const DURATION_ERROR_MESSAGE = "Enter between 1 minute and 12 hours.";

/** The rule for one log, schedule item or preset. */
export function isValidDuration(minutes: number): boolean {
  return Number.isInteger(minutes) && minutes >= 1 && minutes <= MAXIMUM_DURATION_MINUTES;
}

export const durationSchema = z
  .number({ message: DURATION_ERROR_MESSAGE })
  .refine(isValidDuration, DURATION_ERROR_MESSAGE);

/** Exact. Examples: "45 min", "1 h", "1 h 15 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

/** Rounds down to one decimal, so 59,999 minutes is "999.9 h" and never "1,000 h". */
export function formatHours(totalMinutes: number): string {
  return `${formatNumber(Math.floor(totalMinutes / 6) / 10)} h`;
}

/**
 * Sums the text of an hours input and a minutes input. A blank input counts as 0, and hoursText
 * may have a decimal point or comma. Returns NaN for any other text.
 */
export function parseDurationInputs(hoursText: string, minutesText: string): number {
  const hours = hoursText.trim().replace(",", ".");
  const minutes = minutesText.trim();
  if (!/^\d*\.?\d*$/.test(hours) || !/^\d*$/.test(minutes)) return Number.NaN;
  return Math.round(Number(hours) * 60) + Number(minutes);
}
