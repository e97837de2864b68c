import { type ReactElement, useState } from "react";

import { Notice } from "@/components/feedback/Notice";
import { showToast } from "@/components/feedback/toast";
import { Sheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { formatDuration } from "@/lib/duration";
import { getSaveErrorMessage } from "@/lib/errors";
import { formatCount } from "@/lib/numberFormat";
import { StudentAvatar } from "@/modules/students/components/StudentAvatar";

import { copyScheduleWeek } from "../data/scheduleRepository";
import { isScheduleEmpty, type WeeklySchedule } from "../model/weeklySchedule";
import { CopyModeDialog } from "./CopyModeDialog";

interface CopyWeekSheetProps {
  schedule: WeeklySchedule;
  onClose: () => void;
}

export function CopyWeekSheet({ schedule, onClose }: CopyWeekSheetProps): ReactElement {
  const targetStudentId = schedule.student.id;
  const [sourceStudentId, setSourceStudentId] = useState<string | null>(null);
  const copying = useDatabaseWrite(copyScheduleWeek, {
    onSuccess() {
      onClose();
      showToast("Week copied");
    },
  });

  /** Skips the dialog for an empty schedule, where both modes have the same result. */
  function selectSource(studentId: string): void {
    if (isScheduleEmpty(schedule)) {
      copying.run({ sourceStudentId: studentId, targetStudentId, mode: "replace" });
    } else {
      setSourceStudentId(studentId);
    }
  }

  function closeDialog(): void {
    setSourceStudentId(null);
    copying.reset();
  }

  return (
    <>
      <Sheet title="Copy week from…" onClose={onClose}>
        {copying.status === "error" && sourceStudentId === null && (
          <Notice tone="danger" message={getSaveErrorMessage(copying.error)} />
        )}
        <RowGroup>
          {schedule.copySources.map(({ student, dayCount, totalMinutes }) => (
            <Row
              key={student.id}
              title={student.name}
              subtitle={`${formatCount(dayCount, "day")} · ${formatDuration(totalMinutes)} a week`}
              leading={<StudentAvatar student={student} />}
              onPress={() => selectSource(student.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
      {sourceStudentId !== null && (
        <CopyModeDialog
          targetName={`${schedule.student.name}'s schedule`}
          copyState={copying}
          onSelect={(mode) => copying.run({ sourceStudentId, targetStudentId, mode })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
