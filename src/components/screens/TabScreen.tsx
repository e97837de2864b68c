import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRefreshControl } from "@/hooks/useRefreshControl";
import type { ColorName } from "@/theme/palettes";
import { spacing } from "@/theme/tokens";

import { Text } from "../content/Text";
import { IconButton } from "../controls/IconButton";
import { useTabBarLayout } from "../navigation/useTabBarLayout";
import { layoutStyles } from "./layoutStyles";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

interface TabScreenProps {
  title?: string;
  titleColor?: ColorName;
  /** Secondary text above the title. */
  overline?: string;
  /** IconButtons before the Settings button. */
  headerActions?: ReactNode;
  /** Pass false for a list, which then applies useTabBarLayout and useRefreshControl itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The shell of a tab: a large title, the Settings button and pull to refresh. */
export function TabScreen({
  title,
  titleColor,
  overline,
  headerActions,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const { contentInset } = useTabBarLayout();
  const refreshControl = useRefreshControl();

  return (
    <Screen>
      <View style={[layoutStyles.column, styles.header]}>
        <View style={layoutStyles.fill}>
          {overline ? (
            <Text variant="secondary" isCompact>
              {overline}
            </Text>
          ) : null}
          {title ? (
            <Text role="heading" variant="largeTitle" color={titleColor} isCompact>
              {title}
            </Text>
          ) : null}
        </View>
        {headerActions}
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate("/settings")}
        />
      </View>
      {isScrollable ? (
        <ScrollContent paddingBottom={contentInset} refreshControl={refreshControl}>
          {children}
        </ScrollContent>
      ) : (
        children
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    gap: spacing.sm,
    alignItems: "center",
    paddingVertical: spacing.sm,
  },
});
