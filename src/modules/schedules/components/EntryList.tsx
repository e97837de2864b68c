import { type ReactElement, useState } from "react";
import DraggableFlatList from "react-native-draggable-flatlist";

import { useServices } from "@/services/ServicesContext";

import type { EntryOrder } from "../hooks/useEntryOrder";
import type { ScheduleEntry } from "../model/weeklySchedule";
import { DRAG_HANDLE_WIDTH, EntryRow } from "./EntryRow";

/** Limits the list's pan gesture to the handles, so a swipe anywhere else scrolls the screen. */
const DRAG_HIT_SLOP = { right: 0, width: DRAG_HANDLE_WIDTH };
/** onDragEnd waits for the drop spring, whose default threshold outlasts the visible motion. */
const ANIMATION_CONFIG = { energyThreshold: 0.001 };

interface EntryListProps {
  order: EntryOrder;
  onEdit: (entry: ScheduleEntry) => void;
}

export function EntryList({ order, onEdit }: EntryListProps): ReactElement {
  const { entries, setOrder, moveEntry } = order;
  const { haptics } = useServices();
  // The list misses the release of a very short tap on a handle, then stays in its drag state and
  // ignores presses. It has no method that cancels a drag, so a tap remounts it.
  const [listKey, setListKey] = useState(0);

  return (
    <DraggableFlatList
      key={listKey}
      data={entries}
      keyExtractor={({ id }) => id}
      initialNumToRender={entries.length}
      scrollEnabled={false}
      activationDistance={1}
      dragHitSlop={DRAG_HIT_SLOP}
      animationConfig={ANIMATION_CONFIG}
      onDragBegin={() => haptics.playImpact()}
      onDragEnd={({ data, from, to }) => {
        if (from !== to) setOrder(data);
      }}
      renderItem={({ item, isActive, drag }) => (
        <EntryRow
          entry={item}
          canMoveUp={item !== entries[0]}
          canMoveDown={item !== entries.at(-1)}
          isDragged={isActive}
          onPress={() => onEdit(item)}
          onDragStart={drag}
          onDragCancel={() => setListKey(listKey + 1)}
          onMove={(offset) => moveEntry(item.id, offset)}
        />
      )}
    />
  );
}
