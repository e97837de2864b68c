import { type ReactElement, useRef } from "react";

import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/overlays/Sheet";
import type { DatePickerProps } from "@/services/services";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing, typography } from "@/theme/tokens";

/** The browser's date input in a sheet. */
export function PreviewDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function submitDate(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Date picker"
        required
        defaultValue={value}
        min={minimumDate ?? "1900-01-01"}
        max={maximumDate ?? "2100-12-31"}
        style={{
          colorScheme,
          padding: spacing.md,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.control,
          background: colors.surface,
          color: colors.text,
          font: `${typography.section.fontSize}px ${typography.bodyMedium.fontFamily}`,
        }}
      />
      <Button label="Done" onPress={submitDate} />
    </Sheet>
  );
}
