import type { ReactElement } from "react";

import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatDuration } from "@/lib/duration";
import type { DateRange } from "@/lib/localDate";
import { formatCount } from "@/lib/numberFormat";
import { formatWrappingRange } from "@/lib/wrapping";
import { StudentAvatar } from "@/modules/students/components/StudentAvatar";

import type { StudentPreview } from "../model/exportPreview";

interface ReportTotalsCardProps {
  students: readonly StudentPreview[];
  range: DateRange;
}

export function ReportTotalsCard({ students, range }: ReportTotalsCardProps): ReactElement {
  return (
    <RowGroup label={`Totals for ${formatWrappingRange(range)}`}>
      {students.map((student) => (
        <Row
          key={student.id}
          leading={<StudentAvatar student={student} />}
          title={student.name}
          subtitle={describeTotals(student)}
        />
      ))}
    </RowGroup>
  );
}

function describeTotals({ totalMinutes, schoolDayCount }: StudentPreview): string {
  if (totalMinutes === 0) return "Nothing logged, so not in the report";
  return `${formatDuration(totalMinutes)} · ${formatCount(schoolDayCount, "school day")}`;
}
