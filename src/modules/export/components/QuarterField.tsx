import { type ReactElement, useState } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field } from "@/components/forms/Field";
import { Sheet } from "@/components/overlays/Sheet";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import type { PeriodChoice } from "../model/exportPeriod";
import { listQuarters, type Quarter } from "../model/quarter";
import { QuarterDatesForm } from "./QuarterDatesForm";

interface QuarterFieldProps {
  schoolYear: SchoolYear;
  storedQuarters: readonly Quarter[];
  /** Null is the whole year. */
  quarterNumber: number | null;
  onChange: (choice: PeriodChoice) => void;
}

export function QuarterField({
  schoolYear,
  storedQuarters,
  quarterNumber,
  onChange,
}: QuarterFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const quarters = listQuarters(schoolYear, storedQuarters);

  function selectQuarter(selectedNumber: number | null): void {
    onChange({ kind: "schoolYear", schoolYearId: schoolYear.id, quarterNumber: selectedNumber });
  }

  return (
    <Field label="Part of the year">
      <ChipGroup>
        <Chip
          role="radio"
          label="Whole year"
          isSelected={quarterNumber === null}
          onPress={() => selectQuarter(null)}
        />
        {quarters.map((quarter) => (
          <Chip
            key={quarter.quarterNumber}
            role="radio"
            label={`Q${quarter.quarterNumber}`}
            accessibleName={`Quarter ${quarter.quarterNumber}`}
            isSelected={quarter.quarterNumber === quarterNumber}
            onPress={() => selectQuarter(quarter.quarterNumber)}
          />
        ))}
        {quarterNumber !== null && (
          <Chip
            role="button"
            label="Edit quarters"
            icon="calendar-outline"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ChipGroup>
      {isSheetOpen && (
        <Sheet title="Quarter dates" onClose={() => setIsSheetOpen(false)}>
          <QuarterDatesForm
            schoolYear={schoolYear}
            quarters={quarters}
            onSaved={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </Field>
  );
}
