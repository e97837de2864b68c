import { BlurView } from "expo-blur";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated";

import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing, springConfig } from "@/theme/tokens";

import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { Touchable } from "../controls/Touchable";

/** iOS has no trait for the tablist role, and Android rejects the tabbar role. */
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar" },
  default: { role: "tablist" },
});

export interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

export interface TabCapsuleProps {
  tabs: readonly Tab[];
  selectedIndex: number;
  onSelect: (tab: Tab) => void;
}

export function TabCapsule({ tabs, selectedIndex, onSelect }: TabCapsuleProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [tabWidth, setTabWidth] = useState(0);
  const animatedIndex = useDerivedValue(() => withSpring(selectedIndex, springConfig));
  const indicatorPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * tabWidth }],
  }));

  return (
    <View style={styles.capsule}>
      {Platform.OS === "ios" && <BlurView tint={colorScheme} style={styles.layer} />}
      <View style={[styles.layer, styles.surface]} />
      <View
        {...TAB_LIST_PROPS}
        collapsable={false}
        style={styles.tabs}
        onLayout={(event) => setTabWidth(event.nativeEvent.layout.width / tabs.length)}
      >
        <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorPosition]} />
        {tabs.map((tab, index) => {
          const color = index === selectedIndex ? "primary" : "secondaryText";
          return (
            <Touchable
              key={tab.routeName}
              role="tab"
              label={tab.label}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <Icon name={tab.icon} color={color} />
              <Text variant="caption" color={color} isCompact numberOfLines={1}>
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  capsule: {
    flex: 1,
    padding: spacing.xs + sizes.hairline,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  layer: { ...StyleSheet.absoluteFill, borderRadius: sizes.tabBar / 2, overflow: "hidden" },
  surface: {
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.translucentSurface,
  },
  tabs: { flex: 1, flexDirection: "row" },
  indicator: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
