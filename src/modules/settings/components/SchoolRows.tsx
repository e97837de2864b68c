import { router } from "expo-router";
import type { ReactElement } from "react";

import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatCount } from "@/lib/numberFormat";

import { useSettingsSummary } from "../hooks/useSettingsSummary";

/** Only the subtitles depend on the query, so Settings stays usable when a read fails. */
export function SchoolRows(): ReactElement {
  const summary = useSettingsSummary().data;

  return (
    <RowGroup label="School">
      <Row
        icon="library"
        title="Subjects & Types"
        subtitle={summary && describeSubjects(summary.subjectCount)}
        onPress={() => router.navigate("/subjects")}
      />
      <Row
        icon="flag"
        title="School Years & Goals"
        subtitle={summary && describeActiveYear(summary.activeYearName)}
        onPress={() => router.navigate("/school-years")}
      />
      <Row
        icon="checkmark-done"
        title="Catch up"
        subtitle="Log earlier days from the schedule"
        onPress={() => router.navigate("/logs/backfill")}
      />
    </RowGroup>
  );
}

function describeSubjects(subjectCount: number): string {
  return subjectCount === 0 ? "No subjects yet" : formatCount(subjectCount, "subject");
}

function describeActiveYear(activeYearName: string | null): string {
  return activeYearName === null ? "No school year yet" : `${activeYearName} is active`;
}
