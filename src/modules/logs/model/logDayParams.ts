import { z } from "zod";

import { type LocalDate, localDateSchema } from "@/lib/localDate";

import { getMaximumLogDate } from "./activityLog";

interface LogDayParams {
  studentId?: string;
  date: LocalDate;
}

/** A date that is missing, malformed or beyond the limit for logs becomes today. */
export function parseLogDayParams(params: object, today: LocalDate): LogDayParams {
  return z
    .object({
      studentId: z.string().min(1).optional().catch(undefined),
      date: localDateSchema.refine((date) => date <= getMaximumLogDate(today)).catch(today),
    })
    .parse(params);
}
