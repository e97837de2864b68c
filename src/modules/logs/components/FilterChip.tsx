import type { ReactElement } from "react";

import { Chip } from "@/components/controls/Chip";

interface FilterChipProps {
  filterName: string;
  /** Replaces filterName as the label while the filter is set. */
  valueText: string | undefined;
  isStretched: boolean;
  onPress: () => void;
}

export function FilterChip({ filterName, valueText, ...chipProps }: FilterChipProps): ReactElement {
  return (
    <Chip
      role="button"
      label={valueText ?? filterName}
      accessibleName={valueText ? `${filterName}: ${valueText}` : filterName}
      trailingIcon="chevron-down"
      isSelected={valueText !== undefined}
      {...chipProps}
    />
  );
}
