import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/theme/palettes";
import { sizes, spacing } from "@/theme/tokens";

import { Text } from "../content/Text";

export interface RowText {
  title: string;
  subtitle?: string;
  value?: string;
}

export interface RowContentProps extends RowText {
  titleColor?: ColorName;
  /** Truncates subtitle after this many lines. It wraps without limit by default. */
  subtitleLineLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function buildRowLabel({ title, subtitle, value }: RowText): string {
  return [title, subtitle, value].filter(Boolean).join(", ");
}

/** The layout of a row, with no interaction. */
export function RowContent({
  title,
  subtitle,
  value,
  titleColor,
  subtitleLineLimit,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={subtitleLineLimit}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text variant="bodyStrong">{value}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  // With large text, value wraps beneath the title instead of narrowing it.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: "54%" },
});
