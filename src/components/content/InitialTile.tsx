import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getInitial } from "@/lib/names";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes } from "@/theme/tokens";

import { Text } from "./Text";

interface InitialTileProps {
  name: string;
  accentColor: string;
  shape?: "square" | "circle";
}

export function InitialTile({
  name,
  accentColor,
  shape = "square",
}: InitialTileProps): ReactElement {
  const accent = useTheme().getAccent(accentColor);

  return (
    <View
      aria-hidden
      testID="initialTile"
      style={[styles.tile, styles[shape], { backgroundColor: accent.background }]}
    >
      <Text variant="bodyBold" isCompact style={{ color: accent.foreground }}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  square: { width: sizes.tile, height: sizes.tile, borderRadius: radii.control },
  circle: { width: 40, height: 40, borderRadius: radii.pill },
});
