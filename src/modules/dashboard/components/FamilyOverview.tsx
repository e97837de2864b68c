import { router } from "expo-router";
import type { ReactElement } from "react";

import { DeferredContent } from "@/components/content/DeferredContent";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryContent, type QueryState } from "@/components/feedback/QueryContent";
import { FamilyDayRow } from "@/modules/logs/components/FamilyDayRow";
import { StudentSelector } from "@/modules/students/components/StudentSelector";
import { useSelectedStudentStore } from "@/modules/students/store/selectedStudentStore";

import type { FamilySummary } from "../model/dashboard";
import type { Week } from "../model/week";
import { DashboardNotice } from "./DashboardNotice";
import { StudentCard } from "./StudentCard";
import { WeekChart } from "./WeekChart";

/** Enough cards to fill a phone's screen beneath the chart. */
const FIRST_FRAME_CARD_COUNT = 2;

interface FamilyOverviewProps {
  summary: FamilySummary;
  otherWeekQuery: QueryState<Week | null>;
}

export function FamilyOverview({ summary, otherWeekQuery }: FamilyOverviewProps): ReactElement {
  const { schoolYears, studentSummaries, familyDayStatus, unloggedDateCount } = summary;
  const { selectedStudentId, selectStudent } = useSelectedStudentStore();
  const selectedSummary = studentSummaries.find(({ student }) => student.id === selectedStudentId);
  const studentId = selectedSummary ? selectedStudentId : null;
  const visibleSummaries = selectedSummary ? [selectedSummary] : studentSummaries;

  if (studentSummaries.length === 0) {
    return (
      <EmptyState
        icon="archive"
        title="Every student is archived"
        message="Their records are safe. Restore a student or add a new one to keep logging."
        action={{ label: "Go to Students", onPress: () => router.navigate("/students") }}
      />
    );
  }
  return (
    <>
      <StudentSelector
        students={studentSummaries.map(({ student }) => student)}
        studentId={studentId}
        allLabel="All"
        isScrollable
        onChange={selectStudent}
      />
      <DashboardNotice schoolYears={schoolYears} unloggedDateCount={unloggedDateCount} />
      {familyDayStatus && <FamilyDayRow status={familyDayStatus} />}
      <QueryContent query={otherWeekQuery}>
        {(otherWeek) => <WeekChart week={otherWeek ?? summary.currentWeek} studentId={studentId} />}
      </QueryContent>
      {visibleSummaries.map(({ student, progress }, index) => (
        <DeferredContent key={student.id} isDeferred={index >= FIRST_FRAME_CARD_COUNT}>
          <StudentCard student={student} progress={progress} />
        </DeferredContent>
      ))}
    </>
  );
}
