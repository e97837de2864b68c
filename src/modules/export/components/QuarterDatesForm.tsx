import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { DateField } from "@/components/forms/DateField";
import { SheetForm } from "@/components/forms/SheetForm";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { formatDate } from "@/lib/dateFormat";
import { addDays, type LocalDate } from "@/lib/localDate";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import { saveQuarters } from "../data/quarterRepository";
import {
  isEqualSplit,
  listBoundaryDates,
  listEqualBoundaryDates,
  type Quarter,
  quarterDatesSchema,
} from "../model/quarter";

interface QuarterDatesFormProps {
  schoolYear: SchoolYear;
  quarters: readonly Quarter[];
  onSaved: () => void;
}

export function QuarterDatesForm({
  schoolYear,
  quarters,
  onSaved,
}: QuarterDatesFormProps): ReactElement {
  const { form, status } = useSaveForm({
    schema: quarterDatesSchema,
    defaultValues: { boundaryDates: listBoundaryDates(quarters) },
    save: (transaction, { boundaryDates }) => saveQuarters(transaction, schoolYear, boundaryDates),
    onSaved,
  });
  const { field } = useController({ control: form.control, name: "boundaryDates" });

  function changeEndDate(quarterIndex: number, endDate: LocalDate): void {
    field.onChange(field.value.map((date, index) => (index === quarterIndex ? endDate : date)));
  }

  return (
    <SheetForm {...status}>
      {field.value.map((endDate, index) => (
        <DateField
          key={index}
          label={`Quarter ${index + 1} ends`}
          value={endDate}
          minimumDate={schoolYear.startDate}
          maximumDate={addDays(schoolYear.endDate, -1)}
          onChange={(date) => changeEndDate(index, date)}
        />
      ))}
      <Text variant="secondary">
        {`Quarter 4 ends with the school year, on ${formatDate(schoolYear.endDate)}.`}
      </Text>
      {!isEqualSplit(schoolYear, field.value) && (
        <Button
          label="Use four equal quarters"
          variant="secondary"
          isSmall
          onPress={() => field.onChange(listEqualBoundaryDates(schoolYear))}
        />
      )}
    </SheetForm>
  );
}
