import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { layoutStyles } from "@/components/screens/layoutStyles";
import { formatNumber } from "@/lib/numberFormat";
import { sizes, spacing } from "@/theme/tokens";

import type { ActivityLog } from "../model/activityLog";
import { DeleteLogsDialog } from "./DeleteLogsDialog";

interface HistorySelectionBarProps {
  selectedLogs: readonly ActivityLog[];
  /** Must unmount the bar. */
  onDeleted: () => void;
  onCancel: () => void;
}

/** Replaces the search row at the same height, so the list does not move when selection starts. */
export function HistorySelectionBar({
  selectedLogs,
  onDeleted,
  onCancel,
}: HistorySelectionBarProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View style={styles.bar}>
      <Text aria-live="polite" variant="section" isCompact style={layoutStyles.fill}>
        {`${formatNumber(selectedLogs.length)} selected`}
      </Text>
      <Button
        label="Delete"
        variant="danger"
        isSmall
        isDisabled={selectedLogs.length === 0}
        onPress={() => setIsDialogOpen(true)}
      />
      <Button label="Cancel" variant="text" onPress={onCancel} />
      {isDialogOpen && (
        <DeleteLogsDialog
          logs={selectedLogs}
          onDeleted={onDeleted}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.input, flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
