import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { useToday } from "@/hooks/TodayProvider";
import { formatCount } from "@/lib/numberFormat";
import { sizes, spacing } from "@/theme/tokens";

import { useBackfillActions } from "../hooks/useBackfillActions";
import type { BackfillDay, BackfillFilter } from "../model/backfill";

interface BackfillFooterProps {
  filter: BackfillFilter;
  selectedDays: readonly BackfillDay[];
  onSaved: () => void;
}

export function BackfillFooter({
  filter,
  selectedDays,
  onSaved,
}: BackfillFooterProps): ReactElement {
  const today = useToday();
  const { logAction, dayOffAction, errorMessage } = useBackfillActions(onSaved);
  const selection = { filter, today, dates: selectedDays.map(({ date }) => date) };
  const isEmpty = selectedDays.length === 0;

  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View style={styles.buttons}>
        <Button
          label={selectedDays.length === 1 ? "Mark as day off" : "Mark as days off"}
          variant="secondary"
          isSmall
          isBusy={dayOffAction.status === "pending"}
          isSpinnerDelayed
          isDisabled={isEmpty || logAction.status === "pending"}
          style={styles.button}
          onPress={() => dayOffAction.run(selection)}
        />
        <Button
          label={isEmpty ? "Log days" : `Log ${formatCount(selectedDays.length, "day")}`}
          isSmall
          isBusy={logAction.status === "pending"}
          isSpinnerDelayed
          isDisabled={isEmpty || dayOffAction.status === "pending"}
          style={styles.button}
          onPress={() => logAction.run(selection)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // One row keeps both buttons beneath the toast of the previous action.
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1, minHeight: sizes.button },
});
