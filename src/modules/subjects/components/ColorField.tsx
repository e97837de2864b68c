import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import { Icon } from "@/components/content/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { Field } from "@/components/forms/Field";
import { ACCENT_OPTIONS } from "@/theme/accents";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes } from "@/theme/tokens";

import type { SubjectInput } from "../model/subject";

const RING_WIDTH = 2;

export function ColorField({ control }: { control: Control<SubjectInput> }): ReactElement {
  const styles = useStyles();
  const { getAccent } = useTheme();
  const { field, fieldState } = useController({ control, name: "color" });

  return (
    <Field label="Color" errorMessage={fieldState.error?.message}>
      <View style={styles.row}>
        {ACCENT_OPTIONS.map(({ name, color }) => {
          const { foreground } = getAccent(color);
          const isSelected = color === field.value;
          return (
            <Touchable
              key={color}
              role="radio"
              label={name}
              aria-checked={isSelected}
              onPress={() => field.onChange(color)}
              style={[styles.centered, styles.ring, isSelected && { borderColor: foreground }]}
            >
              <View style={[styles.centered, styles.swatch, { backgroundColor: foreground }]}>
                {isSelected && <Icon name="checkmark" color="surface" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap" },
  centered: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  ring: { borderWidth: RING_WIDTH, borderColor: colors.transparentBackground },
  swatch: { width: sizes.tile, height: sizes.tile },
}));
