import { router } from "expo-router";
import type { ReactElement } from "react";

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

interface FamilyOverviewProps {
  summary: FamilySummary;
  weekQuery: QueryState<Week>;
}

export function FamilyOverview({ summary, weekQuery }: FamilyOverviewProps): ReactElement {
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
      <QueryContent query={weekQuery}>
        {(week) => <WeekChart week={week} studentId={studentId} />}
      </QueryContent>
      {visibleSummaries.map(({ student, progress }) => (
        <StudentCard key={student.id} student={student} progress={progress} />
      ))}
    </>
  );
}
