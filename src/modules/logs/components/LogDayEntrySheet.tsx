import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import type { z } from "zod";

import { Button } from "@/components/controls/Button";
import { DurationField } from "@/components/forms/DurationField";
import { SwitchField } from "@/components/forms/SwitchField";
import { Sheet } from "@/components/overlays/Sheet";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";

import { formatEntryName, type LogDayEntry } from "../model/logDay";
import { type EntryEdit, entryValuesSchema } from "../model/logDayEdits";
import { NoteField } from "./NoteField";

export type EntrySheetMode = "duration" | "note";

interface LogDayEntrySheetProps {
  entry: LogDayEntry;
  mode: EntrySheetMode;
  /** Done requires valid values. Dismissing passes them as they are, so typed text is never lost. */
  onClose: (edit: EntryEdit) => void;
}

interface EntryFieldsProps {
  control: Control<z.input<typeof entryValuesSchema>, unknown, z.output<typeof entryValuesSchema>>;
}

export function LogDayEntrySheet({ entry, mode, onClose }: LogDayEntrySheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(entryValuesSchema),
    defaultValues: {
      durationMinutes: entry.durationMinutes,
      note: entry.note,
      isAway: entry.isAway,
    },
  });

  function closeSheet(): void {
    const { durationMinutes, note, isAway } = form.getValues();
    if (mode === "note") onClose({ note: note.trim(), isAway });
    else onClose({ durationMinutes: Number.isNaN(durationMinutes) ? 0 : durationMinutes });
  }

  const submitForm = form.handleSubmit(closeSheet, (errors) => {
    // The other mode's field is not on screen, so its error must not keep the sheet open.
    if (!errors[mode === "duration" ? "durationMinutes" : "note"]) closeSheet();
  });

  return (
    <Sheet title={formatEntryName(entry)} onClose={closeSheet}>
      {mode === "duration" ? (
        <DurationFields control={form.control} />
      ) : (
        <NoteFields control={form.control} />
      )}
      <Button label="Done" onPress={() => void submitForm()} />
    </Sheet>
  );
}

function DurationFields({ control }: EntryFieldsProps): ReactElement {
  const presetMinutes = usePreference("presetMinutes");
  const { field, fieldState } = useController({ control, name: "durationMinutes" });

  return (
    <DurationField
      valueMinutes={field.value}
      presetMinutes={presetMinutes}
      hint="For this day only. The schedule stays the same."
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

function NoteFields({ control }: EntryFieldsProps): ReactElement {
  const note = useController({ control, name: "note" }).field;
  const isAway = useController({ control, name: "isAway" }).field;

  return (
    <>
      <NoteField value={note.value} onChangeText={note.onChange} />
      <SwitchField label="Away from home" value={isAway.value} onChange={isAway.onChange} />
    </>
  );
}
