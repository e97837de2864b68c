import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { Text } from "../content/Text";
import { IconButton } from "../controls/IconButton";
import { goBack } from "../navigation/goBack";
import { layoutStyles } from "./layoutStyles";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** One IconButton at the right edge. */
  headerAction?: ReactNode;
}

export function Header({ title, subtitle, isModal, headerAction }: HeaderProps): ReactElement {
  return (
    <View style={[layoutStyles.column, styles.header]}>
      <IconButton
        icon={isModal ? "close" : "chevron-back"}
        label={isModal ? "Close" : "Back"}
        onPress={goBack}
      />
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="title" isCentered isCompact numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" isCentered isCompact numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  action: { minWidth: sizes.touchTarget },
});
