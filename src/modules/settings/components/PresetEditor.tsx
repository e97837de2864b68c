import { type ReactElement, useState } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { DurationField } from "@/components/forms/DurationField";
import { Field } from "@/components/forms/Field";
import { SheetForm } from "@/components/forms/SheetForm";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { useSavePreferences } from "@/modules/preferences/hooks/useSavePreferences";
import { presetMinutesSchema } from "@/modules/preferences/model/preferences";

export function PresetEditor(): ReactElement {
  const presetMinutes = usePreference("presetMinutes");
  const [newMinutes, setNewMinutes] = useState(0);
  const [errorMessages, setErrorMessages] = useState<{ addition?: string; removal?: string }>({});
  const saves = {
    addition: useSavePreferences(() => setNewMinutes(0)),
    removal: useSavePreferences(),
  };
  const saveErrorMessage = saves.addition.errorMessage ?? saves.removal.errorMessage;

  function savePresets(changeKind: keyof typeof saves, nextPresetMinutes: number[]): void {
    const result = presetMinutesSchema.safeParse(nextPresetMinutes);
    setErrorMessages({ [changeKind]: result.error?.issues[0]?.message });
    if (result.success) saves[changeKind].savePreferences({ presetMinutes: result.data });
  }

  return (
    <SheetForm
      submitLabel="Add preset"
      hasUnsavedChanges={newMinutes !== 0}
      errorMessage={saveErrorMessage}
      onSubmit={() => savePresets("addition", [...presetMinutes, newMinutes])}
    >
      <Field
        label="Shown when you log"
        hint="Tap one to remove it."
        errorMessage={errorMessages.removal}
      >
        <ChipGroup>
          {presetMinutes.map((minutes) => (
            <Chip
              key={minutes}
              role="button"
              label={`${minutes} min`}
              accessibleName={`Remove ${minutes} min`}
              trailingIcon="close"
              onPress={() =>
                savePresets(
                  "removal",
                  presetMinutes.filter((other) => other !== minutes),
                )
              }
            />
          ))}
        </ChipGroup>
      </Field>
      <DurationField
        label="New preset"
        valueMinutes={newMinutes}
        presetMinutes={[]}
        errorMessage={errorMessages.addition}
        onChange={setNewMinutes}
      />
    </SheetForm>
  );
}
