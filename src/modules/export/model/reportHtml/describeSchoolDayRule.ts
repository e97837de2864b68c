import { formatDuration } from "@/lib/duration";

import type { ReportContext } from "../report";

/** States the rule that markSchoolDays applied, so that a reader can verify the count. */
export function describeSchoolDayRule({ schoolYears, enclosingYear }: ReportContext): string {
  if (enclosingYear?.minimumDayMinutes) {
    return `A school day is a date with at least ${formatDuration(enclosingYear.minimumDayMinutes)} logged.`;
  }
  const minimums = schoolYears.flatMap(({ name, minimumDayMinutes }) =>
    minimumDayMinutes === null ? [] : [`at least ${formatDuration(minimumDayMinutes)} in ${name}`],
  );
  const exceptions = minimums.length > 0 ? ` (${minimums.join("; ")})` : "";
  return `A school day is a date with any logged time${exceptions}.`;
}
