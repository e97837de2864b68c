import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";
import { RowGroup } from "@/components/rows/RowGroup";

const INITIAL_ROW_COUNT = 12;
const ROW_COUNT_STEP = 50;

interface ExpandableRowGroupProps<Item> {
  label?: string;
  items: readonly Item[];
  /** The element must have a key. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A RowGroup for a list whose length a file decides. Renders nothing for no items. */
export function ExpandableRowGroup<Item>({
  label,
  items,
  renderRow,
}: ExpandableRowGroupProps<Item>): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(items.length, rowCount + ROW_COUNT_STEP);
  if (items.length === 0) return null;

  return (
    <RowGroup label={label}>
      {items.slice(0, rowCount).map(renderRow)}
      {nextRowCount > rowCount && (
        <Button
          label={`Show ${nextRowCount - rowCount} more`}
          variant="text"
          onPress={() => setRowCount(nextRowCount)}
        />
      )}
    </RowGroup>
  );
}
