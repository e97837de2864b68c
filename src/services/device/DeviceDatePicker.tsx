import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { toLocalDate } from "@/lib/localDate";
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

function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toPickerInstants(props),
      mode: "date",
      onValueChange: (_, instant) => props.onSelect(toLocalDate(instant)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(props.value);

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
