import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/content/Text";
import { IconButton } from "@/components/controls/IconButton";
import { Sheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatNumber } from "@/lib/numberFormat";

import { SKIP_REASONS } from "../model/entries/skippedRow";
import type { SkippedGroup } from "../model/importPreview";

const PAGE_SIZE = 25;

interface SkippedRowsSheetProps {
  group: SkippedGroup;
  onClose: () => void;
}

export function SkippedRowsSheet({
  group: { reason, rows },
  onClose,
}: SkippedRowsSheetProps): ReactElement {
  const [offset, setOffset] = useState(0);
  const endOffset = Math.min(rows.length, offset + PAGE_SIZE);
  const { label, isUnusable } = SKIP_REASONS[reason];

  return (
    <Sheet title={label} onClose={onClose}>
      {isUnusable && (
        <Text color="secondaryText">
          You can fix these in your spreadsheet and import it again later. Nothing is added twice.
        </Text>
      )}
      {rows.length > PAGE_SIZE && (
        <View style={styles.pagination}>
          <Text aria-live="polite" variant="bodyStrong" style={styles.range}>
            {`${formatNumber(offset + 1)}–${formatNumber(endOffset)} of ${formatNumber(rows.length)}`}
          </Text>
          <IconButton
            icon="chevron-back"
            label="Previous rows"
            variant="tinted"
            isDisabled={offset === 0}
            onPress={() => setOffset(offset - PAGE_SIZE)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next rows"
            variant="tinted"
            isDisabled={endOffset === rows.length}
            onPress={() => setOffset(endOffset)}
          />
        </View>
      )}
      <RowGroup>
        {rows.slice(offset, endOffset).map(({ rowNumber, message }) => (
          <Row key={rowNumber} title={`Row ${rowNumber}`} subtitle={message} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pagination: { flexDirection: "row", alignItems: "center" },
  range: { flex: 1 },
});
