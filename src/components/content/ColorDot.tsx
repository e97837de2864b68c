import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { radii } from "@/theme/tokens";

export function ColorDot({ accentColor }: { accentColor: string }): ReactElement {
  const accent = useTheme().getAccent(accentColor);
  return <View style={[styles.dot, { backgroundColor: accent.foreground }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
