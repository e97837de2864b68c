import type { ReactElement } from "react";

import type { Tone } from "@/components/content/tones";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatDuration } from "@/lib/duration";
import { compareNames } from "@/lib/names";
import { formatCount } from "@/lib/numberFormat";
import { formatWrappingRange, joinQuantities } from "@/lib/wrapping";

import type { RecordSummary } from "../model/recordSummary";

interface RecordSummaryRowsProps {
  label: string;
  summary: RecordSummary;
  tone?: Tone;
}

export function RecordSummaryRows({ label, summary, tone }: RecordSummaryRowsProps): ReactElement {
  const { studentNames, schoolYearCount, subjectCount, logCount, totalMinutes, logRange } = summary;
  const logTotals = joinQuantities([formatCount(logCount, "log"), formatDuration(totalMinutes)]);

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
        subtitle={logRange ? formatWrappingRange(logRange) : undefined}
      />
      <Row
        icon="flag"
        tone={tone}
        title={joinQuantities([
          formatCount(schoolYearCount, "school year"),
          formatCount(subjectCount, "subject"),
        ])}
        subtitle="With goals, schedules and settings"
      />
    </RowGroup>
  );
}
