import fc from "fast-check";
import Papa from "papaparse";

import type { Reader } from "@/database/database";
import { loadDashboard } from "@/modules/dashboard/data/dashboardRepository";
import { buildLogsCsv } from "@/modules/export/data/csvExportRepository";
import { loadHistoryPage } from "@/modules/logs/data/historyRepository";
import { loadLogOptions } from "@/modules/logs/data/logOptionsRepository";
import { EMPTY_FILTERS } from "@/modules/logs/model/historyFilters";
import { buildHistoryItems } from "@/modules/logs/model/historyItem";

import { createTestDatabase } from "../support/testDatabase";
import {
  createModel,
  createModelSeed,
  type Model,
  type ModelLog,
  operationArbitrary,
  STUDENT_IDS,
  writeOperation,
} from "./recordOperations";

function sumMinutes(logs: ModelLog[]) {
  return logs.reduce((total, log) => total + log.durationMinutes, 0);
}

async function runRandomOperations(checkState: (reader: Reader, model: Model) => Promise<void>) {
  const operationLists = fc.array(operationArbitrary, {
    minLength: 20,
    maxLength: 200,
    size: "max",
  });

  await fc.assert(
    fc.asyncProperty(operationLists, async (operations) => {
      const database = await createTestDatabase(createModelSeed());
      const model = createModel();
      for (const operation of operations) await writeOperation(database, model, operation);
      await database.read((reader) => checkState(reader, model));
    }),
    { numRuns: 25 },
  );
}

async function listHistoryLogs(reader: Reader) {
  let page = await loadHistoryPage(reader, EMPTY_FILTERS, null);
  const logs = [...page.logs];
  while (page.nextBeforeDate) {
    page = await loadHistoryPage(reader, EMPTY_FILTERS, page.nextBeforeDate);
    logs.push(...page.logs);
  }
  return logs;
}

function buildExpectedScopes({ logs, year, typeNames, coreTargets }: Model, studentId: string) {
  const yearLogs = logs.filter(
    (log) => log.studentId === studentId && log.date >= year.startDate && log.date <= year.endDate,
  );
  const coreMinutes = sumMinutes(yearLogs.filter((log) => typeNames[log.subjectId] === "Core"));
  const targetMinutes = coreTargets[studentId];
  return [
    { label: "Overall", totalMinutes: sumMinutes(yearLogs) },
    {
      label: "Core",
      totalMinutes: coreMinutes,
      goal: targetMinutes ? { percent: Math.floor((coreMinutes * 100) / targetMinutes) } : null,
    },
    { label: "Elective", totalMinutes: sumMinutes(yearLogs) - coreMinutes },
  ];
}

describe("after random operations", () => {
  test("dashboard progress equals the in-memory sums", async () => {
    await runRandomOperations(async (reader, model) => {
      const expectedSummaries = STUDENT_IDS.filter((id) => !model.isArchived[id]).map((id) => ({
        student: { id },
        progress: { scopes: buildExpectedScopes(model, id) },
      }));

      expect(await loadDashboard(reader, { today: "2027-01-07", weekStart: 1 })).toMatchObject({
        studentSummaries: expectedSummaries,
      });
    });
  });

  test("History's date totals equal the in-memory sums", async () => {
    await runRandomOperations(async (reader, { logs }) => {
      const dates = [...new Set(logs.map((log) => log.date))].sort().reverse();
      const expectedTotals = dates.map((date) => ({
        date,
        totalMinutes: sumMinutes(logs.filter((log) => log.date === date)),
      }));

      const items = buildHistoryItems(await listHistoryLogs(reader), await loadLogOptions(reader));

      expect(items.filter((item) => item.kind === "date")).toMatchObject(expectedTotals);
    });
  });

  test("the CSV rows equal the in-memory logs", async () => {
    await runRandomOperations(async (reader, { logs, typeNames }) => {
      const expectedRows = logs.map((log) =>
        [
          log.date,
          log.studentId,
          log.subjectId,
          typeNames[log.subjectId],
          log.durationMinutes,
        ].join(),
      );

      const csv = await buildLogsCsv(reader, {
        range: { startDate: "2026-01-01", endDate: "2027-12-31" },
        studentIds: STUDENT_IDS,
      });

      const { data } = Papa.parse<Record<string, string>>(csv, {
        header: true,
        skipEmptyLines: true,
      });
      const rows = data.map((row) =>
        [row.Date, row.Student, row.Subject, row["Subject Type"], row.Minutes].join(),
      );
      expect(rows.sort()).toEqual(expectedRows.sort());
    });
  });

  test("no student has more than 1,440 minutes on a date", async () => {
    await runRandomOperations(async (reader) => {
      const logs = await listHistoryLogs(reader);
      const dailyTotals = logs.map(({ studentId, date }) =>
        sumMinutes(logs.filter((log) => log.studentId === studentId && log.date === date)),
      );

      expect(Math.max(0, ...dailyTotals)).toBeLessThanOrEqual(1440);
    });
  });
});
