import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ColorDot } from "@/components/content/ColorDot";
import { Text } from "@/components/content/Text";
import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { Sheet } from "@/components/overlays/Sheet";
import { CheckMark } from "@/components/rows/CheckMark";
import { buildRowLabel } from "@/components/rows/RowContent";
import { formatDuration } from "@/lib/duration";
import { makeStyles } from "@/theme/makeStyles";
import { iconSizes, radii, sizes, spacing } from "@/theme/tokens";

import { buildEntryHint, type LogDayEntry } from "../model/logDay";
import type { EntryEdit } from "../model/logDayEdits";
import { type EntryFormMode, LogDayEntryForm } from "./LogDayEntryForm";

interface LogDayRowProps {
  entry: LogDayEntry;
  onEdit: (itemIds: readonly string[], edit: EntryEdit) => void;
}

export function LogDayRow({ entry, onEdit }: LogDayRowProps): ReactElement {
  const styles = useStyles();
  const [sheetMode, setSheetMode] = useState<EntryFormMode | null>(null);
  const { itemId, subject, isChecked, note } = entry;
  const entryName = `${subject.displayName} for ${entry.student.name}`;
  const hint = buildEntryHint(entry);
  const durationText = formatDuration(entry.durationMinutes);

  function submitEdit(edit: EntryEdit): void {
    setSheetMode(null);
    onEdit([itemId], edit);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        label={buildRowLabel({ title: entryName, subtitle: hint })}
        aria-checked={isChecked}
        onPress={() => onEdit([itemId], { isChecked: !isChecked })}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isChecked} />
        <View style={styles.shrinkable}>
          <View style={styles.subject}>
            <ColorDot accentColor={subject.color} />
            <Text variant="bodyStrong" style={styles.shrinkable}>
              {subject.displayName}
            </Text>
          </View>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          icon={note ? "create" : "create-outline"}
          label={`${note ? "Edit" : "Add"} note, ${entryName}`}
          variant="plain"
          color={note ? "primary" : "secondaryText"}
          onPress={() => setSheetMode("note")}
        />
        <Touchable
          role="button"
          label={`Duration, ${entryName}, ${durationText}`}
          onPress={() => setSheetMode("duration")}
          style={styles.durationButton}
        >
          <Text variant="bodyMedium" isCentered style={styles.duration}>
            {durationText}
          </Text>
        </Touchable>
      </View>
      {note !== null && (
        <Text variant="secondary" numberOfLines={2} style={styles.note}>
          {note}
        </Text>
      )}
      {sheetMode && (
        <Sheet title={entryName} onClose={() => setSheetMode(null)}>
          <LogDayEntryForm entry={entry} mode={sheetMode} onSubmit={submitEdit} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The buttons wrap beneath a name that is too long, or too large, to share their line.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingHorizontal: 14,
    paddingVertical: (sizes.row - sizes.touchTarget) / 2,
  },
  checkbox: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
  subject: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  buttons: { flexDirection: "row" },
  durationButton: { minWidth: 76, justifyContent: "center" },
  duration: {
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderWidth: sizes.hairline,
    borderRadius: radii.control,
    borderColor: colors.border,
  },
  note: {
    width: "100%",
    paddingLeft: iconSizes.large + spacing.md,
    paddingBottom: spacing.xs,
  },
}));
