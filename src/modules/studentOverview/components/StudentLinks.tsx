import { router } from "expo-router";
import type { ReactElement } from "react";

import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatDuration } from "@/lib/duration";
import { formatCount } from "@/lib/numberFormat";

import type { StudentDetail, StudentYear } from "../model/studentDetail";

export function StudentLinks({ detail }: { detail: StudentDetail }): ReactElement {
  const { student, activeYear } = detail;
  const studentId = student.id;

  function openGoals(): void {
    if (!activeYear) return router.navigate("/school-years/new");
    const params = { schoolYearId: activeYear.schoolYear.id, studentId };
    router.navigate({ pathname: "/school-years/[schoolYearId]/goals", params });
  }

  return (
    <RowGroup>
      <Row
        icon="calendar"
        title="Weekly Schedule"
        subtitle={describeSchedule(detail)}
        onPress={() =>
          router.navigate({ pathname: "/students/[studentId]/schedule", params: { studentId } })
        }
      />
      <Row icon="flag" title="Goals" subtitle={describeGoals(activeYear)} onPress={openGoals} />
      <Row
        icon="document-text"
        title="Report"
        subtitle="A printable record of the year"
        onPress={() =>
          router.navigate({ pathname: "/export", params: { format: "report", studentId } })
        }
      />
    </RowGroup>
  );
}

function describeSchedule({ scheduledDayCount, scheduledMinutes }: StudentDetail): string {
  if (scheduledDayCount === 0) return "Nothing scheduled yet";
  return `${formatCount(scheduledDayCount, "day")} · ${formatDuration(scheduledMinutes)} a week`;
}

function describeGoals(activeYear: StudentYear | null): string {
  if (!activeYear) return "Add a school year first";
  if (!activeYear.progress.hasGoals) return "No goals yet";
  return activeYear.hasGoalOverrides ? "Set for this student" : "Same as everyone";
}
