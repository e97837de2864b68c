import { type ReactElement, useState } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import { usePreferencesStore } from "@/modules/preferences/hooks/usePreferences";
import { useSavePreferences } from "@/modules/preferences/hooks/useSavePreferences";

/** Reports stored preferences that were unreadable at start-up. */
export function InvalidPreferencesDialog(): ReactElement | null {
  const preferencesStore = usePreferencesStore();
  const { savePreferences } = useSavePreferences();
  const [isOpen, setIsOpen] = useState(() => preferencesStore.getState().invalidKeys.length > 0);

  function acknowledgeDefaults(): void {
    // Storing the repaired values keeps the dialog from returning at the next start-up.
    savePreferences({});
    setIsOpen(false);
  }

  if (!isOpen) return null;
  return (
    <Dialog
      title="Some settings were reset"
      message="Hoursprout couldn't read them, so they're back to their defaults. Your students, logs and goals weren't affected."
      cancelLabel="Continue"
      onCancel={acknowledgeDefaults}
    />
  );
}
