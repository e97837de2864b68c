import { type LocalDate, localDateSchema } from "@/lib/localDate";

import { getMaximumLogDate } from "./activityLog";

export const OUTSIDE_YEARS_HINT =
  "This date is outside your school years, so it counts toward no goal.";

/** A route param that is missing, malformed or beyond the limit for logs becomes today. */
export function parseLogDateParam(dateParam: unknown, today: LocalDate): LocalDate {
  const { data: date } = localDateSchema.safeParse(dateParam);
  return date !== undefined && date <= getMaximumLogDate(today) ? date : today;
}
