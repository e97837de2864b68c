import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CardSegment } from "@/components/rows/CardSegment";
import { layoutStyles } from "@/components/screens/layoutStyles";
import type { DayOff } from "@/modules/schoolYears/model/dayOff";
import { spacing } from "@/theme/tokens";

import type { SchoolYearDetail } from "../model/schoolYearDetail";
import { DayOffRow } from "./DayOffRow";

interface DayOffListProps {
  detail: SchoolYearDetail;
  onEdit: (dayOffId: string) => void;
  onDelete: (dayOff: DayOff) => void;
}

export function DayOffList({ detail, onEdit, onDelete }: DayOffListProps): ReactElement {
  const { schoolYear, daysOff, students } = detail;

  return (
    <FlashList
      data={daysOff}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: dayOff, index }) => (
        <View style={layoutStyles.column}>
          <CardSegment isFirst={index === 0} isLast={index === daysOff.length - 1}>
            <DayOffRow
              dayOff={dayOff}
              schoolYear={schoolYear}
              studentName={students.find(({ id }) => id === dayOff.studentId)?.name}
              onEdit={() => onEdit(dayOff.id)}
              onDelete={() => onDelete(dayOff)}
            />
          </CardSegment>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
