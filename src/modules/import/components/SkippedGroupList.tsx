import { type ReactElement, useState } from "react";

import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatCount } from "@/lib/numberFormat";

import { SKIP_REASONS } from "../model/entries/skippedRow";
import type { SkippedGroup } from "../model/importPreview";
import { SkippedRowsSheet } from "./SkippedRowsSheet";

interface SkippedGroupListProps {
  label: string;
  groups: readonly SkippedGroup[];
}

/** One row per reason, however many rows the file has. Each opens its spreadsheet rows. */
export function SkippedGroupList({ label, groups }: SkippedGroupListProps): ReactElement | null {
  const [openGroup, setOpenGroup] = useState<SkippedGroup | null>(null);
  if (groups.length === 0) return null;

  return (
    <>
      <RowGroup label={label}>
        {groups.map((group) => {
          const { label: title, isUnusable } = SKIP_REASONS[group.reason];
          return (
            <Row
              key={group.reason}
              icon={isUnusable ? "alert-circle" : "remove-circle"}
              tone={isUnusable ? "warning" : "neutral"}
              title={title}
              subtitle={formatCount(group.rows.length, "row")}
              onPress={() => setOpenGroup(group)}
            />
          );
        })}
      </RowGroup>
      {openGroup && <SkippedRowsSheet group={openGroup} onClose={() => setOpenGroup(null)} />}
    </>
  );
}
