import { router } from "expo-router";
import type { ReactElement } from "react";

import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatHours } from "@/lib/duration";
import { formatGradeLevel } from "@/lib/gradeLevel";
import { StudentAvatar } from "@/modules/students/components/StudentAvatar";

import type { StudentTotal } from "../model/studentTotal";

interface StudentListProps {
  label?: string;
  studentTotals: readonly StudentTotal[];
}

/** Renders nothing for an empty studentTotals. */
export function StudentList({ label, studentTotals }: StudentListProps): ReactElement | null {
  if (studentTotals.length === 0) return null;

  return (
    <RowGroup label={label}>
      {studentTotals.map((studentTotal) => (
        <StudentRow key={studentTotal.student.id} {...studentTotal} />
      ))}
    </RowGroup>
  );
}

function StudentRow({ student, totalMinutes }: StudentTotal): ReactElement {
  const grade = formatGradeLevel(student.gradeLevel);

  return (
    <Row
      leading={<StudentAvatar student={student} />}
      title={student.name}
      subtitle={totalMinutes === null ? grade : `${grade} · ${formatHours(totalMinutes)} this year`}
      onPress={() =>
        router.navigate({ pathname: "/students/[studentId]", params: { studentId: student.id } })
      }
    />
  );
}
