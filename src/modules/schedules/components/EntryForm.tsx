import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { DurationField } from "@/components/forms/DurationField";
import { SheetForm } from "@/components/forms/SheetForm";
import { SwitchField } from "@/components/forms/SwitchField";
import { useSaveForm } from "@/components/forms/useSaveForm";
import type { Transaction } from "@/database/database";
import { omitArchived } from "@/lib/omitArchived";
import type { Weekday } from "@/lib/weekday";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { SubjectField } from "@/modules/subjects/components/SubjectField";
import type { Subject } from "@/modules/subjects/model/subject";

import { type WeekdayItemsInput, weekdayItemsInputSchema } from "../model/scheduleItem";
import type { ScheduleEntry } from "../model/weeklySchedule";
import { WeekdayField } from "./WeekdayField";

interface EntryFormProps {
  weekday: Weekday;
  /** The entry to edit. Without one, the form also selects the weekdays to add to. */
  entry?: ScheduleEntry;
  /** Includes archived subjects. */
  subjects: readonly Subject[];
  save: (transaction: Transaction, input: WeekdayItemsInput) => Promise<void>;
  onSaved: () => void;
}

export function EntryForm({
  weekday,
  entry,
  subjects,
  save,
  onSaved,
}: EntryFormProps): ReactElement {
  const presetMinutes = usePreference("presetMinutes");
  const { form, status } = useSaveForm({
    schema: weekdayItemsInputSchema,
    defaultValues: {
      subjectId: entry?.subjectId ?? "",
      durationMinutes: entry?.durationMinutes ?? 0,
      isAway: entry?.isAway ?? false,
      weekdays: [weekday],
    },
    save,
    onSaved,
  });
  const subject = useController({ control: form.control, name: "subjectId" });
  const duration = useController({ control: form.control, name: "durationMinutes" });
  const weekdays = useController({ control: form.control, name: "weekdays" });
  const away = useController({ control: form.control, name: "isAway" });

  return (
    <SheetForm {...status}>
      <SubjectField
        subjects={omitArchived(subjects, entry?.subjectId)}
        subjectId={subject.field.value}
        errorMessage={subject.fieldState.error?.message}
        onChange={subject.field.onChange}
      />
      <DurationField
        valueMinutes={duration.field.value}
        presetMinutes={presetMinutes}
        errorMessage={duration.fieldState.error?.message}
        onChange={duration.field.onChange}
      />
      {!entry && (
        <WeekdayField
          weekdays={weekdays.field.value}
          errorMessage={weekdays.fieldState.error?.message}
          onChange={weekdays.field.onChange}
        />
      )}
      <SwitchField
        label="Away from home"
        hint="Co-op, lessons or field trips"
        value={away.field.value}
        onChange={away.field.onChange}
      />
    </SheetForm>
  );
}
