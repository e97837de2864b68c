import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing } from "@/theme/tokens";

import { Text } from "../content/Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? "primary" : "secondaryText"}
                isCentered
                isCompact
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: "row", borderRadius: radii.pill, backgroundColor: colors.tint },
  target: { flex: 1, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: "center", padding: spacing.sm, borderRadius: radii.pill },
  selectedSegment: { backgroundColor: colors.surface },
}));
