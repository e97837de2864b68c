import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/content/Card";
import { Text } from "@/components/content/Text";
import { formatHours } from "@/lib/duration";
import { formatNumber } from "@/lib/numberFormat";
import { formatRequiredHours } from "@/modules/progress/model/progressFormat";
import type { StudentProgress } from "@/modules/progress/model/studentProgress";
import type { Student } from "@/modules/students/model/student";
import { spacing } from "@/theme/tokens";

interface StudentInfoGridProps {
  student: Student;
  progress: StudentProgress;
}

export function StudentInfoGrid({ student, progress }: StudentInfoGridProps): ReactElement {
  const { totalMinutes, schoolDayCount, requiredWeeklyMinutes } = progress;

  return (
    <View style={styles.grid}>
      <InfoCell label="This year" value={formatHours(totalMinutes)} />
      <InfoCell label="School days" value={formatNumber(schoolDayCount)} />
      {requiredWeeklyMinutes !== null && !student.isArchived && (
        <InfoCell label="Needed weekly" value={formatRequiredHours(requiredWeeklyMinutes)} />
      )}
    </View>
  );
}

function InfoCell({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.cell}>
      <Text variant="title">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, gap: 0, padding: spacing.md },
});
