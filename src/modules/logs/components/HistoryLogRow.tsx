import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { InitialTile } from "@/components/content/InitialTile";
import { Touchable } from "@/components/controls/Touchable";
import { CardSegment } from "@/components/rows/CardSegment";
import { CheckMark } from "@/components/rows/CheckMark";
import { buildRowLabel, RowContent } from "@/components/rows/RowContent";
import { formatDuration } from "@/lib/duration";
import { sizes } from "@/theme/tokens";

import type { LogItem } from "../model/historyItem";

const EXPANDED_LINE_LIMIT = 4;

interface HistoryLogRowProps {
  item: LogItem;
  isNoteExpanded: boolean;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (logIds: readonly string[]) => void;
}

export function HistoryLogRow({
  item: { log, student, subject, isFirstOfDate, isLastOfDate },
  isNoteExpanded,
  isSelecting,
  isSelected,
  onToggle,
}: HistoryLogRowProps): ReactElement {
  const details = [student.name, log.isAway && "Away", log.note?.replace(/\s+/g, " ")];
  const rowText = {
    title: subject.displayName,
    subtitle: details.filter(Boolean).join(" · "),
    value: formatDuration(log.durationMinutes),
  };

  function toggleLog(): void {
    onToggle([log.id]);
  }

  function openLog(): void {
    router.navigate({ pathname: "/logs/[logId]", params: { logId: log.id } });
  }

  const leading = isSelecting ? (
    <View style={styles.checkMark}>
      <CheckMark isChecked={isSelected} />
    </View>
  ) : (
    <InitialTile name={subject.name} accentColor={subject.color} />
  );

  return (
    <CardSegment isFirst={isFirstOfDate} isLast={isLastOfDate}>
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        label={buildRowLabel(rowText)}
        aria-checked={isSelecting ? isSelected : undefined}
        onPress={isSelecting ? toggleLog : openLog}
        onLongPress={toggleLog}
      >
        <RowContent
          {...rowText}
          leading={leading}
          subtitleLineLimit={isNoteExpanded ? EXPANDED_LINE_LIMIT : 1}
        />
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  checkMark: { width: sizes.tile, alignItems: "center" },
});
