import { getTableColumns } from "drizzle-orm";
import { getTableConfig } from "drizzle-orm/sqlite-core";

import { type Dataset, TABLE_NAMES, TABLES } from "@/database/tables";

import {
  buildDayOff,
  buildGoal,
  buildLog,
  buildSchoolDayGoal,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
} from "../../support/seeds";
import { buildTables } from "./backupFixtures";
import { buildTextWithValue, getErrorMessage, getTablesErrorMessage } from "./parseBackupSupport";

function listForeignKeys() {
  return TABLE_NAMES.flatMap((tableName) => {
    const { foreignKeys } = getTableConfig(TABLES[tableName]);
    const sqlNames = foreignKeys.map((foreignKey) => foreignKey.reference().columns[0]?.name);
    return Object.entries(getTableColumns(TABLES[tableName]))
      .filter(([, column]) => sqlNames.includes(column.name))
      .map(([columnName]) => ({ tableName, columnName }));
  });
}

describe("keys", () => {
  test.each(listForeignKeys())(
    "rejects a dangling $tableName.$columnName",
    ({ tableName, columnName }) => {
      expect(getErrorMessage(buildTextWithValue(tableName, columnName, "missing"))).toMatch(
        /belongs to a .+ that isn't in it\.$/,
      );
    },
  );

  test.each(TABLE_NAMES)("rejects a repeated row of %s", (tableName) => {
    const [row] = buildTables()[tableName];

    expect(getTablesErrorMessage({ [tableName]: [row, row] })).toMatch(
      /the same .+ is in it twice\.$/,
    );
  });

  test("rejects two default goals for one scope", () => {
    expect(getTablesErrorMessage({ goals: [buildGoal(), buildGoal()] })).toBe(
      "This backup is damaged: the same goal is in it twice.",
    );
  });

  test("rejects two default school-day goals", () => {
    const schoolDayGoals = [buildSchoolDayGoal(), buildSchoolDayGoal()];

    expect(getTablesErrorMessage({ schoolDayGoals })).toBe(
      "This backup is damaged: the same school-day goal is in it twice.",
    );
  });

  test("rejects student names that differ only by case", () => {
    const students = [buildStudent(), buildStudent({ id: "other", name: "ADA" })];

    expect(getTablesErrorMessage({ students })).toBe(
      "This backup is damaged: two students are named ADA.",
    );
  });

  test("rejects one subject name twice in a type", () => {
    const subjects = [buildSubject(), buildSubject({ id: "other" })];

    expect(getTablesErrorMessage({ subjects })).toBe(
      "This backup is damaged: two subjects are named Math.",
    );
  });

  test("accepts one subject name in two types", () => {
    const subjectTypes = [
      { id: CORE_TYPE_ID, name: "Core", sortOrder: 0 },
      { id: "club", name: "Club", sortOrder: 1 },
    ];
    const subjects = [buildSubject(), buildSubject({ id: "other", typeId: "club" })];

    expect(getTablesErrorMessage({ subjectTypes, subjects })).toBeNull();
  });
});

describe("domain rules", () => {
  function buildTwoYears(nextYear: Partial<Dataset["schoolYears"][number]>) {
    const range = { startDate: "2027-07-01", endDate: "2028-06-30" };
    return [
      buildSchoolYear({ id: "next", name: "2027/28", isActive: false, ...range, ...nextYear }),
      ...buildTables().schoolYears,
    ];
  }

  function buildLogs(...durations: number[]) {
    return durations.map((durationMinutes) => buildLog({ durationMinutes }));
  }

  test("accepts adjacent school years", () => {
    expect(getTablesErrorMessage({ schoolYears: buildTwoYears({}) })).toBeNull();
  });

  test("rejects school years that share a day", () => {
    expect(getTablesErrorMessage({ schoolYears: buildTwoYears({ startDate: "2027-06-30" }) })).toBe(
      "This backup is damaged: the school years 2026/27 and 2027/28 overlap.",
    );
  });

  test.each([
    { startDate: "2027-07-01", endDate: "9999-12-31" },
    { startDate: "0026-08-01", endDate: "0027-06-30" },
  ])("rejects a school year from $startDate to $endDate", (range) => {
    expect(getTablesErrorMessage({ schoolYears: buildTwoYears(range) })).toBe(
      "This backup is damaged: the school year 2027/28 has a name or dates that aren't allowed.",
    );
  });

  test("rejects two active school years", () => {
    expect(getTablesErrorMessage({ schoolYears: buildTwoYears({ isActive: true }) })).toBe(
      "This backup is damaged: more than one school year is active.",
    );
  });

  test("accepts 1,440 minutes on one date", () => {
    expect(getTablesErrorMessage({ activityLogs: buildLogs(720, 720) })).toBeNull();
  });

  test("rejects 1,441 minutes on one date", () => {
    expect(getTablesErrorMessage({ activityLogs: buildLogs(720, 720, 1) })).toBe(
      "This backup is damaged: Zoë has more than 24 hours on Jan 7, 2027.",
    );
  });

  test("accepts a day off outside its school year", () => {
    expect(
      getTablesErrorMessage({ daysOff: [buildDayOff({ startDate: "2020-01-01" })] }),
    ).toBeNull();
  });
});
