import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../../support/renderApp";
import {
  buildLog,
  buildStudent,
  buildSubject,
  createSeed,
  ELECTIVE_TYPE_ID,
} from "../../support/seeds";

export const BEN_ART = "Art, Ben · Away · Clay pots, 1 h";
export const ADA_MATH = "Math, Ada, 45 min";
export const OLDER_BEN_MATH = "Math, Ben, 20 min";

/** Ben and Art are archived, and must still appear in the list and the filters. */
export async function openHistoryTab() {
  const seed = createSeed({
    students: [buildStudent(), buildStudent({ name: "Ben", isArchived: true })],
    subjects: [
      buildSubject(),
      buildSubject({ name: "Art", typeId: ELECTIVE_TYPE_ID, isArchived: true }),
    ],
    activityLogs: [
      buildLog({ studentId: "ben", date: "2026-12-30", durationMinutes: 20 }),
      buildLog(),
      buildLog({
        studentId: "ben",
        subjectId: "art",
        durationMinutes: 60,
        isAway: true,
        note: "Clay\npots",
      }),
    ],
  });
  const app = await renderApp({ route: "/history", seed });

  async function setFilter(filterName: string, choiceName: string) {
    await app.user.press(getButton(filterName));
    await app.user.press(screen.getByRole("radio", { name: choiceName }));
  }

  async function deleteSelection() {
    await app.user.press(getButton("Delete"));
    await app.user.press(getButton("Delete"));
  }

  return { ...app, setFilter, deleteSelection };
}

/** Sorted, because FlashList's recycled views are not in display order. */
export function listRowNames() {
  const rows = screen.queryAllByRole("button", { name: /^(Art|Math), / });
  return rows.map((row): string => row.props.accessibilityLabel).sort();
}
