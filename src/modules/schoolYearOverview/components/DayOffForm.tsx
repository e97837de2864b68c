import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { ControlledTextField } from "@/components/forms/ControlledTextField";
import { DateRangeField } from "@/components/forms/DateRangeField";
import { Field } from "@/components/forms/Field";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { FormScreen } from "@/components/screens/FormScreen";
import { useToday } from "@/hooks/TodayProvider";
import { type DateRange, isInRange } from "@/lib/localDate";
import { saveDayOff } from "@/modules/schoolYears/data/dayOffRepository";
import { adjustEndDate, dayOffInputSchema } from "@/modules/schoolYears/model/dayOff";
import { StudentSelector } from "@/modules/students/components/StudentSelector";

import type { DayOffFormData } from "../data/dayOffFormRepository";

export function DayOffForm({
  title,
  schoolYear,
  dayOff,
  selectableStudents,
}: DayOffFormData & { title: string }): ReactElement {
  const today = useToday();
  const defaultDate = isInRange(today, schoolYear) ? today : schoolYear.startDate;
  const { form, status } = useSaveForm({
    schema: dayOffInputSchema,
    defaultValues: {
      name: dayOff?.name ?? "",
      studentId: dayOff?.studentId ?? null,
      startDate: dayOff?.startDate ?? defaultDate,
      endDate: dayOff?.endDate ?? defaultDate,
    },
    save: (transaction, input) =>
      saveDayOff(transaction, dayOff?.id ?? null, { ...input, schoolYearId: schoolYear.id }),
  });
  const student = useController({ control: form.control, name: "studentId" });
  const start = useController({ control: form.control, name: "startDate" });
  const end = useController({ control: form.control, name: "endDate" });
  const range = { startDate: start.field.value, endDate: end.field.value };

  function changeRange(nextRange: DateRange): void {
    const { startDate, endDate } = adjustEndDate(range, nextRange);
    start.field.onChange(startDate);
    end.field.onChange(endDate);
  }

  return (
    <FormScreen title={title} subtitle={schoolYear.name} {...status}>
      <DateRangeField
        value={range}
        bounds={schoolYear}
        errorMessage={end.fieldState.error?.message}
        onChange={changeRange}
      />
      <ControlledTextField
        control={form.control}
        name="name"
        label="Name (optional)"
        placeholder="Such as Winter break"
      />
      {selectableStudents.length > 0 && (
        <Field label="Who is off">
          <StudentSelector
            students={selectableStudents}
            studentId={student.field.value}
            allLabel="Everyone"
            onChange={student.field.onChange}
          />
        </Field>
      )}
    </FormScreen>
  );
}
