import type { Dispatch, ReactElement, SetStateAction } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Text } from "@/components/content/Text";
import { CardSegment } from "@/components/rows/CardSegment";
import { ChoiceRow } from "@/components/rows/ChoiceRow";
import { layoutStyles } from "@/components/screens/layoutStyles";
import { useToday } from "@/hooks/TodayProvider";
import { sumBy, toggleItem } from "@/lib/collections";
import { formatDuration } from "@/lib/duration";
import type { LocalDate } from "@/lib/localDate";
import { formatCount } from "@/lib/numberFormat";
import type { Student } from "@/modules/students/model/student";
import { spacing } from "@/theme/tokens";

import type { Backfill, BackfillDay } from "../model/backfill";
import { formatDateTitle } from "../model/formatDateTitle";

/** Enough days to fill a phone's screen beneath the filters. */
const FIRST_FRAME_DAY_COUNT = 8;
/** Every rendered row adds to the cost of Select all. */
const RENDERED_SCREEN_COUNT = 5;

interface BackfillListProps {
  backfill: Backfill;
  selectedDates: readonly LocalDate[];
  header: ReactElement | null;
  emptyState: ReactElement;
  onChangeSelection: Dispatch<SetStateAction<LocalDate[]>>;
}

/** The unlogged days as one card of checkboxes, headed by Select all. */
export function BackfillList({
  backfill: { days, students },
  selectedDates,
  header,
  emptyState,
  onChangeSelection,
}: BackfillListProps): ReactElement {
  function toggleDate(date: LocalDate): void {
    onChangeSelection((dates) => toggleItem(dates, date));
  }

  return (
    <FlatList
      data={days}
      keyExtractor={({ date }) => date}
      initialNumToRender={FIRST_FRAME_DAY_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <View style={layoutStyles.column}>
          {header}
          {days.length > 0 && (
            <SelectAllRow
              days={days}
              selectedDates={selectedDates}
              onChangeSelection={onChangeSelection}
            />
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <DayRow
          day={item}
          students={students}
          isChecked={selectedDates.includes(item.date)}
          isLast={index === days.length - 1}
          onToggle={toggleDate}
        />
      )}
    />
  );
}

interface SelectAllRowProps extends Pick<BackfillListProps, "selectedDates" | "onChangeSelection"> {
  days: readonly BackfillDay[];
}

function SelectAllRow({ days, selectedDates, onChangeSelection }: SelectAllRowProps): ReactElement {
  const selectedDays = days.filter(({ date }) => selectedDates.includes(date));
  const selectedDuration = formatDuration(sumBy(selectedDays, (day) => day.scheduledMinutes));
  const dayCountText = formatCount(days.length, "day");
  const isChecked = selectedDays.length === days.length;

  return (
    <>
      <Text variant="secondary" style={styles.instructions}>
        Pick days to log as scheduled or mark as off.
      </Text>
      <CardSegment isFirst isLast={false}>
        <ChoiceRow
          role="checkbox"
          title="Select all"
          titleColor="primary"
          subtitle={
            selectedDays.length === 0
              ? `${dayCountText} not logged`
              : `${selectedDays.length} of ${dayCountText} · ${selectedDuration}`
          }
          isChecked={isChecked}
          onPress={() => onChangeSelection(isChecked ? [] : days.map(({ date }) => date))}
        />
      </CardSegment>
    </>
  );
}

interface DayRowProps {
  day: BackfillDay;
  students: readonly Student[];
  isChecked: boolean;
  isLast: boolean;
  onToggle: (date: LocalDate) => void;
}

function DayRow({ day, students, isChecked, isLast, onToggle }: DayRowProps): ReactElement {
  const today = useToday();

  return (
    <View style={layoutStyles.column}>
      <CardSegment isFirst={false} isLast={isLast}>
        <ChoiceRow
          role="checkbox"
          title={formatDateTitle(day.date, today)}
          subtitle={`${formatStudentNames(day, students)} · ${formatDuration(day.scheduledMinutes)}`}
          isChecked={isChecked}
          onPress={() => onToggle(day.date)}
        />
      </CardSegment>
    </View>
  );
}

function formatStudentNames({ studentIds }: BackfillDay, students: readonly Student[]): string {
  const names = students.filter(({ id }) => studentIds.includes(id)).map(({ name }) => name);
  return names.length > 1 && names.length === students.length ? "Everyone" : names.join(", ");
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  instructions: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
