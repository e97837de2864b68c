import type { ReactElement } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { Sheet } from "@/components/overlays/Sheet";
import { getSaveErrorMessage } from "@/lib/errors";
import { WEEKDAY_NAMES } from "@/lib/weekday";
import type { Subject } from "@/modules/subjects/model/subject";

import { deleteScheduleItem, updateScheduleItem } from "../data/scheduleRepository";
import type { EntryOrder } from "../hooks/useEntryOrder";
import { useScheduleChange } from "../hooks/useScheduleChange";
import type { ScheduleEntry } from "../model/weeklySchedule";
import { EntryForm } from "./EntryForm";
import { OrderField } from "./OrderField";

interface EditEntrySheetProps {
  entry: ScheduleEntry;
  subjects: readonly Subject[];
  order: EntryOrder;
  onClose: () => void;
}

export function EditEntrySheet({
  entry,
  subjects,
  order,
  onClose,
}: EditEntrySheetProps): ReactElement {
  const weekdayName = WEEKDAY_NAMES[entry.weekday];
  const deletion = useScheduleChange(
    deleteScheduleItem,
    `${entry.subject.name} removed from ${weekdayName}`,
    onClose,
  );

  return (
    <Sheet title={`${entry.subject.name} on ${weekdayName}`} onClose={onClose}>
      {entry.subject.isArchived && (
        <Notice
          tone="neutral"
          icon="archive"
          message="This subject is archived, so it's skipped when you log the day."
        />
      )}
      {order.entries.length > 1 && <OrderField entryId={entry.id} order={order} />}
      <EntryForm
        weekday={entry.weekday}
        entry={entry}
        subjects={subjects}
        save={(transaction, input) => updateScheduleItem(transaction, entry.id, input)}
        onSaved={onClose}
      />
      {deletion.status === "error" && (
        <Notice tone="danger" message={getSaveErrorMessage(deletion.error)} />
      )}
      <Button
        label={`Remove from ${weekdayName}`}
        variant="dangerText"
        isBusy={deletion.status === "pending"}
        isSpinnerDelayed
        onPress={() => deletion.run(entry.id)}
      />
    </Sheet>
  );
}
