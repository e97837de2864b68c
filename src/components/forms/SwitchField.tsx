import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing, springConfig } from "@/theme/tokens";

import { Text } from "../content/Text";
import { Touchable } from "../controls/Touchable";

const THUMB_SIZE = 26;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 2;

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_OFFSET : 0, springConfig) }],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.inactiveControl,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
