import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "@/components/content/SectionHeader";
import { Touchable } from "@/components/controls/Touchable";
import { CheckMark } from "@/components/rows/CheckMark";
import { layoutStyles } from "@/components/screens/layoutStyles";
import { useToday } from "@/hooks/TodayProvider";
import { formatLongDate, getRelativeDayName } from "@/lib/dateFormat";
import { formatDuration } from "@/lib/duration";
import { formatCount } from "@/lib/numberFormat";
import { sizes, spacing } from "@/theme/tokens";

import type { DateItem } from "../model/historyItem";

interface HistoryDateHeaderProps {
  item: DateItem;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (logIds: readonly string[]) => void;
}

/** A date and its total. In selection mode it is a checkbox for all the logs of that date. */
export function HistoryDateHeader({
  item: { date, totalMinutes, logIds },
  isSelecting,
  isSelected,
  onToggle,
}: HistoryDateHeaderProps): ReactElement {
  const today = useToday();
  const title = getRelativeDayName(date, today) ?? formatLongDate(date, today);
  const totalText = formatDuration(totalMinutes);
  const heading = (
    <View style={layoutStyles.fill}>
      <SectionHeader title={title} detail={totalText} />
    </View>
  );
  if (!isSelecting) return <View style={styles.header}>{heading}</View>;

  return (
    <Touchable
      role="checkbox"
      label={`${title}, ${totalText}, ${formatCount(logIds.length, "log")}`}
      aria-checked={isSelected}
      onPress={() => onToggle(logIds)}
      style={styles.header}
    >
      <View style={styles.checkMark}>
        <CheckMark isChecked={isSelected} />
      </View>
      {heading}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  // Aligns with the check marks of the rows beneath.
  checkMark: {
    width: sizes.tile,
    alignItems: "center",
    marginTop: spacing.xs,
    marginLeft: spacing.lg + sizes.hairline,
    marginRight: 10,
  },
});
