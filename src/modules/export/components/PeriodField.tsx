import type { ReactElement } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { DateRangeField } from "@/components/forms/DateRangeField";
import { Field } from "@/components/forms/Field";
import { DATE_ORDER_ERROR_MESSAGE, isRangeOrdered } from "@/lib/dateOrder";
import type { DateRange } from "@/lib/localDate";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import type { PeriodChoice } from "../model/exportPeriod";

interface PeriodFieldProps {
  schoolYears: readonly SchoolYear[];
  choice: PeriodChoice;
  /** The dates that choice resolves to. A custom range starts from them. */
  range: DateRange;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodField({
  schoolYears,
  choice,
  range,
  onChange,
}: PeriodFieldProps): ReactElement {
  return (
    <>
      <Field label="Dates">
        <ChipGroup>
          {schoolYears.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={choice.kind === "schoolYear" && choice.schoolYearId === id}
              onPress={() =>
                onChange({ kind: "schoolYear", schoolYearId: id, quarterNumber: null })
              }
            />
          ))}
          <Chip
            role="radio"
            label="All dates"
            isSelected={choice.kind === "allDates"}
            onPress={() => onChange({ kind: "allDates" })}
          />
          <Chip
            role="radio"
            label="Custom range"
            isSelected={choice.kind === "customRange"}
            onPress={() => onChange({ kind: "customRange", range })}
          />
        </ChipGroup>
      </Field>
      {choice.kind === "customRange" && (
        <DateRangeField
          value={range}
          errorMessage={isRangeOrdered(range) ? undefined : DATE_ORDER_ERROR_MESSAGE}
          onChange={(customRange) => onChange({ kind: "customRange", range: customRange })}
        />
      )}
    </>
  );
}
