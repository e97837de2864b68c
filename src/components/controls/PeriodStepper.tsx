import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Text } from "../content/Text";
import { IconButton } from "./IconButton";

interface PeriodStepperProps {
  title: string;
  subtitle?: string;
  /** Completes the button names "Previous …" and "Next …". */
  unitName: "day" | "week" | "month";
  canStepBack?: boolean;
  canStepForward?: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** A card heading with previous and next buttons. */
export function PeriodStepper({
  title,
  subtitle,
  unitName,
  canStepBack = true,
  canStepForward = true,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unitName}`}
        variant="plain"
        isDisabled={!canStepBack}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${unitName}`}
        variant="plain"
        isDisabled={!canStepForward}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  text: { flex: 1 },
});
