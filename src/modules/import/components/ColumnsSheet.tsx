import { type ReactElement, useState } from "react";

import { Text } from "@/components/content/Text";
import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Sheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/rows/Row";

import { quoteCell } from "../model/entries/skippedRow";
import type { PreviewColumn } from "../model/importPreview";
import { assignColumnRole, COLUMN_ROLE_LABELS, type ColumnRole } from "../model/table/columnRoles";
import { ExpandableRowGroup } from "./ExpandableRowGroup";

const COLUMN_ROLES = Object.keys(COLUMN_ROLE_LABELS) as ColumnRole[];

interface ColumnsSheetProps {
  columns: readonly PreviewColumn[];
  roles: readonly ColumnRole[];
  onChange: (roles: ColumnRole[]) => void;
  onClose: () => void;
}

export function ColumnsSheet({
  columns,
  roles,
  onChange,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const [openColumn, setOpenColumn] = useState<PreviewColumn | null>(null);

  function selectRole(columnIndex: number, role: ColumnRole): void {
    onChange(assignColumnRole(roles, columnIndex, role));
    setOpenColumn(null);
  }

  return (
    <>
      <Sheet title="Columns" onClose={onClose}>
        <Text color="secondaryText">Tap a column to change how it's read.</Text>
        <ExpandableRowGroup
          items={columns}
          renderRow={(column) => (
            <Row
              key={column.index}
              title={column.name}
              subtitle={column.exampleText === "" ? "Empty" : quoteCell(column.exampleText)}
              subtitleLineLimit={1}
              value={COLUMN_ROLE_LABELS[roles[column.index] ?? "ignored"]}
              onPress={() => setOpenColumn(column)}
            />
          )}
        />
      </Sheet>
      {openColumn && (
        <Sheet
          title={`What's in ${quoteCell(openColumn.name)}?`}
          onClose={() => setOpenColumn(null)}
        >
          {openColumn.exampleText !== "" && (
            <Text color="secondaryText">{`For example, ${quoteCell(openColumn.exampleText)}`}</Text>
          )}
          <ChipGroup>
            {COLUMN_ROLES.map((role) => (
              <Chip
                key={role}
                role="radio"
                label={COLUMN_ROLE_LABELS[role]}
                isSelected={role === roles[openColumn.index]}
                onPress={() => selectRole(openColumn.index, role)}
              />
            ))}
          </ChipGroup>
          <Text variant="secondary">
            Choose Subject's time or Student's time when the column is named for a subject or a
            student.
          </Text>
        </Sheet>
      )}
    </>
  );
}
