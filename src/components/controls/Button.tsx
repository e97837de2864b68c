import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { DelayedSpinner } from "../feedback/DelayedSpinner";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "text" | "danger" | "dangerText";

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "primary", background: "tint" },
  text: { foreground: "primary" },
  danger: { foreground: "danger", background: "dangerBackground" },
  dangerText: { foreground: "danger" },
};

export interface ButtonProps {
  label: string;
  /** Replaces label as the accessible name, for a label that repeats on one screen. */
  accessibleName?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 high instead of 52, for a button inside a card. */
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For a write that usually takes a few frames. */
  isSpinnerDelayed?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  accessibleName,
  variant = "primary",
  icon,
  isSmall,
  isDisabled,
  isBusy,
  isSpinnerDelayed,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isLarge = background !== undefined && !isSmall;
  const Spinner = isSpinnerDelayed ? DelayedSpinner : ActivityIndicator;

  return (
    <Touchable
      role="button"
      label={accessibleName ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isLarge && styles.largeButton,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <Spinner aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <Text
        variant={isLarge ? "section" : "bodyBold"}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  largeButton: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});
