import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { type Tone, TONES } from "./tones";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = "primary", isLarge }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} size={isLarge ? "hero" : "medium"} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    alignItems: "center",
    justifyContent: "center",
  },
  largeTile: { width: 56, height: 56, borderRadius: radii.card },
});
