import { router } from "expo-router";
import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { formatCount } from "@/lib/numberFormat";

export function UnloggedDaysNotice({ dateCount }: { dateCount: number }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="calendar"
      message={`${formatCount(dateCount, "day isn't", "days aren't")} logged yet.`}
      action={{ label: "Catch up", onPress: () => router.navigate("/logs/backfill") }}
    />
  );
}
