import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { ColorDot } from "../content/ColorDot";
import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  accessibleName?: string;
  /** `radio` for a single choice, `checkbox` for a multiple choice, `button` for an action. */
  role: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shares the free width of its row with its siblings. */
  isStretched?: boolean;
  /** Shows a dot in this value of subjects.color. */
  accentColor?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function Chip({
  label,
  accessibleName,
  role,
  isSelected = false,
  isDisabled,
  isStretched,
  accentColor,
  icon,
  trailingIcon,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "primary" : "text";

  return (
    <Touchable
      role={role}
      label={accessibleName ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          isSelected && styles.selectedPill,
        ]}
      >
        {accentColor ? <ColorDot accentColor={accentColor} /> : null}
        {icon && <Icon name={icon} size="small" />}
        <Text
          variant={isSelected ? "bodyBold" : "bodyMedium"}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="small" color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { maxWidth: "100%", justifyContent: "center", paddingVertical: spacing.xs },
  stretchedTarget: { flexGrow: 1 },
  pill: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretchedPill: { gap: 2, paddingHorizontal: spacing.xs },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flexShrink: 1, maxWidth: 240 },
}));
