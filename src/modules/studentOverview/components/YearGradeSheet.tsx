import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { SheetForm } from "@/components/forms/SheetForm";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { Sheet } from "@/components/overlays/Sheet";
import { GradeField } from "@/modules/students/components/GradeField";
import { setStudentGrade } from "@/modules/students/data/studentGradeRepository";
import { studentInputSchema } from "@/modules/students/model/student";

import type { YearGrade } from "../model/studentDetail";

const gradeInputSchema = studentInputSchema.pick({ gradeLevel: true });

interface YearGradeSheetProps {
  yearGrade: YearGrade;
  onClose: () => void;
}

export function YearGradeSheet({ yearGrade, onClose }: YearGradeSheetProps): ReactElement {
  const { studentId, schoolYearId, schoolYearName } = yearGrade;
  const { form, status } = useSaveForm({
    schema: gradeInputSchema,
    defaultValues: { gradeLevel: yearGrade.gradeLevel },
    save: (transaction, { gradeLevel }) =>
      setStudentGrade(transaction, { studentId, schoolYearId, gradeLevel }),
    onSaved: onClose,
  });
  const grade = useController({ control: form.control, name: "gradeLevel" });

  return (
    <Sheet title={`Grade in ${schoolYearName}`} onClose={onClose}>
      <SheetForm {...status}>
        <GradeField
          value={grade.field.value}
          hint="Exports and reports for that year show this grade."
          onChange={grade.field.onChange}
        />
      </SheetForm>
    </Sheet>
  );
}
