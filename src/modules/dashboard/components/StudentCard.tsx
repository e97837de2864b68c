import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/content/Card";
import { Button } from "@/components/controls/Button";
import { getScopeKey } from "@/modules/goals/model/goal";
import { ScopeProgressRow } from "@/modules/progress/components/ScopeProgressRow";
import { spacing } from "@/theme/tokens";

import type { StudentSummary } from "../model/dashboard";
import { StudentCardHeader } from "./StudentCardHeader";
import { StudentSetupLink } from "./StudentSetupLink";

export function StudentCard({ student, progress }: StudentSummary): ReactElement {
  const params = { studentId: student.id };
  const pace = progress?.pace;
  const laggingScopeKey = pace && pace.shortfallValue > 0 ? getScopeKey(pace) : null;

  return (
    <Card>
      <StudentCardHeader student={student} progress={progress} />
      {progress?.scopes.map((scope) => (
        <ScopeProgressRow
          key={scope.scopeKey}
          scope={scope}
          studentName={student.name}
          isFurthestBehind={scope.scopeKey === laggingScopeKey}
        />
      ))}
      {progress && <StudentSetupLink student={student} progress={progress} />}
      <View style={styles.actions}>
        <Button
          label="Log activity"
          accessibleName={`Log activity for ${student.name}`}
          variant="secondary"
          isSmall
          style={styles.logActivityButton}
          onPress={() => router.navigate({ pathname: "/logs/new", params })}
        />
        <Button
          label="Log today's schedule"
          accessibleName={`Log today's schedule for ${student.name}`}
          isSmall
          style={styles.logDayButton}
          onPress={() => router.navigate({ pathname: "/logs/day", params })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: 2 },
  logActivityButton: { flexGrow: 1, flexShrink: 1 },
  logDayButton: { flexGrow: 4, flexShrink: 1 },
});
