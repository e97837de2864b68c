import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";

import { DurationField } from "@/components/forms/DurationField";
import { SheetForm } from "@/components/forms/SheetForm";
import { SwitchField } from "@/components/forms/SwitchField";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";

import type { LogDayEntry } from "../model/logDay";
import { type EntryEdit, entryValuesSchema } from "../model/logDayEdits";
import { NoteField } from "./NoteField";

export type EntryFormMode = "duration" | "note";

interface LogDayEntryFormProps {
  entry: LogDayEntry;
  mode: EntryFormMode;
  onSubmit: (edit: EntryEdit) => void;
}

/** The content of a row's sheet. It edits the row; only Log all writes to the database. */
export function LogDayEntryForm({ entry, mode, onSubmit }: LogDayEntryFormProps): ReactElement {
  const presetMinutes = usePreference("presetMinutes");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(entryValuesSchema),
    defaultValues: {
      durationMinutes: entry.durationMinutes,
      note: entry.note ?? "",
      isAway: entry.isAway,
    },
  });
  const { isDirty, errors } = useFormState({ control });
  const duration = useController({ control, name: "durationMinutes" }).field;
  const note = useController({ control, name: "note" }).field;
  const away = useController({ control, name: "isAway" }).field;

  return (
    <SheetForm
      submitLabel="Done"
      hasUnsavedChanges={isDirty}
      onSubmit={() => void handleSubmit((values) => onSubmit(values))()}
    >
      {mode === "duration" ? (
        <DurationField
          valueMinutes={duration.value}
          presetMinutes={presetMinutes}
          hint="For this day only. The schedule stays the same."
          errorMessage={errors.durationMinutes?.message}
          onChange={duration.onChange}
        />
      ) : (
        <>
          <NoteField value={note.value} onChangeText={note.onChange} />
          <SwitchField label="Away from home" value={away.value} onChange={away.onChange} />
        </>
      )}
    </SheetForm>
  );
}
