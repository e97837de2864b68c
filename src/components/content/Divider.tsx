import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { sizes, spacing } from "@/theme/tokens";

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: sizes.hairline, marginHorizontal: spacing.lg, backgroundColor: colors.track },
}));
