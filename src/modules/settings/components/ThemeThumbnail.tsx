import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorScheme, PALETTES } from "@/theme/palettes";
import { radii, sizes, spacing } from "@/theme/tokens";

/** A miniature dashboard in colorScheme, whatever the current theme. */
export function ThemeThumbnail({ colorScheme }: { colorScheme: ColorScheme }): ReactElement {
  const colors = PALETTES[colorScheme];
  const cardColors = { borderColor: colors.border, backgroundColor: colors.surface };

  return (
    <LinearGradient colors={[colors.gradientStart, colors.background]} style={styles.thumbnail}>
      <View style={[styles.bar, { width: "55%", backgroundColor: colors.primary }]} />
      <View style={[styles.card, cardColors]}>
        <View style={[styles.bar, { width: "85%", backgroundColor: colors.primary }]} />
        <View style={[styles.bar, { width: "50%", backgroundColor: colors.secondaryBar }]} />
      </View>
      <View style={[styles.card, cardColors]}>
        <View style={[styles.bar, { width: "65%", backgroundColor: colors.secondaryBar }]} />
        <View style={[styles.bar, { backgroundColor: colors.track }]} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.lg },
  card: {
    flex: 1,
    justifyContent: "center",
    gap: 6,
    padding: spacing.sm,
    borderRadius: spacing.sm,
    borderWidth: sizes.hairline,
  },
  bar: { height: 6, borderRadius: radii.pill },
});
