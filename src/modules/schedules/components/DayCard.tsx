import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/content/Card";
import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Sheet } from "@/components/overlays/Sheet";
import { WEEKDAY_NAMES } from "@/lib/weekday";
import { makeStyles } from "@/theme/makeStyles";
import { spacing } from "@/theme/tokens";

import { createScheduleItems } from "../data/scheduleRepository";
import { useEntryOrder } from "../hooks/useEntryOrder";
import {
  formatDayTotal,
  type ScheduleDay,
  type ScheduleEntry,
  type WeeklySchedule,
} from "../model/weeklySchedule";
import { CopyDaySheet } from "./CopyDaySheet";
import { EditEntrySheet } from "./EditEntrySheet";
import { EntryForm } from "./EntryForm";
import { EntryList } from "./EntryList";

interface DayCardProps {
  schedule: WeeklySchedule;
  day: ScheduleDay;
  isHighlighted: boolean;
}

export function DayCard({ schedule, day, isHighlighted }: DayCardProps): ReactElement {
  const styles = useStyles();
  const order = useEntryOrder(day.entries);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const [editedEntry, setEditedEntry] = useState<ScheduleEntry | null>(null);
  const weekdayName = WEEKDAY_NAMES[day.weekday];
  const hasEntries = day.entries.length > 0;

  return (
    <Card style={[styles.card, isHighlighted && styles.highlightedCard]}>
      <View style={styles.header}>
        <View style={styles.wrappingHeader}>
          <View>
            <Text role="heading" variant="section">
              {weekdayName}
            </Text>
            <Text variant="secondary">{formatDayTotal(day)}</Text>
          </View>
          {hasEntries && (
            <Button
              label="Copy day to…"
              accessibleName={`${weekdayName}, Copy day to…`}
              variant="text"
              style={styles.copyButton}
              onPress={() => setIsCopySheetOpen(true)}
            />
          )}
        </View>
        <IconButton
          icon="add"
          label={`Add to ${weekdayName}`}
          variant="tinted"
          onPress={() => setIsAddSheetOpen(true)}
        />
      </View>
      {hasEntries && <EntryList order={order} onEdit={setEditedEntry} />}

      {isAddSheetOpen && (
        <Sheet title="Add to Schedule" onClose={() => setIsAddSheetOpen(false)}>
          <EntryForm
            weekday={day.weekday}
            subjects={schedule.subjects}
            save={(transaction, input) =>
              createScheduleItems(transaction, schedule.student.id, input)
            }
            onSaved={() => setIsAddSheetOpen(false)}
          />
        </Sheet>
      )}
      {editedEntry && (
        <EditEntrySheet
          entry={editedEntry}
          subjects={schedule.subjects}
          order={order}
          onClose={() => setEditedEntry(null)}
        />
      )}
      {isCopySheetOpen && (
        <CopyDaySheet
          schedule={schedule}
          sourceWeekday={day.weekday}
          onClose={() => setIsCopySheetOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: 14 },
  highlightedCard: { borderColor: colors.primary },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    marginRight: -spacing.xs,
  },
  wrappingHeader: {
    flex: 1,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  copyButton: { paddingHorizontal: 0 },
}));
