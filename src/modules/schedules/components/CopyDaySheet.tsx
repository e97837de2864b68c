import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetFooter } from "@/components/overlays/SheetBody";
import { ChoiceRow } from "@/components/rows/ChoiceRow";
import { RowGroup } from "@/components/rows/RowGroup";
import { toggleItem } from "@/lib/collections";
import { MONDAY_TO_FRIDAY, type Weekday, WEEKDAY_NAMES } from "@/lib/weekday";

import { copyScheduleDay } from "../data/scheduleRepository";
import { formatWeekdayList } from "../model/scheduleCopy";
import { formatDayTotal, type WeeklySchedule } from "../model/weeklySchedule";
import { CopyModeDialog } from "./CopyModeDialog";

interface CopyDaySheetProps {
  schedule: WeeklySchedule;
  sourceWeekday: Weekday;
  onClose: () => void;
}

export function CopyDaySheet({
  schedule: { student, days },
  sourceWeekday,
  onClose,
}: CopyDaySheetProps): ReactElement {
  const [targetWeekdays, setTargetWeekdays] = useState<Weekday[]>([]);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const targetName = formatWeekdayList(targetWeekdays);

  const otherDays = days.filter(({ weekday }) => weekday !== sourceWeekday);
  const shortcutWeekdays = MONDAY_TO_FRIDAY.filter((weekday) => weekday !== sourceWeekday);
  const isShortcutSelected = shortcutWeekdays.every((weekday) => targetWeekdays.includes(weekday));

  function toggleShortcut(): void {
    const weekendTargets = targetWeekdays.filter((weekday) => !shortcutWeekdays.includes(weekday));
    setTargetWeekdays(
      isShortcutSelected ? weekendTargets : [...shortcutWeekdays, ...weekendTargets],
    );
  }

  return (
    <>
      <Sheet title={`Copy ${WEEKDAY_NAMES[sourceWeekday]} to…`} onClose={onClose}>
        <ChipGroup>
          <Chip
            role="checkbox"
            label="Weekdays"
            isSelected={isShortcutSelected}
            onPress={toggleShortcut}
          />
        </ChipGroup>
        <RowGroup>
          {otherDays.map((day) => (
            <ChoiceRow
              key={day.weekday}
              role="checkbox"
              title={WEEKDAY_NAMES[day.weekday]}
              subtitle={formatDayTotal(day)}
              isChecked={targetWeekdays.includes(day.weekday)}
              onPress={() => setTargetWeekdays(toggleItem(targetWeekdays, day.weekday))}
            />
          ))}
        </RowGroup>
        <SheetFooter>
          <Button
            label="Copy"
            isDisabled={targetWeekdays.length === 0}
            onPress={() => setIsDialogOpen(true)}
          />
        </SheetFooter>
      </Sheet>
      {isDialogOpen && (
        <CopyModeDialog
          sourceName={WEEKDAY_NAMES[sourceWeekday]}
          targetName={targetName}
          toastMessage={`Copied to ${targetName}`}
          copyItems={(transaction, mode) =>
            copyScheduleDay(transaction, {
              studentId: student.id,
              sourceWeekday,
              targetWeekdays,
              mode,
            })
          }
          onCopied={onClose}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
