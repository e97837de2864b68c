import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/content/Icon";
import { ProgressBar } from "@/components/content/ProgressBar";
import { Text } from "@/components/content/Text";
import { formatHours } from "@/lib/duration";
import { formatNumber } from "@/lib/numberFormat";
import { spacing } from "@/theme/tokens";

import { formatGoalProgress } from "../model/progressFormat";
import type { ScopeProgress } from "../model/studentProgress";

interface ScopeProgressRowProps {
  scope: ScopeProgress;
  studentName: string;
  /** Marks the goal that a pace badge above several goals refers to. */
  isFurthestBehind?: boolean;
}

/** A goal's figures above its bar. A scope without a goal shows its hours and no bar. */
export function ScopeProgressRow({
  scope,
  studentName,
  isFurthestBehind,
}: ScopeProgressRowProps): ReactElement {
  const { label, totalMinutes, goal } = scope;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <View style={styles.figures}>
          {isFurthestBehind && <Icon name="trending-down" size="small" color="warning" />}
          <Text variant="secondary" style={styles.amount}>
            {goal ? formatGoalProgress(goal) : formatHours(totalMinutes)}
          </Text>
          {goal && (
            <Text
              variant="bodyStrong"
              color={isFurthestBehind ? "warning" : "text"}
            >{`${formatNumber(goal.percent)}%`}</Text>
          )}
        </View>
      </View>
      {goal && (
        <ProgressBar
          label={`${label} for ${studentName}`}
          hint={isFurthestBehind ? "Furthest behind" : undefined}
          percent={goal.percent}
          color={goal.typeId === null ? "primary" : "secondaryBar"}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  text: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  figures: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.md },
  amount: { flexShrink: 1 },
});
