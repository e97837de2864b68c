import { findLoggedItemIds } from "@/modules/logs/model/scheduleMatching";

import { buildLog, buildScheduleItem } from "../../support/seeds";

const ITEMS = [
  buildScheduleItem({ id: "morning", durationMinutes: 60 }),
  buildScheduleItem({ id: "afternoon", durationMinutes: 30 }),
];

function buildScheduleLog(durationMinutes: number) {
  return buildLog({ source: "schedule", durationMinutes });
}

test("matches one log to one of two items of its subject", () => {
  expect(findLoggedItemIds(ITEMS, [buildScheduleLog(45)])).toEqual(new Set(["morning"]));
});

test("prefers the item with the log's duration", () => {
  expect(findLoggedItemIds(ITEMS, [buildScheduleLog(30)])).toEqual(new Set(["afternoon"]));
});

test("matches two logs to both items, whatever their durations", () => {
  const logs = [buildScheduleLog(60), buildScheduleLog(60)];

  expect(findLoggedItemIds(ITEMS, logs)).toEqual(new Set(["morning", "afternoon"]));
});

test.each([{ source: "manual" as const }, { studentId: "ben" }, { subjectId: "art" }])(
  "ignores a log with %j",
  (overrides) => {
    expect(findLoggedItemIds(ITEMS, [{ ...buildScheduleLog(60), ...overrides }]).size).toBe(0);
  },
);
