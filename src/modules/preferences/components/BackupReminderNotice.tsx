import { router } from "expo-router";
import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { showSaveErrorToast } from "@/components/feedback/showSaveErrorToast";
import { useToday } from "@/hooks/TodayProvider";

import { usePreference, useUpdatePreferences } from "../hooks/usePreferences";
import { isBackupReminderDue } from "../model/backupReminder";

/** Renders nothing unless the reminder is due. */
export function BackupReminderNotice(): ReactElement | null {
  const today = useToday();
  const firstUnbackedChangeDate = usePreference("firstUnbackedChangeDate");
  const backupReminderDismissalDate = usePreference("backupReminderDismissalDate");
  const updatePreferences = useUpdatePreferences();

  function dismissReminder(): void {
    try {
      updatePreferences({ backupReminderDismissalDate: today });
    } catch (error) {
      showSaveErrorToast(error);
    }
  }

  if (!isBackupReminderDue({ firstUnbackedChangeDate, backupReminderDismissalDate }, today)) {
    return null;
  }
  return (
    <Notice
      icon="shield-checkmark"
      message="It's a good time for a backup."
      action={{ label: "Back up", onPress: () => router.navigate("/backup") }}
      onDismiss={dismissReminder}
    />
  );
}
