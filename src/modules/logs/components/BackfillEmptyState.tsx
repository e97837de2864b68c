import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";

import {
  type Backfill,
  type BackfillFilter,
  type BackfillPeriod,
  RECENT_DAY_COUNT,
} from "../model/backfill";
import { NoStudentsState } from "./NoStudentsState";

const PERIOD_PHRASES: Record<BackfillPeriod, string> = {
  recent: `in the last ${RECENT_DAY_COUNT} days`,
  sinceFirstLog: "since the first log",
  schoolYear: "in this school year",
};

interface BackfillEmptyStateProps {
  backfill: Backfill;
  filter: BackfillFilter;
  onChangeFilter: (filter: BackfillFilter) => void;
}

/** Explains why backfill has no days: a missing part of the setup, or nothing left to log. */
export function BackfillEmptyState({
  backfill,
  filter,
  onChangeFilter,
}: BackfillEmptyStateProps): ReactElement {
  const { schoolYear, students, scheduleItems, hasLogs } = backfill;
  const studentId = filter.studentId ?? students[0]?.id;
  if (studentId === undefined) return <NoStudentsState />;

  if (!schoolYear) {
    return (
      <EmptyState
        icon="calendar"
        title="No school year yet"
        message="Add one to see which days still need logging."
        action={{ label: "Add a school year", onPress: () => router.navigate("/school-years/new") }}
      />
    );
  }
  if (scheduleItems.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title="No weekly schedule yet"
        message="Add one to log earlier days all at once."
        action={{
          label: "Add a schedule",
          onPress: () =>
            router.navigate({ pathname: "/students/[studentId]/schedule", params: { studentId } }),
        }}
      />
    );
  }
  if (!hasLogs && filter.period !== "schoolYear") {
    return (
      <EmptyState
        icon="calendar"
        title="Starting midyear?"
        message="Nothing is logged yet. You can fill in earlier days from the weekly schedule."
        action={{
          label: "Show the whole year",
          onPress: () => onChangeFilter({ ...filter, period: "schoolYear" }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      title="All caught up"
      message={`No unlogged days ${PERIOD_PHRASES[filter.period]}.`}
    />
  );
}
