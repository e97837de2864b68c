import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { opacities, sizes } from "@/theme/tokens";

interface TouchableProps extends Omit<
  PressableProps,
  "style" | "disabled" | "aria-label" | "onPress"
> {
  role: Role;
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every pressable: a role, a name, a minimum touch target and pressed feedback. */
export function Touchable({
  label,
  isDisabled,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
