import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { StudentSelector } from "@/modules/students/components/StudentSelector";
import type { Student } from "@/modules/students/model/student";
import { spacing } from "@/theme/tokens";

import { type BackfillFilter, type BackfillPeriod, RECENT_DAY_COUNT } from "../model/backfill";

const PERIOD_OPTIONS: readonly { value: BackfillPeriod; label: string }[] = [
  { value: "recent", label: `Last ${RECENT_DAY_COUNT} days` },
  { value: "sinceFirstLog", label: "Since first log" },
  { value: "schoolYear", label: "Whole year" },
];

interface BackfillFilterBarProps {
  students: readonly Student[];
  filter: BackfillFilter;
  onChange: (filter: BackfillFilter) => void;
}

export function BackfillFilterBar({
  students,
  filter,
  onChange,
}: BackfillFilterBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <SegmentedControl
        options={PERIOD_OPTIONS}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      {students.length > 1 && (
        <StudentSelector
          students={students}
          studentId={filter.studentId}
          allLabel="Everyone"
          isScrollable
          onChange={(studentId) => onChange({ ...filter, studentId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
