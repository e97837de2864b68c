import { useAsyncAction } from "@/hooks/useAsyncAction";
import { getSaveErrorMessage } from "@/lib/errors";

import type { Preferences } from "../model/preferences";
import { useUpdatePreferences } from "./usePreferences";

interface PreferencesSave {
  savePreferences: (changes: Partial<Preferences>) => void;
  errorMessage: string | undefined;
}

/** Like useUpdatePreferences, but reports a failed write as errorMessage instead of throwing. */
export function useSavePreferences(onSaved?: () => void): PreferencesSave {
  const updatePreferences = useUpdatePreferences();
  const save = useAsyncAction(async (changes: Partial<Preferences>) => updatePreferences(changes), {
    onSuccess: () => onSaved?.(),
  });

  return {
    savePreferences: save.run,
    errorMessage: save.status === "error" ? getSaveErrorMessage(save.error) : undefined,
  };
}
