import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/content/Card";
import { Icon } from "@/components/content/Icon";
import { Text } from "@/components/content/Text";
import { Touchable } from "@/components/controls/Touchable";
import { buildRowLabel } from "@/components/rows/RowContent";
import { sizes, spacing } from "@/theme/tokens";

import type { FamilyDayStatus } from "../model/logDay";

/** Opens Log Day for all students. Renders nothing when scheduledCount is 0. */
export function FamilyDayRow({ status }: { status: FamilyDayStatus }): ReactElement | null {
  if (status.scheduledCount === 0) return null;

  const isLogged = status.remainingCount === 0;
  const title = isLogged ? "Everyone's day is logged" : "Log everyone's day";
  const value = isLogged ? undefined : `${status.remainingCount} left`;

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={buildRowLabel({ title, value })}
        onPress={() => router.navigate("/logs/day")}
        style={styles.row}
      >
        <Icon name={isLogged ? "checkmark-circle" : "checkmark-done"} />
        <View style={styles.content}>
          <Text variant="bodyStrong" color={isLogged ? "primary" : "text"} style={styles.title}>
            {title}
          </Text>
          {value ? <Text variant="secondary">{value}</Text> : null}
        </View>
        <Icon name="chevron-forward" size="small" color="secondaryText" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  // With large text, value wraps beneath title instead of narrowing it.
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  title: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.xs },
});
