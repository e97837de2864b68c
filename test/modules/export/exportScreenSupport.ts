import { screen } from "@testing-library/react-native";

import { buildLog, buildSchoolYear, buildStudent, createSeed } from "../../support/seeds";

/** Ada has one log in 2025/26, one between the years and two in 2026/27. Ben is archived. */
export const seedTwoYears = createSeed({
  schoolYears: [
    buildSchoolYear({ startDate: "2026-08-01", endDate: "2027-06-30" }),
    buildSchoolYear({
      id: "past",
      name: "2025/26",
      startDate: "2025-08-01",
      endDate: "2026-06-30",
      isActive: false,
    }),
  ],
  students: [
    buildStudent(),
    buildStudent({ name: "Ben", isArchived: true }),
    buildStudent({ name: "Cora" }),
  ],
  activityLogs: [
    ...["2026-05-01", "2026-07-15", "2026-09-01", "2026-11-02"].map((date) => buildLog({ date })),
    buildLog({ studentId: "ben", date: "2027-01-05", durationMinutes: 20 }),
  ],
});

export function getRadio(name: string) {
  return screen.getByRole("radio", { name });
}

export function getCheckbox(name: string | RegExp) {
  return screen.getByRole("checkbox", { name });
}
