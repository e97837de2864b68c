import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon } from "../content/Icon";
import { Touchable } from "../controls/Touchable";
import { TabCapsule, type TabCapsuleProps } from "./TabCapsule";
import { useTabBarLayout } from "./useTabBarLayout";

interface TabBarProps extends TabCapsuleProps {
  /** The detached round button. */
  action: { label: string; onPress: () => void };
}

export function TabBar({ action, ...capsuleProps }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottomOffset, contentInset } = useTabBarLayout();

  return (
    <>
      <LinearGradient
        colors={[colors.transparentBackground, colors.background]}
        locations={[0, 0.5]}
        style={[styles.fade, { height: contentInset + spacing.sm }]}
      />
      <View style={[styles.bar, { bottom: bottomOffset }]}>
        <Touchable
          role="button"
          label={action.label}
          onPress={action.onPress}
          style={styles.actionButton}
        >
          <Icon name="add" size="hero" color="onPrimary" />
        </Touchable>
        <TabCapsule {...capsuleProps} />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  bar: {
    position: "absolute",
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  actionButton: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
