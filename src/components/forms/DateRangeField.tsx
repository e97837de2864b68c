import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { DateRange } from "@/lib/localDate";
import { spacing } from "@/theme/tokens";

import { ErrorText } from "../feedback/ErrorText";
import { DateField } from "./DateField";

interface DateRangeFieldProps {
  value: DateRange;
  /** Limits both pickers. */
  bounds?: DateRange;
  errorMessage?: string;
  /** May receive endDate before startDate; the caller validates the order. */
  onChange: (range: DateRange) => void;
}

export function DateRangeField({
  value: { startDate, endDate },
  bounds,
  errorMessage,
  onChange,
}: DateRangeFieldProps): ReactElement {
  const limits = { minimumDate: bounds?.startDate, maximumDate: bounds?.endDate };

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.column}>
          <DateField
            {...limits}
            label="Start date"
            value={startDate}
            onChange={(date) => onChange({ startDate: date, endDate })}
          />
        </View>
        <View style={styles.column}>
          <DateField
            {...limits}
            label="End date"
            value={endDate}
            onChange={(date) => onChange({ startDate, endDate: date })}
          />
        </View>
      </View>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: "row", gap: spacing.sm },
  column: { flex: 1 },
});
