import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Row } from "@/components/rows/Row";
import { layoutStyles } from "@/components/screens/layoutStyles";
import type { DateRange } from "@/lib/localDate";
import { formatWrappingRange } from "@/lib/wrapping";
import type { DayOff } from "@/modules/schoolYears/model/dayOff";
import { spacing } from "@/theme/tokens";

import { summarizeDayOffLength } from "../model/summaries";

interface DayOffRowProps {
  dayOff: DayOff;
  schoolYear: DateRange;
  /** Omitted for a day off that applies to all students. */
  studentName?: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function DayOffRow({
  dayOff,
  schoolYear,
  studentName = "Everyone",
  onEdit,
  onDelete,
}: DayOffRowProps): ReactElement {
  const dateText = formatWrappingRange(dayOff);
  const title = dayOff.name ?? dateText;
  const summary = `${studentName} · ${summarizeDayOffLength(dayOff, schoolYear)}`;

  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <Row
          icon={dayOff.studentId === null ? "sunny" : "person"}
          title={title}
          subtitle={dayOff.name === null ? summary : `${dateText}\n${summary}`}
          trailing={null}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={`Delete ${title} for ${studentName}`}
        variant="plain"
        color="secondaryText"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
});
