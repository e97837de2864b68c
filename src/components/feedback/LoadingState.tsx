import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";

/** Most reads finish sooner, and a spinner shown for a few frames looks like a flicker. */
const SPINNER_DELAY_MILLISECONDS = 250;

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View testID="loadingState" style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: spacing.xxl },
});
