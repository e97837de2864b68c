import fc from "fast-check";

import { addDays } from "@/lib/localDate";
import { loadHistoryPage, type HistoryPage } from "@/modules/logs/data/historyRepository";
import { updateLog } from "@/modules/logs/data/logRepository";
import type { ActivityLog } from "@/modules/logs/model/activityLog";
import { EMPTY_FILTERS, type HistoryFilters } from "@/modules/logs/model/historyFilters";

import {
  buildLog,
  buildStudent,
  buildSubject,
  createSeed,
  ELECTIVE_TYPE_ID,
} from "../../support/seeds";
import { createTestDatabase, type TestDatabase } from "../../support/testDatabase";

function createHistoryDatabase(activityLogs: ActivityLog[]) {
  return createTestDatabase(
    createSeed({
      students: [buildStudent(), buildStudent({ name: "Ben" })],
      subjects: [buildSubject(), buildSubject({ name: "Art", typeId: ELECTIVE_TYPE_ID })],
      activityLogs,
    }),
  );
}

function readPage(
  database: TestDatabase,
  filters: Partial<HistoryFilters>,
  beforeDate: string | null,
) {
  return database.read((reader) =>
    loadHistoryPage(reader, { ...EMPTY_FILTERS, ...filters }, beforeDate),
  );
}

async function listIdsOfAllPages(database: TestDatabase, filters: Partial<HistoryFilters> = {}) {
  const logIds: string[] = [];
  let beforeDate: string | null = null;
  do {
    const page: HistoryPage = await readPage(database, filters, beforeDate);
    logIds.push(...page.logs.map(({ id }) => id));
    beforeDate = page.nextBeforeDate;
  } while (beforeDate !== null);
  return logIds;
}

describe("paging", () => {
  test("orders by date, then by creation time, newest first", async () => {
    const database = await createHistoryDatabase([
      buildLog({ id: "a", date: "2027-01-07", createdAt: "2027-01-07T11:00:00.000Z" }),
      buildLog({ id: "b", date: "2027-01-06", createdAt: "2027-01-07T12:00:00.000Z" }),
      buildLog({ id: "c", date: "2027-01-07", createdAt: "2027-01-07T10:00:00.000Z" }),
    ]);

    expect(await listIdsOfAllPages(database)).toEqual(["a", "c", "b"]);
  });

  test("extends a page to the end of its oldest date", async () => {
    const logs = ["2027-01-05", "2027-01-06", "2027-01-07"].flatMap((date) =>
      Array.from({ length: 30 }, () => buildLog({ date })),
    );

    const page = await readPage(await createHistoryDatabase(logs), {}, null);

    expect(page.logs).toHaveLength(60);
    expect(page.nextBeforeDate).toBe("2027-01-06");
  });

  test("returns each matching log exactly once for any distribution over dates", async () => {
    const logArbitrary = fc.record({
      date: fc.integer({ min: -12, max: 0 }).map((offset) => addDays("2027-01-07", offset)),
      studentId: fc.constantFrom("ada", "ben"),
    });
    const logsArbitrary = fc.array(logArbitrary, { maxLength: 400, size: "max" });

    await fc.assert(
      fc.asyncProperty(logsArbitrary, async (values) => {
        const logs = values.map((value) => buildLog(value));
        const expectedIds = logs.filter((log) => log.studentId === "ben").map(({ id }) => id);

        const logIds = await listIdsOfAllPages(await createHistoryDatabase(logs), {
          studentId: "ben",
        });

        expect(logIds.sort()).toEqual(expectedIds);
      }),
      { numRuns: 20 },
    );
  });
});

describe("filters", () => {
  const dateRange = { startDate: "2027-01-02", endDate: "2027-01-04" };

  test.each([
    [{ studentId: "ben" }, ["e", "d", "b"]],
    [{ subjectId: "math" }, ["b", "a"]],
    [{ typeId: ELECTIVE_TYPE_ID }, ["e", "d", "c"]],
    [{ dateRange }, ["d", "c", "b"]],
    [{ studentId: "ben", typeId: ELECTIVE_TYPE_ID, dateRange }, ["d"]],
    [{ subjectId: "math", typeId: ELECTIVE_TYPE_ID }, []],
    [{ studentId: "ada", searchText: "é" }, []],
    [{ searchText: "  " }, ["e", "d", "c", "b", "a"]],
  ])("%j matches %j", async (filters, expectedIds) => {
    const database = await createHistoryDatabase([
      buildLog({ id: "a", date: "2027-01-01" }),
      buildLog({ id: "b", date: "2027-01-02", studentId: "ben", note: "Cafe\u0301" }),
      buildLog({ id: "c", date: "2027-01-03", subjectId: "art" }),
      buildLog({ id: "d", date: "2027-01-04", subjectId: "art", studentId: "ben" }),
      buildLog({ id: "e", date: "2027-01-05", subjectId: "art", studentId: "ben" }),
    ]);

    expect(await listIdsOfAllPages(database, filters)).toEqual(expectedIds);
  });
});

describe("note search", () => {
  test.each([
    [" FRACT ", "Adding fractions", 1],
    ["éloïse", "Read ÉLOÏSE", 1],
    ["МИР", "Война и мир", 1],
    ["ΛΟΓΟΣ", "λογος", 1],
    ["café", "CAFE\u0301 math", 1],
    ["charlotte’s", "Charlotte's Web", 1],
    ["charlotte's", "Charlotte’s Web", 1],
    ["“holes”", 'Read "Holes"', 1],
    ["95%", "Scored 95% today", 1],
    ["[a-c]^*?", "Pattern [A-C]^*?", 1],
    ["9%", "Scored 95", 0],
    ["a_c", "abc", 0],
    ["a*c", "abc", 0],
    ["a?c", "abc", 0],
    ["[1-3]", "Chapter 2", 0],
    ["' OR 1=1 --", "Fractions", 0],
  ])("searching %p in %p gives %i logs", async (searchText, note, expectedCount) => {
    const database = await createHistoryDatabase([buildLog({ note }), buildLog()]);

    expect(await listIdsOfAllPages(database, { searchText })).toHaveLength(expectedCount);
  });

  test("matches nothing for searchText above SQLite's pattern limit", async () => {
    const database = await createHistoryDatabase([buildLog({ note: "a".repeat(500) })]);

    expect(await listIdsOfAllPages(database, { searchText: "a".repeat(60_000) })).toEqual([]);
  });

  test("finds any text in a note that contains it", async () => {
    const database = await createHistoryDatabase([buildLog({ id: "log" })]);
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));

    await fc.assert(
      fc.asyncProperty(textArbitrary, async (searchText) => {
        const values = buildLog({ note: `Before ${searchText} after` });
        await database.write((transaction) => updateLog(transaction, "log", values));

        expect(await listIdsOfAllPages(database, { searchText })).toEqual(["log"]);
      }),
    );
  });
});
