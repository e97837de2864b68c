import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/content/Text";
import { Touchable } from "@/components/controls/Touchable";
import { buildRowLabel } from "@/components/rows/RowContent";
import { formatGradeLevel } from "@/lib/gradeLevel";
import { formatCount } from "@/lib/numberFormat";
import { PaceBadge } from "@/modules/progress/components/PaceBadge";
import { formatPace } from "@/modules/progress/model/progressFormat";
import { StudentAvatar } from "@/modules/students/components/StudentAvatar";
import { spacing } from "@/theme/tokens";

import type { StudentSummary } from "../model/dashboard";

const NAME_LINE_LIMIT = 3;

/** Opens the student's detail screen. */
export function StudentCardHeader({ student, progress }: StudentSummary): ReactElement {
  const grade = formatGradeLevel(student.gradeLevel);
  const subtitle = progress
    ? `${grade} · ${formatCount(progress.schoolDayCount, "school day")}`
    : grade;
  const pace = progress?.pace;

  return (
    <Touchable
      role="button"
      label={buildRowLabel({
        title: student.name,
        subtitle,
        value: pace ? formatPace(pace) : undefined,
      })}
      onPress={() =>
        router.navigate({ pathname: "/students/[studentId]", params: { studentId: student.id } })
      }
      style={styles.header}
    >
      <StudentAvatar student={student} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="section" numberOfLines={NAME_LINE_LIMIT}>
            {student.name}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        {pace && <PaceBadge pace={pace} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 10, marginVertical: -2 },
  // The badge wraps beneath the text when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
