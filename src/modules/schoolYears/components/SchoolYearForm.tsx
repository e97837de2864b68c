import { type ReactElement, type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

import { Text } from "@/components/content/Text";
import { ControlledTextField } from "@/components/forms/ControlledTextField";
import { DateRangeField } from "@/components/forms/DateRangeField";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { FormScreen } from "@/components/screens/FormScreen";
import type { Transaction } from "@/database/database";
import type { DateRange } from "@/lib/localDate";

import { type SchoolYearInput, schoolYearInputSchema } from "../model/schoolYear";
import { suggestSchoolYearName } from "../model/suggestSchoolYear";

interface SchoolYearFormProps {
  title: string;
  defaultValues: SchoolYearInput;
  save: (transaction: Transaction, input: SchoolYearInput) => Promise<unknown>;
  /** Renders content beneath the fields, for the dates currently in the form. */
  children: (range: DateRange) => ReactNode;
}

export function SchoolYearForm({
  title,
  defaultValues,
  save,
  children,
}: SchoolYearFormProps): ReactElement {
  const { form, status } = useSaveForm({ schema: schoolYearInputSchema, defaultValues, save });
  const start = useController({ control: form.control, name: "startDate" });
  const end = useController({ control: form.control, name: "endDate" });
  const range = { startDate: start.field.value, endDate: end.field.value };
  const [suggestedName, setSuggestedName] = useState(suggestSchoolYearName(defaultValues));

  /** The name follows the dates until the user types a different one. */
  function changeRange(nextRange: DateRange): void {
    const isNameSuggested = form.getValues("name") === suggestedName;
    if (isNameSuggested && nextRange.startDate < nextRange.endDate) {
      const nextName = suggestSchoolYearName(nextRange);
      setSuggestedName(nextName);
      form.setValue("name", nextName);
    }
    start.field.onChange(nextRange.startDate);
    end.field.onChange(nextRange.endDate);
  }

  return (
    <FormScreen title={title} {...status}>
      <ControlledTextField control={form.control} name="name" label="Name" autoCorrect={false} />
      <DateRangeField
        value={range}
        errorMessage={end.fieldState.error?.message}
        onChange={changeRange}
      />
      <Text variant="secondary">Logs between these dates count toward this year.</Text>
      {children(range)}
    </FormScreen>
  );
}
