import type { StudentReport } from "../report";

/** The number of type, subject and month rows up to which a summary fits one page. */
const DENSITY_LIMITS = [
  { density: "spacious", maximumRowCount: 20 },
  { density: "standard", maximumRowCount: 25 },
  { density: "compact", maximumRowCount: 38 },
] as const;

/** A class name in REPORT_STYLES. `dense` also leaves room on the attendance page for overflow. */
type PageDensity = "spacious" | "standard" | "compact" | "dense";

export function choosePageDensity({
  period,
  yearToDate,
  months,
  goals,
}: StudentReport): PageDensity {
  const { subjectTotals } = yearToDate ?? period;
  const typeCount = new Set(subjectTotals.map(({ typeId }) => typeId)).size;
  const rowCount = subjectTotals.length + typeCount + Math.max(months.length, goals.length);
  return (
    DENSITY_LIMITS.find(({ maximumRowCount }) => rowCount <= maximumRowCount)?.density ?? "dense"
  );
}
