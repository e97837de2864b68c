import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { Tone } from "./tones";

interface SummaryCardProps {
  icon: IconName;
  tone?: Tone;
  headline: string;
  description?: string;
  children?: ReactNode;
}

/** A centered card with one headline figure or outcome, such as "1,486 rows". */
export function SummaryCard({
  icon,
  tone,
  headline,
  description,
  children,
}: SummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} isLarge />
      </View>
      <View style={styles.text}>
        <Text variant="largeTitle" isCentered isCompact>
          {headline}
        </Text>
        {description ? (
          <Text color="secondaryText" isCentered>
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  icon: { alignSelf: "center" },
  text: { gap: spacing.xs },
});
