import { router } from "expo-router";
import type { ReactElement } from "react";

import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { useToday } from "@/hooks/TodayProvider";
import { formatShortDate } from "@/lib/dateFormat";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";

export function RecordRows(): ReactElement {
  const today = useToday();
  const lastBackupDate = usePreference("lastBackupDate");

  return (
    <RowGroup label="Records">
      <Row
        icon="share"
        title="Export"
        subtitle="CSV or a printable report"
        onPress={() => router.navigate("/export")}
      />
      <Row
        icon="download"
        title="Import a spreadsheet"
        onPress={() => router.navigate("/import")}
      />
      <Row
        icon="shield-checkmark"
        title="Backup & Restore"
        subtitle={
          lastBackupDate ? `Last backup ${formatShortDate(lastBackupDate, today)}` : "No backup yet"
        }
        onPress={() => router.navigate("/backup")}
      />
    </RowGroup>
  );
}
