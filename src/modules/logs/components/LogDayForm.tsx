import { router } from "expo-router";
import type { ReactElement } from "react";

import { DeferredContent } from "@/components/content/DeferredContent";
import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { FormScreen } from "@/components/screens/FormScreen";
import { formatDuration } from "@/lib/duration";
import type { LocalDate } from "@/lib/localDate";
import { formatCount } from "@/lib/numberFormat";
import { getWeekday } from "@/lib/weekday";

import { useLogDayForm } from "../hooks/useLogDayForm";
import { OUTSIDE_YEARS_HINT } from "../model/logDate";
import type { LogDay, LogDayEntry } from "../model/logDay";
import { sumCheckedMinutes } from "../model/logDayEdits";
import { LogDaySection } from "./LogDaySection";
import { LogDayStepper } from "./LogDayStepper";

/** Enough sections to fill a phone's screen. */
const FIRST_FRAME_SECTION_COUNT = 2;

interface LogDayFormProps {
  title: string;
  logDay: LogDay;
  /** Undefined when the form is for everyone. */
  studentId: string | undefined;
  onChangeDate: (date: LocalDate) => void;
}

export function LogDayForm({
  title,
  logDay,
  studentId,
  onChangeDate,
}: LogDayFormProps): ReactElement {
  const { date, isInSchoolYear } = logDay;
  const { studentDays, entries, status, editEntries, discardEdits } = useLogDayForm(logDay);
  const isComplete = entries.every((entry) => entry.isAlreadyLogged && !entry.isChecked);

  function changeDate(nextDate: LocalDate): void {
    discardEdits();
    onChangeDate(nextDate);
  }

  function openLogActivity(): void {
    router.replace({ pathname: "/logs/new", params: { studentId, date } });
  }

  return (
    <FormScreen
      {...status}
      title={title}
      submitLabel="Log all"
      isSubmitDisabled={entries.every(({ isChecked }) => !isChecked)}
      footerSummary={
        !isComplete && (
          <Text variant="secondary" isCentered>
            {buildSummary(entries)}
          </Text>
        )
      }
      secondaryAction={
        isComplete && <Button label="Log something else" variant="text" onPress={openLogActivity} />
      }
    >
      <LogDayStepper
        date={date}
        hasUnsavedChanges={status.hasUnsavedChanges}
        onChange={changeDate}
      />
      {!isInSchoolYear && <Notice tone="warning" message={OUTSIDE_YEARS_HINT} />}
      {studentDays.map((studentDay, index) => (
        <DeferredContent
          key={studentDay.student.id}
          isDeferred={index >= FIRST_FRAME_SECTION_COUNT}
        >
          <LogDaySection
            studentDay={studentDay}
            weekday={getWeekday(date)}
            isOnlyStudent={studentDays.length === 1}
            onEdit={editEntries}
          />
        </DeferredContent>
      ))}
    </FormScreen>
  );
}

function buildSummary(entries: readonly LogDayEntry[]): string {
  const checkedCount = entries.filter(({ isChecked }) => isChecked).length;
  if (checkedCount === 0) return "Check the activities to log.";
  return `${formatCount(checkedCount, "activity", "activities")} · ${formatDuration(sumCheckedMinutes(entries))}`;
}
