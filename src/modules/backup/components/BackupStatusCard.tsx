import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { useToday } from "@/hooks/TodayProvider";
import { formatShortDate } from "@/lib/dateFormat";
import { preventWrapping } from "@/lib/wrapping";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";

export function BackupStatusCard(): ReactElement {
  const today = useToday();
  const lastBackupDate = usePreference("lastBackupDate");
  const hasUnbackedChanges = usePreference("firstUnbackedChangeDate") !== null;

  if (lastBackupDate === null) {
    return (
      <SummaryCard
        icon="shield-outline"
        headline="No backup yet"
        description="Your records are only on this phone. Keep a backup somewhere else, such as a cloud drive or your email."
      />
    );
  }

  const dateText = preventWrapping(formatShortDate(lastBackupDate, today));
  return (
    <SummaryCard
      icon={hasUnbackedChanges ? "shield-half" : "shield-checkmark"}
      headline={`Last backup ${dateText}`}
      description={
        hasUnbackedChanges
          ? "You've made changes since then. A new backup will include them."
          : "Your records haven't changed since then."
      }
    />
  );
}
