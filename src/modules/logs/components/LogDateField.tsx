import { type ReactElement, useState } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field, type FieldProps } from "@/components/forms/Field";
import { useToday } from "@/hooks/TodayProvider";
import { formatShortDate } from "@/lib/dateFormat";
import { addDays, type LocalDate } from "@/lib/localDate";
import { useServices } from "@/services/ServicesContext";

import { getMaximumLogDate } from "../model/activityLog";

interface LogDateFieldProps extends Omit<FieldProps, "label"> {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function LogDateField({ value, onChange, ...fieldProps }: LogDateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const yesterday = addDays(today, -1);
  const isOtherDate = value !== today && value !== yesterday;
  const dateText = formatShortDate(value, today);

  function selectDate(date: LocalDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Field label="Date" {...fieldProps}>
      <ChipGroup>
        <Chip
          role="radio"
          label="Today"
          isSelected={value === today}
          onPress={() => onChange(today)}
        />
        <Chip
          role="radio"
          label="Yesterday"
          isSelected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          role="button"
          icon="calendar-outline"
          label={isOtherDate ? dateText : "Pick a date"}
          accessibleName={isOtherDate ? `Pick a date, ${dateText}` : undefined}
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DatePicker
          title="Pick a date"
          value={value}
          maximumDate={getMaximumLogDate(today)}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
