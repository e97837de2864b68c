import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "@/components/content/SectionHeader";
import { Text } from "@/components/content/Text";
import { RowGroup } from "@/components/rows/RowGroup";
import { PaceBadge } from "@/modules/progress/components/PaceBadge";
import { ScopeProgressRow } from "@/modules/progress/components/ScopeProgressRow";
import { formatWeeklyRequirement } from "@/modules/progress/model/progressFormat";
import type { StudentProgress } from "@/modules/progress/model/studentProgress";
import type { Student } from "@/modules/students/model/student";
import { spacing } from "@/theme/tokens";

interface GoalPaceSectionProps {
  student: Student;
  progress: StudentProgress;
}

/** Renders nothing without goals. An archived student is not expected to keep pace. */
export function GoalPaceSection({ student, progress }: GoalPaceSectionProps): ReactElement | null {
  if (!progress.hasGoals) return null;
  const goalScopes = progress.scopes.filter(({ goal }) => goal !== null);

  return (
    <>
      <SectionHeader title="Goal progress" />
      <RowGroup>
        {goalScopes.map((scope) => (
          <View key={scope.scopeKey} style={styles.goal}>
            <ScopeProgressRow scope={scope} studentName={student.name} />
            {scope.pace && !student.isArchived && (
              <View style={styles.pace}>
                <PaceBadge pace={scope.pace} />
                <Text variant="secondary">{formatWeeklyRequirement(scope.pace)}</Text>
              </View>
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  goal: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pace: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
