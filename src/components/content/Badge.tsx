import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

export function Badge({ label, tone = "primary" }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="caption" color={TONES[tone].foreground} isCompact>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: spacing.xs },
});
