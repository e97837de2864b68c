import { type ReactElement, useState } from "react";

import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { DateField } from "@/components/forms/DateField";
import { Sheet } from "@/components/overlays/Sheet";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { formatDate } from "@/lib/dateFormat";
import { getSaveErrorMessage } from "@/lib/errors";
import { addDays, type LocalDate } from "@/lib/localDate";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import { deleteQuarters, saveQuarters } from "../data/quarterRepository";
import { listBoundaryDates, type Quarter } from "../model/quarter";

interface QuarterDatesSheetProps {
  schoolYear: SchoolYear;
  quarters: readonly Quarter[];
  isEdited: boolean;
  onClose: () => void;
}

/** Null restores four equal quarters. */
type BoundaryDates = LocalDate[] | null;

/** Saves each date as it is picked, so closing the sheet discards nothing. */
export function QuarterDatesSheet({
  schoolYear,
  quarters,
  isEdited,
  onClose,
}: QuarterDatesSheetProps): ReactElement {
  const [submittedDates, setSubmittedDates] = useState<BoundaryDates>(null);
  const write = useDatabaseWrite((transaction, boundaryDates: BoundaryDates) =>
    boundaryDates
      ? saveQuarters(transaction, schoolYear, boundaryDates)
      : deleteQuarters(transaction, schoolYear.id),
  );

  function submitDates(boundaryDates: BoundaryDates): void {
    setSubmittedDates(boundaryDates);
    write.run(boundaryDates);
  }

  function changeEndDate(quarterIndex: number, endDate: LocalDate): void {
    submitDates(
      listBoundaryDates(quarters).map((date, index) => (index === quarterIndex ? endDate : date)),
    );
  }

  return (
    <Sheet title="Quarter dates" onClose={onClose}>
      <Text color="secondaryText">
        {`Each quarter starts the day after the one before. Quarter 4 ends with the school year, on ${formatDate(schoolYear.endDate)}.`}
      </Text>
      {quarters.map(({ quarterNumber, startDate, endDate }, index) => {
        const nextQuarter = quarters[index + 1];
        if (!nextQuarter) return null;
        return (
          <DateField
            key={quarterNumber}
            label={`Quarter ${quarterNumber} ends`}
            value={endDate}
            minimumDate={startDate}
            maximumDate={addDays(nextQuarter.endDate, -1)}
            onChange={(date) => changeEndDate(index, date)}
          />
        );
      })}
      {write.status === "error" && (
        <Notice
          tone="danger"
          message={getSaveErrorMessage(write.error)}
          action={{ label: "Try again", onPress: () => write.run(submittedDates) }}
        />
      )}
      <Button label="Done" onPress={onClose} />
      {isEdited && (
        <Button label="Use four equal quarters" variant="text" onPress={() => submitDates(null)} />
      )}
    </Sheet>
  );
}
