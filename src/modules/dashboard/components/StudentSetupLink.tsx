import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/content/Icon";
import { Text } from "@/components/content/Text";
import { Touchable } from "@/components/controls/Touchable";
import type { StudentProgress } from "@/modules/progress/model/studentProgress";
import type { Student } from "@/modules/students/model/student";
import { spacing } from "@/theme/tokens";

interface StudentSetupLinkProps {
  student: Student;
  progress: StudentProgress;
}

/** At most one link. Goals come first, because Log Day also links to a missing schedule. */
export function StudentSetupLink({
  student,
  progress,
}: StudentSetupLinkProps): ReactElement | null {
  const { hasGoals, hasSchedule, schoolYearId } = progress;
  if (hasGoals && hasSchedule) return null;

  const label = hasGoals ? "Add a weekly schedule" : "Add goals";
  const href: Href = hasGoals
    ? { pathname: "/students/[studentId]/schedule", params: { studentId: student.id } }
    : { pathname: "/school-years/[schoolYearId]/goals", params: { schoolYearId } };

  return (
    <Touchable
      role="button"
      label={`${label} for ${student.name}`}
      onPress={() => router.navigate(href)}
      style={styles.link}
    >
      <Icon name="add-circle-outline" size="small" />
      <Text variant="label" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
  label: { flexShrink: 1 },
});
