import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatCount } from "@/lib/numberFormat";

import { useSavedCopies } from "../hooks/useSavedCopies";
import { formatTimestamp } from "../model/formatTimestamp";
import type { SavedCopy } from "../model/savedCopy";

interface SavedCopyListProps {
  isDisabled: boolean;
  onSelect: (savedCopy: SavedCopy) => void;
}

/** Renders nothing until a restore has saved a copy. */
export function SavedCopyList({ isDisabled, onSelect }: SavedCopyListProps): ReactElement | null {
  const { data: savedCopies = [], isError, refetch } = useSavedCopies();

  if (isError) {
    return (
      <Notice
        tone="warning"
        message="Couldn't look for copies saved on this phone."
        action={{ label: "Try again", onPress: () => void refetch() }}
      />
    );
  }
  if (savedCopies.length === 0) return null;
  return (
    <RowGroup label="Copies saved before a restore">
      {savedCopies.map((savedCopy) => (
        <Row
          key={savedCopy.fileName}
          icon="arrow-undo"
          title={formatTimestamp(savedCopy.createdAt)}
          subtitle={formatCount(savedCopy.logCount, "log")}
          isDisabled={isDisabled}
          onPress={() => onSelect(savedCopy)}
        />
      ))}
    </RowGroup>
  );
}
