import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";

import { DelayedSpinner } from "./DelayedSpinner";

export function LoadingState(): ReactElement {
  const { colors } = useTheme();

  return (
    <View testID="loadingState" style={styles.container}>
      <DelayedSpinner aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: spacing.xxl },
});
