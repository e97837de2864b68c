import type { Database } from "@/database/database";
import { getToday } from "@/lib/localDate";
import type { PreferencesStore } from "@/modules/preferences/store/preferencesStore";

/** Records the date of the first commit after each confirmed backup, for the backup reminder. */
export function trackUnbackedChanges(database: Database, preferencesStore: PreferencesStore): void {
  database.addCommitListener(() => {
    const { preferences, updatePreferences } = preferencesStore.getState();
    const storedDate = preferences.firstUnbackedChangeDate;
    const today = getToday();
    // A date stored while the clock was ahead would postpone the reminder.
    if (storedDate === null || storedDate > today) {
      updatePreferences({ firstUnbackedChangeDate: today });
    }
  });
}
