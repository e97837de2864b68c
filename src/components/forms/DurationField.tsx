import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { parseDurationInputs } from "@/lib/duration";
import { spacing } from "@/theme/tokens";

import { Chip } from "../controls/Chip";
import { ChipGroup } from "../controls/ChipGroup";
import { Field, type FieldProps } from "./Field";
import { Input } from "./Input";

/** The window width that one preset needs, including its share of the gaps and gutters. */
const PRESET_COLUMN_WIDTH = 75;

interface DurationFieldProps extends Partial<FieldProps> {
  /** 0 is blank. NaN is text that is not a number. */
  valueMinutes: number;
  presetMinutes: readonly number[];
  onChange: (valueMinutes: number) => void;
}

interface DurationTexts {
  hours: string;
  minutes: string;
}

/** Preset chips above an hours input and a minutes input. */
export function DurationField({
  label = "Duration",
  hint,
  errorMessage,
  valueMinutes,
  presetMinutes,
  onChange,
}: DurationFieldProps): ReactElement {
  // Typed text is kept as typed ("90" minutes) for as long as it still parses to valueMinutes.
  const [typedTexts, setTypedTexts] = useState<DurationTexts | null>(null);
  const texts =
    typedTexts && Object.is(parseTexts(typedTexts), valueMinutes)
      ? typedTexts
      : formatTexts(valueMinutes);

  const { width } = useWindowDimensions();
  const isSingleRow = presetMinutes.length * PRESET_COLUMN_WIDTH <= width;

  function changeTexts(changes: Partial<DurationTexts>): void {
    const nextTexts = { ...texts, ...changes };
    setTypedTexts(nextTexts);
    onChange(parseTexts(nextTexts));
  }

  const inputProps = {
    placeholder: "0",
    maxLength: 5,
    selectTextOnFocus: true,
    isInvalid: Boolean(errorMessage),
    style: styles.input,
  };

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      {presetMinutes.length > 0 && (
        <ChipGroup>
          {presetMinutes.map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              label={`${minutes} min`}
              isSelected={minutes === valueMinutes}
              isStretched={isSingleRow}
              onPress={() => onChange(minutes)}
            />
          ))}
        </ChipGroup>
      )}
      <View style={styles.inputs}>
        <Input
          {...inputProps}
          label="Hours"
          suffix="hours"
          inputMode="decimal"
          value={texts.hours}
          onChangeText={(hours) => changeTexts({ hours })}
        />
        <Input
          {...inputProps}
          label="Minutes"
          suffix="minutes"
          inputMode="numeric"
          value={texts.minutes}
          onChangeText={(minutes) => changeTexts({ minutes })}
        />
      </View>
    </Field>
  );
}

function parseTexts({ hours, minutes }: DurationTexts): number {
  return parseDurationInputs(hours, minutes);
}

function formatTexts(totalMinutes: number): DurationTexts {
  if (!totalMinutes) return { hours: "", minutes: "" };
  return { hours: String(Math.floor(totalMinutes / 60)), minutes: String(totalMinutes % 60) };
}

const styles = StyleSheet.create({
  inputs: { flexDirection: "row", gap: spacing.sm },
  input: { flex: 1 },
});
