import { type ReactElement, useState } from "react";

import { SectionHeader } from "@/components/content/SectionHeader";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { DateRangeField } from "@/components/forms/DateRangeField";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetFooter } from "@/components/overlays/SheetBody";
import { useToday } from "@/hooks/TodayProvider";
import { DATE_ORDER_ERROR_MESSAGE, isRangeOrdered } from "@/lib/dateOrder";
import type { DateRange } from "@/lib/localDate";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import { listDatePresets } from "../model/historyFilters";

interface DateFilterSheetProps {
  dateRange: DateRange | null;
  schoolYears: readonly SchoolYear[];
  onSelect: (dateRange: DateRange | null) => void;
  onClose: () => void;
}

/** A preset applies at once. A custom range applies with its button. */
export function DateFilterSheet({
  dateRange,
  schoolYears,
  onSelect,
  onClose,
}: DateFilterSheetProps): ReactElement {
  const today = useToday();
  const weekStart = usePreference("weekStart");
  const [customRange, setCustomRange] = useState(dateRange ?? { startDate: today, endDate: today });
  const isOrderValid = isRangeOrdered(customRange);

  return (
    <Sheet title="Dates" onClose={onClose}>
      <ChipGroup>
        <Chip
          role="radio"
          label="All dates"
          isSelected={dateRange === null}
          onPress={() => onSelect(null)}
        />
        {listDatePresets(today, weekStart, schoolYears).map(({ id, name, range }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={
              range.startDate === dateRange?.startDate && range.endDate === dateRange.endDate
            }
            onPress={() => onSelect(range)}
          />
        ))}
      </ChipGroup>
      <SectionHeader title="Or pick your own" />
      <DateRangeField
        value={customRange}
        errorMessage={isOrderValid ? undefined : DATE_ORDER_ERROR_MESSAGE}
        onChange={setCustomRange}
      />
      <SheetFooter>
        <Button
          label="Show these dates"
          isDisabled={!isOrderValid}
          onPress={() => onSelect(customRange)}
        />
      </SheetFooter>
    </Sheet>
  );
}
