import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/content/Card";
import { PeriodStepper } from "@/components/controls/PeriodStepper";
import { DiscardChangesDialog } from "@/components/overlays/DiscardChangesDialog";
import { useToday } from "@/hooks/TodayProvider";
import { getRelativeDayName } from "@/lib/dateFormat";
import { addDays, type LocalDate } from "@/lib/localDate";

import { getMaximumLogDate } from "../model/activityLog";
import { formatDateTitle } from "../model/formatDateTitle";

interface LogDayStepperProps {
  date: LocalDate;
  /** Asks before onChange, since edits belong to one date. */
  hasUnsavedChanges: boolean;
  onChange: (date: LocalDate) => void;
}

export function LogDayStepper({
  date,
  hasUnsavedChanges,
  onChange,
}: LogDayStepperProps): ReactElement {
  const today = useToday();
  const [pendingDate, setPendingDate] = useState<LocalDate | null>(null);

  function stepDate(dayOffset: number): void {
    const nextDate = addDays(date, dayOffset);
    if (hasUnsavedChanges) setPendingDate(nextDate);
    else onChange(nextDate);
  }

  function confirmDate(nextDate: LocalDate): void {
    setPendingDate(null);
    onChange(nextDate);
  }

  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={formatDateTitle(date, today)}
        subtitle={getRelativeDayName(date, today) ?? undefined}
        unitName="day"
        canStepForward={date < getMaximumLogDate(today)}
        onStep={stepDate}
      />
      {pendingDate !== null && (
        <DiscardChangesDialog
          onDiscard={() => confirmDate(pendingDate)}
          onCancel={() => setPendingDate(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
});
