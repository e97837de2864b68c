import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { ignoreError } from "@/lib/errors";
import { type LocalDate, toLocalDate } from "@/lib/localDate";
import { useTheme } from "@/theme/ThemeProvider";

import type { DatePickerProps } from "../services";

interface PickerInstants {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** iOS compares bounds as instants, so value is local noon and the bounds span their whole day. */
function toPickerInstants({ value, minimumDate, maximumDate }: DatePickerProps): PickerInstants {
  return {
    value: dayjs(value).hour(12).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).startOf("day").toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf("day").toDate() : undefined,
  };
}

/** iOS shows the nearest allowed date for a value that is out of bounds, and reports no change. */
function clampValue({ value, minimumDate, maximumDate }: DatePickerProps): LocalDate {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}

function AndroidDatePicker(props: DatePickerProps): null {
  // The native dialog keeps the callbacks that it was opened with.
  const selectDate = useEffectEvent((instant: Date) => props.onSelect(toLocalDate(instant)));
  const cancelSelection = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toPickerInstants(props),
      mode: "date",
      onValueChange: (_, instant) => selectDate(instant),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date").catch(ignoreError);
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(clampValue(props));

  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        {...toPickerInstants({ ...props, value: selectedDate })}
        mode="date"
        display="inline"
        themeVariant={colorScheme}
        accentColor={colors.primary}
        onValueChange={(_, instant) => setSelectedDate(toLocalDate(instant))}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => props.onSelect(selectedDate)} />
    </Sheet>
  );
}

export const DeviceDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: "center" },
});
