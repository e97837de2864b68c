import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { ChoiceRow } from "@/components/rows/ChoiceRow";
import { RowGroup } from "@/components/rows/RowGroup";
import { WEEKDAY_NAMES, WEEKDAYS } from "@/lib/weekday";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { useSavePreferences } from "@/modules/preferences/hooks/useSavePreferences";

export function WeekStartPicker({ onSaved }: { onSaved: () => void }): ReactElement {
  const weekStart = usePreference("weekStart");
  const { savePreferences, errorMessage } = useSavePreferences(onSaved);

  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <ChoiceRow
            key={weekday}
            role="radio"
            title={WEEKDAY_NAMES[weekday]}
            isChecked={weekday === weekStart}
            onPress={() => savePreferences({ weekStart: weekday })}
          />
        ))}
      </RowGroup>
    </>
  );
}
