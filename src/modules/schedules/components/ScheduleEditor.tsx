import { type ReactElement, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DeferredContent } from "@/components/content/DeferredContent";
import { Notice } from "@/components/feedback/Notice";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { layoutStyles } from "@/components/screens/layoutStyles";
import type { Weekday } from "@/lib/weekday";
import { spacing } from "@/theme/tokens";

import { isScheduleEmpty, type ScheduleDay, type WeeklySchedule } from "../model/weeklySchedule";
import { CopyWeekSheet } from "./CopyWeekSheet";
import { DayCard } from "./DayCard";

/** Enough scheduled days to fill a phone's screen. The others render after the first frame. */
const FIRST_FRAME_DAY_COUNT = 3;

interface ScheduleEditorProps {
  schedule: WeeklySchedule;
  /** Highlighted, and scrolled into view on its first layout. */
  initialWeekday: Weekday | undefined;
}

/**
 * Seven draggable lists in gesture-handler's ScrollView, which yields to their pan gestures. The
 * Nestable components of react-native-draggable-flatlist do not work on React Native 0.86.
 */
export function ScheduleEditor({ schedule, initialWeekday }: ScheduleEditorProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const isEmpty = isScheduleEmpty(schedule);
  // Scrolling to initialWeekday needs the full content height at once.
  const canDefer = initialWeekday === undefined && !isEmpty;

  function scrollToInitialDay({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: layout.y - spacing.xs, animated: false });
  }

  function renderDay(day: ScheduleDay, index: number): ReactElement {
    const isInitialDay = day.weekday === initialWeekday;
    return (
      <DeferredContent key={day.weekday} isDeferred={canDefer && index >= FIRST_FRAME_DAY_COUNT}>
        <View onLayout={isInitialDay ? scrollToInitialDay : undefined}>
          <DayCard schedule={schedule} day={day} isHighlighted={isInitialDay} />
        </View>
      </DeferredContent>
    );
  }

  const copyWeekRow = schedule.copySources.length > 0 && (
    <RowGroup>
      <Row
        icon="copy"
        title="Copy another student's week"
        onPress={() => setIsCopySheetOpen(true)}
      />
    </RowGroup>
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[
        layoutStyles.column,
        styles.content,
        { paddingBottom: insets.bottom + spacing.xl },
      ]}
    >
      {isEmpty && (
        <Notice icon="calendar" message="Plan the week, then log each day in two taps." />
      )}
      {isEmpty && copyWeekRow}
      {schedule.days.map(renderDay)}
      {!isEmpty && <DeferredContent isDeferred={canDefer}>{copyWeekRow}</DeferredContent>}
      {isCopySheetOpen && (
        <CopyWeekSheet schedule={schedule} onClose={() => setIsCopySheetOpen(false)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
