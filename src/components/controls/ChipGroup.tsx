import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

interface ChipGroupProps {
  /** One horizontally scrolling row that extends into the screen gutter, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ isScrollable, children }: ChipGroupProps): ReactElement {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

// The negative vertical margins cancel the padding that extends each chip's touch target.
const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
