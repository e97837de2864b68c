import { z } from "zod";

import { type DateRange, type LocalDate, localDateSchema } from "@/lib/localDate";
import type { SchoolYearInput } from "@/modules/schoolYears/model/schoolYear";
import {
  suggestNextSchoolYear,
  suggestSchoolYearName,
} from "@/modules/schoolYears/model/suggestSchoolYear";

const routeParamsSchema = z.object({ startDate: localDateSchema, endDate: localDateSchema });

/** Uses startDate and endDate from routeParams when both are dates, and a suggestion otherwise. */
export function getNewYearDefaults(
  routeParams: unknown,
  existingYears: readonly DateRange[],
  today: LocalDate,
): SchoolYearInput {
  const { data: range } = routeParamsSchema.safeParse(routeParams);
  if (!range) return suggestNextSchoolYear(today, existingYears);
  return { name: suggestSchoolYearName(range), ...range };
}
