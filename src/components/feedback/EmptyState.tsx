import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import type { IconName } from "../content/Icon";
import { IconTile } from "../content/IconTile";
import { Text } from "../content/Text";
import type { Tone } from "../content/tones";
import { Button, type ButtonProps } from "../controls/Button";

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** An icon, a sentence and the next action, centered in the free space. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <View style={styles.text}>
        <Text role="heading" variant="section" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button isSmall style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { width: "100%", maxWidth: sizes.dialogWidth, gap: spacing.xs },
  action: { maxWidth: "100%", paddingHorizontal: spacing.xl },
});
