import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { type Tone, TONES } from "../content/tones";
import { IconButton } from "../controls/IconButton";
import { Touchable } from "../controls/Touchable";
import { useAnnouncement } from "./useAnnouncement";

interface NoticeProps {
  message: string;
  /** A `danger` notice is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A one-line bar. Its action wraps beneath the message when both do not fit. */
export function Notice({
  message,
  tone = "primary",
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isError = tone === "danger";
  const defaultIcon = isError ? "alert-circle" : "information-circle";
  useAnnouncement(isError ? message : null);

  return (
    <View
      style={[
        styles.notice,
        onDismiss && styles.dismissibleNotice,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon ?? defaultIcon} color={foreground} />
      <View style={styles.content}>
        <Text
          role={isError ? "alert" : undefined}
          variant="label"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            role="button"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="bodyBold" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color={foreground}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  dismissibleNotice: { paddingRight: 0 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: "58%", paddingVertical: spacing.md },
  action: { maxWidth: "100%", justifyContent: "center", paddingVertical: spacing.sm },
});
