import type { ReactElement } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field } from "@/components/forms/Field";

import type { EntryOrder } from "../hooks/useEntryOrder";

interface OrderFieldProps {
  entryId: string;
  order: EntryOrder;
}

/** The button equivalent of a drag. Like a drag, it writes at once instead of on Save. */
export function OrderField({ entryId, order }: OrderFieldProps): ReactElement {
  const { entries, moveEntry } = order;
  const index = entries.findIndex(({ id }) => id === entryId);

  return (
    <Field label={`Order: ${index + 1} of ${entries.length}`}>
      <ChipGroup>
        <Chip
          role="button"
          label="Move up"
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => moveEntry(entryId, -1)}
        />
        <Chip
          role="button"
          label="Move down"
          icon="arrow-down"
          isDisabled={index === entries.length - 1}
          onPress={() => moveEntry(entryId, 1)}
        />
      </ChipGroup>
    </Field>
  );
}
