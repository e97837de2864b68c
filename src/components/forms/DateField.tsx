import { type ReactElement, useState } from "react";

import { formatDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";
import { useServices } from "@/services/ServicesContext";
import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon } from "../content/Icon";
import { Text } from "../content/Text";
import { Touchable } from "../controls/Touchable";
import { Field, type FieldProps } from "./Field";

interface DateFieldProps extends FieldProps {
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const styles = useStyles();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: LocalDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        role="button"
        label={`${fieldProps.label}, ${formatDate(value)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Icon name="calendar-outline" size="small" />
        <Text variant="bodyMedium" style={styles.value}>
          {formatDate(value)}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
  },
  value: { flexShrink: 1 },
}));
