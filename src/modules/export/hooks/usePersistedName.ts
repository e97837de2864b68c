import { useState } from "react";

import { getSaveErrorMessage } from "@/lib/errors";
import { usePreference, useUpdatePreferences } from "@/modules/preferences/hooks/usePreferences";

import type { ReportNames } from "../model/report";
import { getOptionalNameErrorMessage } from "../model/reportValidation";

export interface PersistedName {
  value: string;
  /** Stays true after a failed save, since the report can still print value. */
  isValid: boolean;
  errorMessage: string | undefined;
  setValue: (value: string) => void;
}

/**
 * The text of a name input, saved to the preference on each valid change. useSavePreferences
 * ignores a call that closely follows another, which would drop the last keystroke.
 */
export function usePersistedName(preferenceKey: keyof ReportNames): PersistedName {
  const storedName = usePreference(preferenceKey);
  const updatePreferences = useUpdatePreferences();
  const [value, setValue] = useState(storedName);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();
  const validationMessage = getOptionalNameErrorMessage(value);

  function saveValue(text: string): void {
    setValue(text);
    if (getOptionalNameErrorMessage(text)) return;
    try {
      updatePreferences({ [preferenceKey]: text.trim() });
      setSaveErrorMessage(undefined);
    } catch (error) {
      setSaveErrorMessage(getSaveErrorMessage(error));
    }
  }

  return {
    value,
    isValid: !validationMessage,
    errorMessage: validationMessage ?? saveErrorMessage,
    setValue: saveValue,
  };
}
