import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/content/Icon";
import { Text } from "@/components/content/Text";
import { Touchable } from "@/components/controls/Touchable";
import { buildRowLabel } from "@/components/rows/RowContent";
import { formatDuration } from "@/lib/duration";
import { WEEKDAY_NAMES } from "@/lib/weekday";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";

import type { ScheduleEntry } from "../model/weeklySchedule";

export const DRAG_HANDLE_WIDTH = sizes.touchTarget;

const MOVE_UP_ACTION = { name: "moveUp", label: "Move up" };
const MOVE_DOWN_ACTION = { name: "moveDown", label: "Move down" };

interface EntryRowProps {
  entry: ScheduleEntry;
  canMoveUp: boolean;
  canMoveDown: boolean;
  isDragged: boolean;
  onPress: () => void;
  onDragStart: () => void;
  /** Called when the handle is released without having moved. */
  onDragCancel: () => void;
  onMove: (offset: -1 | 1) => void;
}

/** Screen readers get the Move up and Move down actions in place of the drag handle. */
export function EntryRow({
  entry,
  canMoveUp,
  canMoveDown,
  isDragged,
  onPress,
  onDragStart,
  onDragCancel,
  onMove,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { colors, getAccent } = useTheme();
  const { displayName, color, isArchived } = entry.subject;
  const { foreground, background } = isArchived
    ? { foreground: colors.secondaryText, background: colors.track }
    : getAccent(color);
  const textStyle = { color: foreground };
  const subtitle = getSubtitle(entry);
  const durationText = formatDuration(entry.durationMinutes);

  return (
    <View style={[styles.row, isDragged && styles.draggedRow, { backgroundColor: background }]}>
      <Touchable
        role="button"
        label={buildRowLabel({
          title: `${WEEKDAY_NAMES[entry.weekday]}: ${displayName}`,
          subtitle,
          value: durationText,
        })}
        accessibilityActions={[
          ...(canMoveUp ? [MOVE_UP_ACTION] : []),
          ...(canMoveDown ? [MOVE_DOWN_ACTION] : []),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === MOVE_UP_ACTION.name) onMove(-1);
          if (actionName === MOVE_DOWN_ACTION.name) onMove(1);
        }}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.text}>
          <Text variant="bodyBold" style={textStyle}>
            {displayName}
          </Text>
          {subtitle ? (
            <Text variant="secondary" style={textStyle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Text variant="bodyMedium" style={textStyle}>
          {durationText}
        </Text>
      </Touchable>
      <Touchable
        role="button"
        label={`Drag ${displayName}`}
        aria-hidden
        tabIndex={-1}
        onPressIn={onDragStart}
        onPress={onDragCancel}
        style={styles.handle}
      >
        <Icon
          name="reorder-two"
          color="secondaryText"
          accentColor={isArchived ? undefined : color}
        />
      </Touchable>
    </View>
  );
}

function getSubtitle({ subject, isAway }: ScheduleEntry): string | undefined {
  if (subject.isArchived) return "Archived";
  return isAway ? "Away from home" : undefined;
}

const useStyles = makeStyles(({ shadows }) => ({
  row: { flexDirection: "row", marginVertical: 3, borderRadius: radii.control },
  draggedRow: { boxShadow: shadows.floating },
  content: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: 14,
  },
  // The duration wraps beneath a long name instead of narrowing it.
  text: { flexGrow: 1, maxWidth: "100%" },
  handle: { width: DRAG_HANDLE_WIDTH, alignItems: "center", justifyContent: "center" },
}));
