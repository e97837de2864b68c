import { type ReactElement, useState } from "react";

import { Notice } from "@/components/feedback/Notice";
import { Sheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatDuration } from "@/lib/duration";
import { getSaveErrorMessage } from "@/lib/errors";
import { formatCount } from "@/lib/numberFormat";
import { StudentAvatar } from "@/modules/students/components/StudentAvatar";
import type { Student } from "@/modules/students/model/student";

import { copyScheduleWeek } from "../data/scheduleRepository";
import { useScheduleChange } from "../hooks/useScheduleChange";
import { isScheduleEmpty, type WeeklySchedule } from "../model/weeklySchedule";
import { CopyModeDialog } from "./CopyModeDialog";

const TOAST_MESSAGE = "Week copied";

interface CopyWeekSheetProps {
  schedule: WeeklySchedule;
  onClose: () => void;
}

export function CopyWeekSheet({ schedule, onClose }: CopyWeekSheetProps): ReactElement {
  const targetStudentId = schedule.student.id;
  const [sourceStudent, setSourceStudent] = useState<Student | null>(null);
  const copying = useScheduleChange(copyScheduleWeek, TOAST_MESSAGE, onClose);

  /** Skips the dialog for an empty schedule, where both modes have the same result. */
  function selectSource(student: Student): void {
    if (isScheduleEmpty(schedule)) {
      copying.run({ sourceStudentId: student.id, targetStudentId, mode: "replace" });
    } else {
      setSourceStudent(student);
    }
  }

  return (
    <>
      <Sheet title="Copy week from…" onClose={onClose}>
        {copying.status === "error" && (
          <Notice tone="danger" message={getSaveErrorMessage(copying.error)} />
        )}
        <RowGroup>
          {schedule.copySources.map(({ student, dayCount, totalMinutes }) => (
            <Row
              key={student.id}
              title={student.name}
              subtitle={`${formatCount(dayCount, "day")} · ${formatDuration(totalMinutes)} a week`}
              leading={<StudentAvatar student={student} />}
              onPress={() => selectSource(student)}
            />
          ))}
        </RowGroup>
      </Sheet>
      {sourceStudent && (
        <CopyModeDialog
          sourceName={sourceStudent.name}
          targetName={`${schedule.student.name}'s schedule`}
          toastMessage={TOAST_MESSAGE}
          copyItems={(transaction, mode) =>
            copyScheduleWeek(transaction, {
              sourceStudentId: sourceStudent.id,
              targetStudentId,
              mode,
            })
          }
          onCopied={onClose}
          onCancel={() => setSourceStudent(null)}
        />
      )}
    </>
  );
}
