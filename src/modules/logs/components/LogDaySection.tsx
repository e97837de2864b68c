import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SectionHeader } from "@/components/content/SectionHeader";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatDuration } from "@/lib/duration";
import { type Weekday, WEEKDAY_NAMES } from "@/lib/weekday";
import { spacing } from "@/theme/tokens";

import type { StudentDay } from "../model/logDay";
import { type EntryEdit, sumCheckedMinutes } from "../model/logDayEdits";
import { LogDayRow } from "./LogDayRow";

interface LogDaySectionProps {
  studentDay: StudentDay;
  weekday: Weekday;
  isOnlyStudent: boolean;
  onEdit: (itemIds: readonly string[], edit: EntryEdit) => void;
}

export function LogDaySection({
  studentDay,
  weekday,
  isOnlyStudent,
  onEdit,
}: LogDaySectionProps): ReactElement {
  const { student, dayOff, entries } = studentDay;
  const checkedMinutes = sumCheckedMinutes(entries);
  const emptyTitle = `No schedule for ${WEEKDAY_NAMES[weekday]}`;

  function openSchedule(): void {
    router.navigate({
      pathname: "/students/[studentId]/schedule",
      params: { studentId: student.id, weekday },
    });
  }

  if (isOnlyStudent && entries.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={emptyTitle}
        message={`Add ${student.name}'s subjects for this day once, then log them all in one tap.`}
        action={{ label: "Edit schedule", onPress: openSchedule }}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={student.name}
        detail={checkedMinutes > 0 ? formatDuration(checkedMinutes) : undefined}
        trailing={!isOnlyStudent && <SkipButton studentDay={studentDay} onEdit={onEdit} />}
      />
      {dayOff && (
        <Notice
          tone="neutral"
          icon="sunny"
          message={dayOff.name ? `Day off: ${dayOff.name}` : "Day off"}
        />
      )}
      {entries.length > 0 ? (
        <RowGroup>
          {entries.map((entry) => (
            <LogDayRow key={entry.itemId} entry={entry} onEdit={onEdit} />
          ))}
        </RowGroup>
      ) : (
        <RowGroup>
          <Row icon="calendar" title={emptyTitle} subtitle="Edit schedule" onPress={openSchedule} />
        </RowGroup>
      )}
    </>
  );
}

/** Unchecks all of a student's entries, or checks those that are not already logged. */
function SkipButton({
  studentDay: { student, entries },
  onEdit,
}: Pick<LogDaySectionProps, "studentDay" | "onEdit">): ReactElement | null {
  const isSkipped = entries.every(({ isChecked }) => !isChecked);
  const itemIds = entries
    .filter((entry) => (isSkipped ? !entry.isAlreadyLogged : entry.isChecked))
    .map(({ itemId }) => itemId);
  if (itemIds.length === 0) return null;

  const label = isSkipped ? "Include" : "Skip";
  return (
    <Button
      label={label}
      accessibleName={`${label} ${student.name}`}
      variant="text"
      style={styles.skipButton}
      onPress={() => onEdit(itemIds, { isChecked: isSkipped })}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the header as high as one without the button's touch target.
  skipButton: { marginVertical: -spacing.md, paddingHorizontal: spacing.xs },
});
