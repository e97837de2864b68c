import type { ReactElement } from "react";

import type { Tone } from "@/components/content/tones";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatDateRange } from "@/lib/dateFormat";
import { formatDuration } from "@/lib/duration";
import { compareNames } from "@/lib/names";
import { formatCount } from "@/lib/numberFormat";

import type { RecordSummary } from "../model/recordSummary";

interface RecordSummaryRowsProps {
  label: string;
  summary: RecordSummary;
  tone?: Tone;
}

export function RecordSummaryRows({ label, summary, tone }: RecordSummaryRowsProps): ReactElement {
  const { studentNames, schoolYearCount, subjectCount, logCount, totalMinutes, logRange } = summary;
  const logTotals = joinQuantities(formatCount(logCount, "log"), formatDuration(totalMinutes));

  return (
    <RowGroup label={label}>
      <Row
        icon="people"
        tone={tone}
        title={formatCount(studentNames.length, "student")}
        subtitle={[...studentNames].sort(compareNames).join(", ")}
        subtitleLineLimit={3}
      />
      <Row
        icon="time"
        tone={tone}
        title={logRange ? logTotals : "No logs"}
        subtitle={logRange ? formatDateRange(logRange) : undefined}
      />
      <Row
        icon="flag"
        tone={tone}
        title={joinQuantities(
          formatCount(schoolYearCount, "school year"),
          formatCount(subjectCount, "subject"),
        )}
        subtitle="With goals, schedules and settings"
      />
    </RowGroup>
  );
}

/** Uses non-breaking spaces within each quantity, so that a line wraps only at a separator. */
function joinQuantities(...quantities: string[]): string {
  return quantities.map((quantity) => quantity.replaceAll(" ", "\u00A0")).join("\u00A0· ");
}
