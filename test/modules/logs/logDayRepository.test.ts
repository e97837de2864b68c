import type { Dataset } from "@/database/tables";
import { loadFamilyDayStatus, loadLogDay } from "@/modules/logs/data/logDayRepository";
import { listActiveScheduleItems } from "@/modules/schedules/data/scheduleRepository";

import { CURRENT_YEAR, PREVIOUS_YEAR } from "../../support/schoolYearRecords";
import {
  buildDayOff,
  buildLog,
  buildScheduleItem,
  buildStudent,
  buildSubject,
} from "../../support/seeds";
import { createTestDatabase } from "../../support/testDatabase";
import { createScheduleSeed } from "./scheduleSeeds";

/** A day off on 2027-01-07 whose school year has since been shortened to end before that date. */
function buildOutOfRangeDayOffRecords(): Partial<Dataset> {
  return {
    schoolYears: [PREVIOUS_YEAR, CURRENT_YEAR],
    daysOff: [buildDayOff({ schoolYearId: PREVIOUS_YEAR.id })],
  };
}

describe("loadLogDay", () => {
  async function loadEntries(
    records: Partial<Dataset>,
    studentId: string | null = null,
    date = "2027-01-07",
  ) {
    const database = await createTestDatabase(createScheduleSeed(records));
    const logDay = await database.read((reader) => loadLogDay(reader, studentId, date));
    return logDay?.studentDays.flatMap(({ entries }) => entries);
  }

  test("lists Monday's schedule for 2026-01-12", async () => {
    const scheduleItems = [
      buildScheduleItem({ id: "sunday", weekday: 7 }),
      buildScheduleItem({ id: "monday", weekday: 1 }),
      buildScheduleItem({ id: "tuesday", weekday: 2 }),
    ];

    expect(await loadEntries({ scheduleItems }, "ada", "2026-01-12")).toMatchObject([
      { itemId: "monday" },
    ]);
  });

  test("lists each student's items checked and in schedule order", async () => {
    expect(await loadEntries({})).toMatchObject([
      { student: { id: "ada" }, subject: { id: "math" }, durationMinutes: 60, isChecked: true },
      { student: { id: "ada" }, subject: { id: "pe" }, durationMinutes: 30, isChecked: true },
      { student: { id: "ben" }, subject: { id: "math" }, durationMinutes: 45, isChecked: true },
    ]);
  });

  test("skips the items of an archived subject", async () => {
    const subjects = [buildSubject({ isArchived: true }), buildSubject({ name: "PE" })];

    expect(await loadEntries({ subjects })).toMatchObject([{ subject: { id: "pe" } }]);
  });

  test("omits an archived student from everyone's day", async () => {
    const students = [buildStudent({ isArchived: true }), buildStudent({ name: "Ben" })];

    expect(await loadEntries({ students })).toMatchObject([{ student: { id: "ben" } }]);
  });

  test("ignores the logs of another date", async () => {
    const activityLogs = [buildLog({ studentId: "ben", source: "schedule", date: "2026-12-31" })];

    expect(await loadEntries({ activityLogs }, "ben")).toMatchObject([{ isAlreadyLogged: false }]);
  });

  test("unchecks a student with the day off in everyone's day", async () => {
    expect(await loadEntries({ daysOff: [buildDayOff({ studentId: "ben" })] })).toMatchObject([
      { isChecked: true },
      { isChecked: true },
      { student: { id: "ben" }, isChecked: false },
    ]);
  });

  test("ignores a day off that lies outside its school year", async () => {
    expect(await loadEntries(buildOutOfRangeDayOffRecords())).toMatchObject([
      { isChecked: true },
      { isChecked: true },
      { isChecked: true },
    ]);
  });

  test("keeps the items checked on a day off when opened for that student", async () => {
    expect(await loadEntries({ daysOff: [buildDayOff()] }, "ben")).toMatchObject([
      { isChecked: true },
    ]);
  });
});

describe("loadFamilyDayStatus", () => {
  async function getStatus(records: Partial<Dataset>, studentIds = ["ada", "ben"]) {
    const database = await createTestDatabase(createScheduleSeed(records));
    const scheduleItems = await database.read(listActiveScheduleItems);
    return database.read((reader) =>
      loadFamilyDayStatus(reader, { studentIds, scheduleItems, date: "2027-01-07" }),
    );
  }

  test("subtracts the items that are already logged", async () => {
    const activityLogs = [buildLog({ source: "schedule" })];

    expect(await getStatus({ activityLogs })).toEqual({ scheduledCount: 3, remainingCount: 2 });
  });

  test("counts only the items of studentIds", async () => {
    expect(await getStatus({}, ["ben"])).toEqual({ scheduledCount: 1, remainingCount: 1 });
  });

  test("ignores a day off that lies outside its school year", async () => {
    expect(await getStatus(buildOutOfRangeDayOffRecords())).toEqual({
      scheduledCount: 3,
      remainingCount: 3,
    });
  });

  test("omits a student with the day off", async () => {
    const daysOff = [buildDayOff({ studentId: "ben" })];

    expect(await getStatus({ daysOff })).toEqual({ scheduledCount: 2, remainingCount: 2 });
  });
});
