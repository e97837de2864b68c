import type { ReactElement } from "react";
import { z } from "zod";

import { ControlledTextField } from "@/components/forms/ControlledTextField";
import { SheetForm } from "@/components/forms/SheetForm";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { setMinimumDayMinutes } from "@/modules/schoolYears/data/schoolYearRepository";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import { formatHoursText, minimumDayHoursSchema } from "../model/targetText";
import { MINIMUM_DAY_FIELD_PROPS } from "./minimumDayFieldProps";

const formSchema = z
  .object({ minimumDayHours: minimumDayHoursSchema })
  .transform(({ minimumDayHours }) => ({ minimumDayMinutes: minimumDayHours }));

interface MinimumDayFormProps {
  schoolYear: SchoolYear;
  onSaved: () => void;
}

/** The content of a Sheet that edits schoolYear.minimumDayMinutes. */
export function MinimumDayForm({ schoolYear, onSaved }: MinimumDayFormProps): ReactElement {
  const { form, status } = useSaveForm({
    schema: formSchema,
    defaultValues: { minimumDayHours: formatHoursText(schoolYear.minimumDayMinutes) },
    save: (transaction, { minimumDayMinutes }) =>
      setMinimumDayMinutes(transaction, schoolYear.id, minimumDayMinutes),
    onSaved,
  });

  return (
    <SheetForm {...status}>
      <ControlledTextField control={form.control} {...MINIMUM_DAY_FIELD_PROPS} />
    </SheetForm>
  );
}
