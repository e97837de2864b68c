import { type ReactElement, useState } from "react";

import { SectionHeader } from "@/components/content/SectionHeader";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatGradeLevel } from "@/lib/gradeLevel";

import type { StudentDetail, YearGrade } from "../model/studentDetail";
import { YearGradeSheet } from "./YearGradeSheet";

/** Renders nothing for an empty yearGrades, as in a family's first year. */
export function YearGradesSection({
  yearGrades,
}: Pick<StudentDetail, "yearGrades">): ReactElement | null {
  const [editedGrade, setEditedGrade] = useState<YearGrade | null>(null);
  if (yearGrades.length === 0) return null;

  return (
    <>
      <SectionHeader title="Grade by school year" />
      <RowGroup>
        {yearGrades.map((yearGrade) => (
          <Row
            key={yearGrade.schoolYearId}
            icon="school"
            title={yearGrade.schoolYearName}
            value={formatGradeLevel(yearGrade.gradeLevel)}
            onPress={() => setEditedGrade(yearGrade)}
          />
        ))}
      </RowGroup>
      {editedGrade && (
        <YearGradeSheet yearGrade={editedGrade} onClose={() => setEditedGrade(null)} />
      )}
    </>
  );
}
