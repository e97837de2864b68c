import { type ReactElement, useState } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/rows/Row";
import { formatDuration } from "@/lib/duration";
import { MinimumDayForm } from "@/modules/goals/components/MinimumDayForm";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

const TITLE = "School day minimum";

export function MinimumDayRow({ schoolYear }: { schoolYear: SchoolYear }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { minimumDayMinutes } = schoolYear;

  return (
    <>
      <Row
        icon="time"
        title={TITLE}
        subtitle={
          minimumDayMinutes === null
            ? "Any day with a log counts"
            : `Days with ${formatDuration(minimumDayMinutes)} or more count`
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
          <MinimumDayForm schoolYear={schoolYear} onSaved={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
