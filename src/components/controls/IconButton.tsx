import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import type { ColorName } from "@/theme/palettes";
import { radii, sizes } from "@/theme/tokens";

import { Icon, type IconName } from "../content/Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** `outlined` is for headers; `tinted` and `plain` are for cards. */
  variant?: "outlined" | "tinted" | "plain";
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  variant = "outlined",
  color,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable role="button" style={styles.centered} {...touchableProps}>
      <View style={[styles.centered, styles[variant]]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centered: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  outlined: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { width: sizes.tile, height: sizes.tile, backgroundColor: colors.tint },
  plain: {},
}));
