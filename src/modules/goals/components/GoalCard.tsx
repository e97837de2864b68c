import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/content/Card";
import type { IconName } from "@/components/content/Icon";
import { IconTile } from "@/components/content/IconTile";
import { Text } from "@/components/content/Text";
import { layoutStyles } from "@/components/screens/layoutStyles";
import { spacing } from "@/theme/tokens";

import type { GoalMetric } from "../model/goal";
import { getInheritedText } from "../model/goalsForm";
import { GoalField } from "./GoalField";
import type { GoalsControl } from "./goalsControl";

interface GoalCardProps {
  control: GoalsControl;
  studentId: string | null;
  metric: GoalMetric;
  icon: IconName;
  title: string;
  description?: string;
  /** Shown beneath the inputs. */
  children?: ReactNode;
}

/** The inputs of one metric for one student, or for the defaults. Renders nothing without inputs. */
export function GoalCard({
  control,
  studentId,
  metric,
  icon,
  title,
  description,
  children,
}: GoalCardProps): ReactElement | null {
  const entries = useWatch({ control, name: "entries" });
  const visibleEntries = entries
    .map((entry, index) => ({ entry, index }))
    .filter(({ entry }) => entry.studentId === studentId && entry.metric === metric);
  if (visibleEntries.length === 0) return null;

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={layoutStyles.fill}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
      </View>
      {visibleEntries.map(({ entry, index }) => (
        <GoalField
          key={index}
          control={control}
          entry={entry}
          entryIndex={index}
          inheritedText={getInheritedText(entry, entries)}
        />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
