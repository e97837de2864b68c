import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DeferredContent } from "@/components/content/DeferredContent";
import { IconButton } from "@/components/controls/IconButton";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";
import { formatGradeLevel } from "@/lib/gradeLevel";
import { getGradeForYear } from "@/modules/students/model/studentGrade";

import { ArchivedStudentNotice } from "../components/ArchivedStudentNotice";
import { AttendanceCalendar } from "../components/AttendanceCalendar";
import { GoalPaceSection } from "../components/GoalPaceSection";
import { StudentActions } from "../components/StudentActions";
import { StudentInfoGrid } from "../components/StudentInfoGrid";
import { StudentLinks } from "../components/StudentLinks";
import { SubjectHoursSection } from "../components/SubjectHoursSection";
import { YearGradesSection } from "../components/YearGradesSection";
import { useStudentDetail } from "../hooks/useStudentDetail";
import type { StudentDetail } from "../model/studentDetail";

export function StudentDetailScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const detailQuery = useStudentDetail(studentId);

  function openEditStudent(): void {
    router.navigate({ pathname: "/students/[studentId]/edit", params: { studentId } });
  }

  return (
    <QueryScreen title="Student" recordName="student" query={detailQuery}>
      {(detail) => (
        <StackScreen
          title={detail.student.name}
          subtitle={formatSubtitle(detail)}
          headerAction={<IconButton icon="pencil" label="Edit student" onPress={openEditStudent} />}
        >
          <StudentDetailContent detail={detail} />
        </StackScreen>
      )}
    </QueryScreen>
  );
}

function StudentDetailContent({ detail }: { detail: StudentDetail }): ReactElement {
  const { student, activeYear, yearGrades } = detail;

  return (
    <>
      {student.isArchived && <ArchivedStudentNotice student={student} />}
      {activeYear && <StudentInfoGrid student={student} progress={activeYear.progress} />}
      <StudentLinks detail={detail} />
      {activeYear && (
        <AttendanceCalendar
          key={activeYear.schoolYear.id}
          student={student}
          attendance={activeYear.attendance}
          canBackfill={activeYear.canBackfill}
        />
      )}
      {activeYear && <GoalPaceSection student={student} progress={activeYear.progress} />}
      <DeferredContent>
        {activeYear && (
          <SubjectHoursSection student={student} loggedSubjects={activeYear.loggedSubjects} />
        )}
        <YearGradesSection yearGrades={yearGrades} />
        <StudentActions student={student} />
      </DeferredContent>
    </>
  );
}

/** Example: "Grade 7 · 2026-27", with the grade that applies to that year. */
function formatSubtitle({ student, activeYear, yearGrades }: StudentDetail): string {
  if (!activeYear) return formatGradeLevel(student.gradeLevel);
  const { id, name } = activeYear.schoolYear;
  return `${formatGradeLevel(getGradeForYear(student, id, yearGrades))} · ${name}`;
}
