import { router } from "expo-router";
import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { useToday } from "@/hooks/TodayProvider";
import { isRangeOrdered } from "@/lib/dateOrder";
import { formatCount } from "@/lib/numberFormat";
import { formatWrappingRange } from "@/lib/wrapping";

import { buildCsvFileName } from "../model/exportFileName";
import type { ExportOptions, ExportPeriod } from "../model/exportPeriod";
import type { ExportPreview } from "../model/exportPreview";
import { findEnclosingYear } from "../model/report";
import { ReportTotalsCard } from "./ReportTotalsCard";

interface ExportPreviewCardProps {
  preview: ExportPreview;
  period: ExportPeriod;
  options: ExportOptions;
}

export function ExportPreviewCard({
  preview,
  period,
  options,
}: ExportPreviewCardProps): ReactElement {
  const today = useToday();

  if (preview.logCount === 0) {
    const description = describeEmptyExport(period, options);
    return (
      <SummaryCard icon="document-outline" headline="Nothing to export" description={description}>
        {!options.loggedRange && (
          <Button
            label="Log activity"
            variant="secondary"
            isSmall
            onPress={() => router.push("/logs/new")}
          />
        )}
      </SummaryCard>
    );
  }

  if (preview.format === "csv") {
    return (
      <SummaryCard
        icon="document-text"
        headline={formatCount(preview.logCount, "row")}
        description={formatWrappingRange(period.range)}
      >
        <Text variant="secondary" isCentered>
          {buildCsvFileName(period, today)}
        </Text>
      </SummaryCard>
    );
  }

  return (
    <>
      <ReportTotalsCard students={preview.students} range={period.range} />
      {!findEnclosingYear(options.schoolYears, period.range) && (
        <Notice message="These dates aren't within one school year, so the report leaves out goals." />
      )}
    </>
  );
}

function describeEmptyExport({ range }: ExportPeriod, { loggedRange }: ExportOptions): string {
  if (!loggedRange) return "Once you log an activity, you can export it here.";
  if (!isRangeOrdered(range)) return "Check the start and end dates above.";
  return `No logs match ${formatWrappingRange(range)}. Try other dates or students.`;
}
