import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/content/Icon";
import { IconTile } from "@/components/content/IconTile";
import { Sheet } from "@/components/overlays/Sheet";
import { ChoiceRow } from "@/components/rows/ChoiceRow";
import { RowGroup } from "@/components/rows/RowGroup";

import { FilterChip } from "./FilterChip";

interface FilterChoice {
  id: string;
  name: string;
  isArchived?: boolean;
  leading: ReactNode;
}

interface RecordFilterProps {
  filterName: string;
  /** The first row, which clears the filter. */
  allLabel: string;
  allIcon: IconName;
  choices: readonly FilterChoice[];
  selectedId: string | null;
  isStretched: boolean;
  onChange: (id: string | null) => void;
}

/** A chip that opens a sheet with a single choice of student, subject or type. */
export function RecordFilter({
  filterName,
  allLabel,
  allIcon,
  choices,
  selectedId,
  isStretched,
  onChange,
}: RecordFilterProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectChoice(id: string | null): void {
    setIsSheetOpen(false);
    onChange(id);
  }

  return (
    <>
      <View style={isStretched ? styles.stretchedChip : styles.limitedChip}>
        <FilterChip
          filterName={filterName}
          valueText={choices.find(({ id }) => id === selectedId)?.name}
          isStretched={isStretched}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <Sheet title={filterName} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            <ChoiceRow
              role="radio"
              title={allLabel}
              leading={<IconTile icon={allIcon} />}
              isChecked={selectedId === null}
              onPress={() => selectChoice(null)}
            />
            {choices.map(({ id, name, isArchived, leading }) => (
              <ChoiceRow
                key={id}
                role="radio"
                title={name}
                subtitle={isArchived ? "Archived" : undefined}
                leading={leading}
                isChecked={id === selectedId}
                onPress={() => selectChoice(id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Truncates a long name, which would take a whole row of the pinned filter bar from the list.
  limitedChip: { maxWidth: "48%" },
  stretchedChip: { flexGrow: 1 },
});
