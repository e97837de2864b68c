import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/content/Text";
import { Touchable } from "@/components/controls/Touchable";
import { Field } from "@/components/forms/Field";
import { toggleItem } from "@/lib/collections";
import { listWeekdays, type Weekday, WEEKDAY_NAMES, WEEKDAYS } from "@/lib/weekday";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes } from "@/theme/tokens";

interface WeekdayFieldProps {
  weekdays: readonly Weekday[];
  errorMessage?: string;
  onChange: (weekdays: Weekday[]) => void;
}

/** A multiple choice of weekdays in one row, beginning with weekStart. */
export function WeekdayField({
  weekdays,
  errorMessage,
  onChange,
}: WeekdayFieldProps): ReactElement {
  const styles = useStyles();
  const weekStart = usePreference("weekStart");

  return (
    <Field label="Days" errorMessage={errorMessage}>
      <View style={styles.row}>
        {listWeekdays(weekStart).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={WEEKDAY_NAMES[weekday]}
              aria-checked={isSelected}
              onPress={() => onChange(toggleItem(weekdays, weekday))}
              style={styles.target}
            >
              <View style={[styles.button, isSelected && styles.selectedButton]}>
                <Text variant="label" color={isSelected ? "onPrimary" : "text"} isCompact>
                  {WEEKDAY_NAMES[weekday].slice(0, 3)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // On a 320-point screen, seven touch targets extend into the gutters.
  row: {
    width: "100%",
    minWidth: WEEKDAYS.length * sizes.touchTarget,
    alignSelf: "center",
    flexDirection: "row",
  },
  target: { flex: 1, padding: 2 },
  button: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  selectedButton: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
