import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

export const layoutStyles = StyleSheet.create({
  /** The centered content column with the screen gutter. */
  column: {
    width: "100%",
    maxWidth: sizes.contentWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
  },
  fill: { flex: 1 },
});
