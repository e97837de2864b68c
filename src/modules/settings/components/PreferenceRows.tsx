import { type ReactElement, useState } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { WEEKDAY_NAMES } from "@/lib/weekday";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";

import { APPEARANCE_LABELS } from "../model/appearanceLabels";
import { AppearancePicker } from "./AppearancePicker";
import { PresetEditor } from "./PresetEditor";
import { WeekStartPicker } from "./WeekStartPicker";

const TITLES = {
  presetMinutes: "Duration presets",
  weekStart: "Week starts on",
  appearance: "Appearance",
};

export function PreferenceRows(): ReactElement {
  const presetMinutes = usePreference("presetMinutes");
  const weekStart = usePreference("weekStart");
  const appearance = usePreference("appearance");
  const [editedKey, setEditedKey] = useState<keyof typeof TITLES | null>(null);

  function closeSheet(): void {
    setEditedKey(null);
  }

  return (
    <>
      <RowGroup label="Preferences">
        <Row
          icon="timer"
          title={TITLES.presetMinutes}
          subtitle={`${presetMinutes.join(", ")} min`}
          onPress={() => setEditedKey("presetMinutes")}
        />
        <Row
          icon="calendar"
          title={TITLES.weekStart}
          subtitle={WEEKDAY_NAMES[weekStart]}
          onPress={() => setEditedKey("weekStart")}
        />
        <Row
          icon="contrast"
          title={TITLES.appearance}
          subtitle={APPEARANCE_LABELS[appearance]}
          onPress={() => setEditedKey("appearance")}
        />
      </RowGroup>
      {editedKey && (
        <Sheet title={TITLES[editedKey]} onClose={closeSheet}>
          {editedKey === "presetMinutes" && <PresetEditor />}
          {editedKey === "weekStart" && <WeekStartPicker onSaved={closeSheet} />}
          {editedKey === "appearance" && <AppearancePicker />}
        </Sheet>
      )}
    </>
  );
}
