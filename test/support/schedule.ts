import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";

import { buildScheduleItem, buildStudent, buildSubject, createSeed, type Seed } from "./seeds";

/**
 * Ada's Monday is Math 60 (item "first") and PE 30 (item "second"), followed by extraItems. Ben has
 * no items, Art is unscheduled and Latin is archived.
 */
export function createScheduleSeed(...extraItems: Dataset["scheduleItems"]): Seed {
  return createSeed({
    students: [buildStudent(), buildStudent({ name: "Ben" })],
    subjects: [
      ...["Math", "PE", "Art"].map((name) => buildSubject({ name })),
      buildSubject({ name: "Latin", isArchived: true }),
    ],
    scheduleItems: [
      buildScheduleItem({ id: "first" }),
      buildScheduleItem({ id: "second", subjectId: "pe", durationMinutes: 30, sortOrder: 1 }),
      ...extraItems,
    ],
  });
}

/** The rows of one day on the Weekly Schedule screen, in order, such as ["Math, 1 h"]. */
export function listScheduleRows(weekdayName: string): string[] {
  const prefixPattern = new RegExp(`^${weekdayName}: `);
  return screen
    .queryAllByRole("button", { name: prefixPattern })
    .map((row) => row.props.accessibilityLabel.replace(prefixPattern, ""));
}
