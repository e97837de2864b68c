import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the right edge, such as a total. */
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, detail, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
});
